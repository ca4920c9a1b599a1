import type {Role, Stall} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';

const columns = `s.id, s.owner_id AS "ownerId", s.name, s.city, s.time_zone AS "timeZone",
  s.day_starts_at AS "dayStartsAt", s.commission_bps AS "commissionBps",
  s.round_off_cents AS "roundOffCents", s.staff_add_contacts AS "staffAddContacts", s.units,
  s.closed_through AS "closedThrough", s.created_at AS "createdAt"`;

const selectStall = statement<Omit<Stall, 'roles'>>(
  `SELECT ${columns} FROM stalls s WHERE s.id = $1`,
);

export const listStallsOfUser = statement<Stall>(`
  SELECT ${columns}, m.roles
  FROM users u
  JOIN members m ON m.invite_email = u.email AND m.user_id = u.id AND m.status = 'active'
  JOIN stalls s ON s.id = m.stall_id
  WHERE u.id = $1 AND (s.created_at, s.id) > ($2, $3)
  ORDER BY s.created_at, s.id
  LIMIT $4`);

export async function readStall(
  db: Db,
  stallId: string,
  roles: readonly Role[],
): Promise<Stall> {
  const [stall] = await selectStall(db, stallId);
  return {...stall!, roles: [...roles]};
}
