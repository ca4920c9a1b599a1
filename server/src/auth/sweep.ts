import {dayMs} from '@steelyard/ledger';
import type {Pool} from 'pg';
import {statement} from '../db/sql';
import type {Resources} from '../services';
import {minuteMs} from './quotas';
import {lapseMoment} from './sessions';

const dropThrottles = statement('DELETE FROM throttles WHERE $1 >= ALL (uses)');
const dropCodes = statement('DELETE FROM sign_in_codes WHERE expires_at < $1');
const dropSessions = statement('DELETE FROM sessions WHERE last_used_at < $1');

const nextSweepMs = new WeakMap<Pool, number>();

/** Forgets what has run out. Only signing in adds such rows in bulk, so it calls this. */
export async function sweepHourly({db, now}: Resources): Promise<void> {
  const nowMs = now().getTime();
  if (nowMs < (nextSweepMs.get(db) ?? 0)) {
    return;
  }
  nextSweepMs.set(db, nowMs + 60 * minuteMs);
  await dropThrottles(db, now());
  // Kept for a day, to tell someone who types one late that it has expired.
  await dropCodes(db, new Date(nowMs - dayMs));
  await dropSessions(db, lapseMoment(now()));
}
