import {setImmediate} from 'node:timers/promises';
import {Refusal, type Role} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {statement} from '../db/sql';
import type {Resources} from '../services';
import {minuteMs} from './quotas';
import {hashToken, lapseMoment} from './sessions';

export interface Caller {
  userId: string;
  sessionId: string;
  /** In the stall that the path names; empty for anyone who isn't its member. */
  roles: Role[];
}

const touchEveryMs = 5 * minuteMs;

type Found = Caller & {lastUsedAt: string};

// `n` counts the look-ups from 1. LIMIT keeps each a look-up by key.
const findCallers = statement<Found & {n: number}>(`
  SELECT n, s.user_id AS "userId", s.id AS "sessionId", s.last_used_at AS "lastUsedAt",
    to_json(coalesce((
      SELECT roles FROM members WHERE stall_id = asked.stall_id AND user_id = s.user_id AND status = 'active'
    ), '{}')) AS roles
  FROM unnest($1::bytea[], $2::uuid[]) WITH ORDINALITY asked (token_hash, stall_id, n),
    LATERAL (SELECT * FROM sessions WHERE token_hash = asked.token_hash LIMIT 1) s`);

interface Round {
  tokenHashes: Buffer[];
  stallIds: (string | undefined)[];
  found: Promise<Map<number, Found>>;
}

const openRounds = new WeakMap<Pool, Round>();

/**
 * Requests that arrive together share one query. A round takes no more once its query
 * is sent, so each request still sees every sign-out and removal that came before it.
 */
function openRound(db: Pool): Round {
  async function ask() {
    await setImmediate();
    const client = await db.connect().finally(() => openRounds.delete(db));
    const rows = await findCallers(
      client,
      round.tokenHashes,
      round.stallIds,
    ).finally(() => client.release());
    return new Map(rows.map(row => [row.n, row]));
  }
  const round: Round = {tokenHashes: [], stallIds: [], found: ask()};
  openRounds.set(db, round);
  return round;
}

async function findCaller(db: Pool, token: string, stallId?: string) {
  const round = openRounds.get(db) ?? openRound(db);
  round.tokenHashes.push(hashToken(token));
  const n = round.stallIds.push(stallId);
  return (await round.found).get(n);
}

const touch = statement(
  'UPDATE sessions SET last_used_at = $2 WHERE id = $1 AND last_used_at < $3',
);

export async function identify(
  {db, now}: Resources,
  authorization: string | undefined,
  stallId: string | undefined,
): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  const at = now();
  const staleBefore = new Date(at.getTime() - touchEveryMs);
  const found = token && (await findCaller(db, token, stallId));
  if (!found || new Date(found.lastUsedAt) <= lapseMoment(at)) {
    throw new Refusal(
      'unauthenticated',
      'Sign in, and send the token as "Authorization: Bearer TOKEN".',
    );
  }
  const {userId, sessionId, roles, lastUsedAt} = found;
  if (new Date(lastUsedAt) < staleBefore) {
    await touch(db, sessionId, at, staleBefore);
  }
  return {userId, sessionId, roles};
}
