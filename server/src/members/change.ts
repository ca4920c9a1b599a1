import {
  invalid,
  Refusal,
  type Member,
  type MemberChange,
  type Viewer,
} from '@steelyard/ledger';
import {noteActivity} from '../activity/rows';
import {statement} from '../db/sql';
import {found} from '../http/problem';
import type {Services} from '../services';
import {readStall} from '../stalls/rows';
import {findMember} from './rows';

const storeMember = statement(`
  UPDATE members SET roles = $3, status = $4, changed_seq = $5
  WHERE stall_id = $1 AND id = $2`);

const rolesInForce = ({status, roles}: Member) =>
  status === 'removed' ? [] : [...roles].sort();

export function changeMember(
  {writer, now}: Services,
  {userId, roles: held}: Viewer,
  {stallId, id}: {stallId: string; id: string},
  change: MemberChange,
): Promise<Member> {
  return writer.change(stallId, async (tx, seq) => {
    const stored = found(await findMember(tx, stallId, id));
    if (stored.status === 'removed' && !change.status) {
      throw new Refusal(
        'not_found',
        'This member was removed. Invite them again.',
      );
    }
    const member = {...stored, ...change};
    const [before, after] = [rolesInForce(stored), rolesInForce(member)];
    if (before.join() === after.join()) {
      return stored;
    }
    const stall = await readStall(tx, stallId, held);
    if (member.userId === stall.ownerId && !after.includes('owner')) {
      throw invalid(change.status ? 'status' : 'roles', 'creator_stays_owner');
    }
    await storeMember(tx, stallId, id, member.roles, member.status, seq);
    await noteActivity(
      tx,
      {stall, seq, userId, at: now()},
      {kind: 'roles', detail: {email: member.inviteEmail, before, after}},
    );
    return member;
  });
}
