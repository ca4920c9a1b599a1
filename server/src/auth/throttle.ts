import {Refusal} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';

/** At most `most` uses in any stretch of `windowMs`. */
export interface Quota {
  key: string;
  most: number;
  windowMs: number;
  /** What there has been too much of. */
  of: string;
}

/** Quotas live in the database, so they hold across servers and restarts. */
interface Meter {
  db: Db;
  now: () => Date;
}

const addUse = statement(`
  INSERT INTO throttles AS t (key, uses) VALUES ($1, ARRAY[$3::timestamptz])
  ON CONFLICT (key) DO UPDATE
  SET uses = array(SELECT u FROM unnest(t.uses) u WHERE u > $2) || excluded.uses
  WHERE (SELECT count(*) FROM unnest(t.uses) u WHERE u > $2) < $4
  RETURNING key`);

const findFreeMoment = statement<{at: string | null}>(
  'SELECT min(u) AS at FROM throttles, unnest(uses) u WHERE key = $1 AND u > $2',
);

const dropLastUse = statement(
  'UPDATE throttles SET uses = uses[:cardinality(uses) - 1] WHERE key = $1',
);

const dropUses = statement('DELETE FROM throttles WHERE key = ANY ($1)');

/** Gives back every use. */
export async function forgive(db: Db, quotas: Quota[]): Promise<void> {
  await dropUses(
    db,
    quotas.map(({key}) => key),
  );
}

/** Gives back what `spend` took. */
export async function refund({db}: Meter, quotas: Quota[]): Promise<void> {
  for (const {key} of quotas) {
    await dropLastUse(db, key);
  }
}

/**
 * Takes one use from every quota, or from none and refuses. Spend before a guess
 * is checked and refund a right one: then guesses sent all at once are counted too.
 */
export async function spend(meter: Meter, quotas: Quota[]): Promise<void> {
  const now = meter.now();
  for (const [index, {key, most, windowMs, of}] of quotas.entries()) {
    const until = new Date(now.getTime() + windowMs);
    const [taken] = await addUse(meter.db, key, now, until, most);
    if (!taken) {
      await refund(meter, quotas.slice(0, index));
      const [free] = await findFreeMoment(meter.db, key, now);
      const waitMs = new Date(free?.at ?? now).getTime() - now.getTime();
      const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
      throw new Refusal(
        'too_many_requests',
        `Too many ${of}. Try again in ${retryAfterSeconds} s.`,
        {retryAfterSeconds, windowSeconds: windowMs / 1000},
      );
    }
  }
}
