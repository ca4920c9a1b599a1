import {createHash} from 'node:crypto';
import type {Pool, PoolClient, QueryResultRow} from 'pg';

export type Db = Pool | PoolClient;

export const nilId = '00000000-0000-0000-0000-000000000000';

/** A statement that each connection prepares once. Call it with its `$n` values. */
export function statement<Row extends QueryResultRow = QueryResultRow>(
  text: string,
) {
  const name = createHash('sha1').update(text).digest('base64url');
  return async (db: Db, ...values: unknown[]): Promise<Row[]> =>
    (await db.query<Row>({name, text, values})).rows;
}

/** For a statement that may fail before it is awaited, which Node would take for an unhandled error. */
export function awaitedLater<Result>(sent: Promise<Result>): Promise<Result> {
  sent.catch(() => {});
  return sent;
}

/** `commit` sends COMMIT behind writes that are still on their way, which saves a round trip. */
type Work<Result> = (
  tx: PoolClient,
  commit: () => Promise<void>,
) => Promise<Result>;

async function sendCommit(tx: PoolClient): Promise<void> {
  // After a failed statement, PostgreSQL answers COMMIT with a ROLLBACK and no error.
  if ((await tx.query('COMMIT')).command !== 'COMMIT') {
    throw new Error('The transaction was rolled back.');
  }
}

async function within<Result>(
  begin: string,
  pool: Pool,
  work: Work<Result>,
): Promise<Result> {
  const tx = await pool.connect();
  let committed: Promise<void> | undefined;
  const commit = () => (committed ??= sendCommit(tx));
  try {
    // If it fails, so does the work, which must be over before the connection is let go.
    const begun = awaitedLater(tx.query(begin));
    const result = await work(tx, commit);
    await begun;
    await commit();
    tx.release();
    return result;
  } catch (error) {
    await tx.query('ROLLBACK').then(
      () => tx.release(),
      () => tx.release(true),
    );
    throw error;
  }
}

/** The embedded database has one connection: inside `work`, use `tx` and never the pool. */
export const inTransaction = <Result>(pool: Pool, work: Work<Result>) =>
  within('BEGIN', pool, work);

/** For a reply that takes several reads which must agree. */
export const inSnapshot = <Result>(pool: Pool, work: Work<Result>) =>
  within('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', pool, work);
