import {hash} from 'node:crypto';
import {dayMs, Refusal, type Role} from '@steelyard/ledger';
import {statement} from '../db/sql';
import type {Services} from '../services';

export interface Caller {
  userId: string;
  sessionId: string;
  /** In the stall that the path names; empty for anyone who isn't its member. */
  roles: Role[];
}

const findCaller = statement<Caller>(`
  SELECT s.user_id AS "userId", s.id AS "sessionId", coalesce(m.roles, '{}') AS roles
  FROM sessions s
  LEFT JOIN members m ON m.stall_id = $2 AND m.user_id = s.user_id AND m.status = 'active'
  WHERE s.token_hash = $1 AND s.last_used_at > $3`);

export async function identify(
  {db, now}: Services,
  authorization: string | undefined,
  stallId: string | undefined,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
  const usedSince = new Date(now().getTime() - 30 * dayMs);
  const [caller] = await findCaller(
    db,
    hash('sha256', token, 'buffer'),
    stallId,
    usedSince,
  );
  if (!caller) {
    throw new Refusal(
      'unauthenticated',
      'Sign in, and send the token as "Authorization: Bearer TOKEN".',
    );
  }
  return caller;
}
