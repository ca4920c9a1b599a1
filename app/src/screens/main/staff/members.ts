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

/** Names by user id. Anyone can take a colleague's name, so a shared one comes with its email. */
export function distinctNames(
  members: readonly Member[],
): Map<string | null, string> {
  const isShared = ({userId, displayName}: Member) =>
    members.some(
      other => other.displayName === displayName && other.userId !== userId,
    );
  return new Map(
    members.map(member => [
      member.userId,
      isShared(member)
        ? `${nameOf(member)} (${member.inviteEmail})`
        : nameOf(member),
    ]),
  );
}
