import {Refusal, type Role} from '@steelyard/ledger';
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

const findCaller = statement<Caller & {stale: boolean}>(`
  SELECT s.user_id AS "userId", s.id AS "sessionId", coalesce(m.roles, '{}') AS roles,
    s.last_used_at < $4 AS stale
  FROM sessions s
  LEFT JOIN members m ON m.stall_id = $2 AND m.user_id = s.user_id AND m.status = 'active'
  WHERE s.token_hash = $1 AND s.last_used_at > $3`);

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
  const [found] = token
    ? await findCaller(
        db,
        hashToken(token),
        stallId,
        lapseMoment(at),
        staleBefore,
      )
    : [];
  if (!found) {
    throw new Refusal(
      'unauthenticated',
      'Sign in, and send the token as "Authorization: Bearer TOKEN".',
    );
  }
  const {stale, ...caller} = found;
  if (stale) {
    await touch(db, caller.sessionId, at, staleBefore);
  }
  return caller;
}
