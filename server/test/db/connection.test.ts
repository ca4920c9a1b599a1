import {inTransaction, statement} from '../../src/db/sql';
import {testServer} from '../support';

const server = testServer();
const add = statement('INSERT INTO crates VALUES ($1)');
const list = statement('SELECT n FROM crates ORDER BY n');

beforeEach(() =>
  server.db.query(
    'DROP TABLE IF EXISTS crates; CREATE TABLE crates (n bigint PRIMARY KEY)',
  ),
);

async function pipeline(writes) {
  const tx = await server.db.connect();
  const results = await Promise.allSettled([
    tx.query('BEGIN'),
    ...writes(tx),
    tx.query('COMMIT'),
  ]);
  tx.release();
  return results.map(({status}) => status);
}

test('many writes and their COMMIT can be sent without waiting', async () => {
  const numbers = Array.from({length: 500}, (_, n) => n);
  await pipeline(tx => numbers.map(n => add(tx, n)));
  expect(await list(server.db)).toEqual(numbers.map(n => ({n})));
});

test('a failed write undoes those sent with it, and their statements work afterwards', async () => {
  const addDouble = statement('INSERT INTO crates VALUES ($1::bigint * 2)');
  expect(
    await pipeline(tx => [
      add(tx, 1),
      add(tx, 1),
      addDouble(tx, 2),
      addDouble(tx, 3),
    ]),
  ).toEqual([
    'fulfilled',
    'fulfilled',
    'rejected',
    'rejected',
    'rejected',
    'fulfilled',
  ]);
  await addDouble(server.db, 4);
  expect(await list(server.db)).toEqual([{n: 8}]);
});

test('a connection dropped in a transaction leaves nothing for the next', async () => {
  const tx = await server.db.connect();
  await tx.query('BEGIN');
  await add(tx, 1);
  tx.release(true);
  await inTransaction(server.db, next => add(next, 2));
  expect(await list(server.db)).toEqual([{n: 2}]);
});

test('moments are read in UTC, and days as they are written', async () => {
  const {rows} = await server.db.query(
    `SELECT at, at::date AS day, current_setting('jit') AS jit
     FROM CAST('2027-01-07T04:30:00+08:00' AS timestamptz) at`,
  );
  expect(rows).toEqual([
    {at: '2027-01-06T20:30:00.000Z', day: '2027-01-06', jit: 'off'},
  ]);
});

test('a transaction whose write failed unnoticed does not pass for committed', async () => {
  const written = inTransaction(server.db, (tx, commit) =>
    Promise.allSettled([add(tx, 1), add(tx, 1), commit()]),
  );
  await expect(written).rejects.toThrow('rolled back');
  expect(await list(server.db)).toEqual([]);
});
