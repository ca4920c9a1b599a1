import type {Member} from '@steelyard/ledger';
import {statement, type Db} from '../db/sql';

const select = `
  SELECT m.id, m.stall_id AS "stallId", m.user_id AS "userId", u.display_name AS "displayName",
    m.invite_email AS "inviteEmail", m.roles, m.status, m.mailed, m.created_at AS "createdAt"
  FROM members m LEFT JOIN users u ON u.id = m.user_id
  WHERE m.stall_id = $1`;

const selectMember = statement<Member>(`${select} AND m.id = $2`);

export const listMembers = statement<Member>(
  `${select} AND (m.created_at, m.id) > ($2, $3) ORDER BY m.created_at, m.id LIMIT $4`,
);

export const findMember = async (
  db: Db,
  stallId: string,
  id: string,
): Promise<Member | undefined> => (await selectMember(db, stallId, id))[0];
