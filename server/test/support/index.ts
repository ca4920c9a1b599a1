import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  scratchDatabase,
  startStandIn,
  type StandIn,
  type StandInOptions,
} from '@steelyard/dev';
import type {Location} from '../../src';

export {ok} from '@steelyard/dev';

/** When set, each test server gets a new database on this PostgreSQL. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** For what only a PostgreSQL server can show, such as two servers on one database. */
export const describeOnPostgres = postgresUrl ? describe : describe.skip;

/** For what needn't be run again when the tests are on PostgreSQL. */
export const describeOnEmbedded = postgresUrl ? describe.skip : describe;

export type TestServer = StandIn & {database: Location};

export async function startTestServer(
  options: StandInOptions = {},
): Promise<TestServer> {
  const scratch =
    postgresUrl && !options.database
      ? await scratchDatabase(postgresUrl)
      : null;
  const database: Location = scratch
    ? {kind: 'postgres', url: scratch.url}
    : (options.database ?? {kind: 'memory'});
  const standIn = await startStandIn({...options, database});
  return {
    ...standIn,
    database,
    async stop() {
      await standIn.stop();
      await scratch?.drop();
    },
  };
}

/** One server for a file or a `describe`. Its fields are there once the tests run. */
export function testServer(options?: StandInOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.switches?.clear());
  afterAll(() => server.stop?.());
  return server;
}

/** Gives paths in a folder that lasts as long as the file or `describe`. */
export function testFolder(): (...names: string[]) => string {
  let folder: string;
  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'steelyard-test-'));
  });
  afterAll(() => rmSync(folder, {recursive: true}));
  return (...names) => join(folder, ...names);
}
