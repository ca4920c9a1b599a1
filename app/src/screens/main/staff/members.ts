import type {Member, Role} from '@steelyard/ledger';

/** The usual hire first, and the role that opens everything last. */
export const rolesInOrder: readonly Role[] = [
  'sales',
  'cashier',
  'stock',
  'owner',
];

export const nameOf = (member: Member): string =>
  member.displayName ?? member.inviteEmail;

/** One row for each person, with those who have left at the end. `members` come oldest first. */
export function staffRows(members: readonly Member[]) {
  const latest = [
    ...new Map(members.map(member => [member.inviteEmail, member])).values(),
  ];
  return (['active', 'invited', 'removed'] as const)
    .flatMap(status => latest.filter(member => member.status === status))
    .map(member => ({member, name: `${nameOf(member)} ${member.inviteEmail}`}));
}
