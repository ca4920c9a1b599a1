import {hash, randomBytes, randomUUID} from 'node:crypto';
import {dayMs, type Device} from '@steelyard/ledger';
import {statement} from '../db/sql';
import type {Resources} from '../services';
import type {Account} from './users';

export const hashToken = (token: string): Buffer =>
  hash('sha256', token, 'buffer');

/** A session that has not been used since this moment has lapsed. */
export const lapseMoment = (now: Date): Date =>
  new Date(now.getTime() - 30 * dayMs);

// Checking a password takes a while. If it was changed meanwhile, no session starts.
const insertSession = statement(`
  INSERT INTO sessions (id, token_hash, user_id, device_name, by_code, created_at, last_used_at)
  SELECT $1, $2, id, $4, $5, $6, $6 FROM users
  WHERE id = $3 AND ($5 OR password_hash = $7) FOR SHARE
  RETURNING id`);

export const listSessions = statement<Device>(`
  SELECT id, device_name AS name, id = $2 AS current,
    created_at AS "createdAt", last_used_at AS "lastUsedAt"
  FROM sessions
  WHERE user_id = $1 AND last_used_at > $3 AND (created_at, id) < ($4, $5)
  ORDER BY created_at DESC, id DESC
  LIMIT $6`);

export const findSessionByCodeSince = statement(
  'SELECT id FROM sessions WHERE id = $1 AND by_code AND created_at > $2',
);

export const endSession = statement(
  'DELETE FROM sessions WHERE user_id = $1 AND id = $2 RETURNING id',
);

export const endOtherSessions = statement(
  'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2',
);

/** Gives the new token, or null if the password that was checked no longer holds. */
export async function startSession(
  {db, now}: Resources,
  account: Account,
  {deviceName, byCode}: {deviceName: string; byCode: boolean},
): Promise<string | null> {
  const token = randomBytes(32).toString('base64url');
  const [started] = await insertSession(
    db,
    randomUUID(),
    hashToken(token),
    account.id,
    deviceName,
    byCode,
    now(),
    account.passwordHash,
  );
  return started ? token : null;
}
