import {randomBytes} from 'node:crypto';
import pg from 'pg';

async function administer(serverUrl: string, sql: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** A new, empty database on a PostgreSQL server. */
export async function scratchDatabase(serverUrl: string) {
  const name = `steelyard_${randomBytes(8).toString('hex')}`;
  await administer(serverUrl, `CREATE DATABASE ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), {pathname: name}).href,
    drop: () => administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
