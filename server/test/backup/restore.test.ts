import {cpSync, readFileSync, writeFileSync} from 'node:fs';
import {gunzipSync, gzipSync} from 'node:zlib';
import {openStall} from '@steelyard/dev';
import {backUp, migrate} from '../../src';
import {restore} from '../../src/backup/restore';
import {hasData} from '../../src/backup/tables';
import {appliedMigration} from '../../src/db/migrate';
import {migrationsDir} from '../../src/paths';
import {verify} from '../../src/verify/verify';
import {postgresUrl, testFolder, testServer} from '../support';
import {emptyDatabases} from '../support/databases';

const server = testServer();
const inFolder = testFolder();
const emptyDatabase = emptyDatabases();
const takenAt = new Date();
const rowsOf = async (db, sql) => (await db.query(sql)).rows;
const tickets = `SELECT * FROM records WHERE kind = 'ticket' ORDER BY seq`;
let file, ticketsAtSnapshot, laterRelease;

beforeAll(async () => {
  const stall = await openStall(await server.signIn());
  await stall.sell(600);
  ticketsAtSnapshot = await rowsOf(server.db, tickets);
  file = inFolder('books.gz');
  const salesMeanwhile = [];
  await backUp({pool: server.db, embedded: !postgresUrl}, file, {
    takenAt,
    onProgress: () => salesMeanwhile.push(stall.sell(1)),
  });
  await Promise.all(salesMeanwhile);

  laterRelease = inFolder('migrations');
  cpSync(migrationsDir, laterRelease, {recursive: true});
  writeFileSync(
    inFolder('migrations', '9000_crates.sql'),
    `CREATE TABLE "Odd crates" (
       id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY, gone text, "order" text, big bigint,
       half bigint GENERATED ALWAYS AS (big / 2) STORED, at timestamptz[], raw bytea, doc jsonb,
       inside integer REFERENCES "Odd crates");
     ALTER TABLE "Odd crates" DROP gone;
     ALTER TABLE contacts RENAME name TO full_name;`,
  );
});

test('a backup taken during sales holds one moment, and makes devices load afresh', async () => {
  const copy = await emptyDatabase();
  await restore(copy, file);
  expect((await rowsOf(server.db, tickets)).length).toBeGreaterThan(600);
  expect(await rowsOf(copy.pool, tickets)).toEqual(ticketsAtSnapshot);
  expect(await verify(copy.pool)).toEqual([]);
  const epochs = 'SELECT epoch FROM stalls';
  expect(await rowsOf(copy.pool, epochs)).not.toEqual(
    await rowsOf(server.db, epochs),
  );
  const keys = `SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint WHERE contype = 'f' ORDER BY 1`;
  expect(await rowsOf(copy.pool, keys)).toEqual(await rowsOf(server.db, keys));
});

test('a database that has books is not restored into', async () => {
  await expect(restore({pool: server.db}, file)).rejects.toThrow(
    'already has data',
  );
});

test('a file that is cut off, damaged, foreign or too new is refused, and leaves no row', async () => {
  const copy = await emptyDatabase();
  const whole = readFileSync(file);
  const edited = (from, to) =>
    gzipSync(gunzipSync(whole).toString().replace(from, to));
  for (const [bytes, message] of [
    [whole.subarray(0, whole.length / 2), 'cut off'],
    [whole.subarray(0, -4), 'cut off'],
    [Buffer.from(whole).fill(0, 9_000, 9_010), 'cut off'],
    [edited(/{"rowCount".*\n/, ''), 'cut off'],
    [edited(/{"table":"postings".*\n/, ''), 'damaged'],
    [Buffer.from(''), 'not a Steelyard backup'],
    [Buffer.from('name,phone\n'), 'not a Steelyard backup'],
    [edited('"version":1', '"version":2'), 'newer release'],
    [edited(/"migration":\d+/, '"migration":9999'), 'newer release'],
    [edited('"table":"users"', '"table":"pg_authid"'), "doesn't make"],
  ]) {
    writeFileSync(inFolder('bad.gz'), bytes);
    await expect(restore(copy, inFolder('bad.gz'))).rejects.toThrow(message);
    expect(await hasData(copy.pool)).toBe(false);
  }
});

test('an older backup is loaded and then migrated, even where a server was started first', async () => {
  const copy = await emptyDatabase();
  await migrate(copy.pool, {dir: laterRelease});
  await restore(copy, file, {migrationsDir: laterRelease});
  expect(await appliedMigration(copy.pool)).toBe(9000);
  expect(await rowsOf(copy.pool, 'SELECT full_name FROM contacts')).toEqual([
    {full_name: '老王'},
  ]);
  await expect(migrate(copy.pool)).rejects.toThrow('newer release');
});

test('tables and columns that a later release adds come back exactly', async () => {
  const [source, copy] = [await emptyDatabase(), await emptyDatabase()];
  await migrate(source.pool, {dir: laterRelease});
  await source.pool.query(
    `INSERT INTO "Odd crates" ("order", big, at, raw, doc, inside) VALUES
       ($1, 9223372036854775807, '{2027-01-07 01:02:03.123456+08,NULL}', '\\x00ff', 'null', 2),
       ('', NULL, '{}', NULL, '{"n": 0.10000000000000000001}', 1)`,
    ['a\n\r\t"\\\' \u2028🥬'],
  );
  await backUp(source, inFolder('later.gz'), {takenAt});
  await restore(copy, inFolder('later.gz'), {migrationsDir: laterRelease});

  const crates = 'SELECT c::text FROM "Odd crates" c ORDER BY id';
  expect(await rowsOf(copy.pool, crates)).toEqual(
    await rowsOf(source.pool, crates),
  );
  expect(
    await rowsOf(
      copy.pool,
      'INSERT INTO "Odd crates" DEFAULT VALUES RETURNING id',
    ),
  ).toEqual([{id: 3}]);
});
