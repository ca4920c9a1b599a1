import {statement} from '../db/sql';
import type {Services} from '../services';

const listInvites = statement<{stallId: string; id: string}>(`
  SELECT m.stall_id AS "stallId", m.id
  FROM users u JOIN members m ON m.invite_email = u.email AND m.status = 'invited'
  WHERE u.id = $1`);

const activate = statement(`
  UPDATE members SET status = 'active', user_id = $3, changed_seq = $4
  WHERE stall_id = $1 AND id = $2 AND status = 'invited'`);

export async function acceptInvites(
  {db, writer}: Services,
  userId: string,
): Promise<void> {
  for (const {stallId, id} of await listInvites(db, userId)) {
    await writer.change(stallId, (tx, seq) =>
      activate(tx, stallId, id, userId, seq),
    );
  }
}
