import {sum, type FundAccount, type Local} from '@steelyard/ledger';

type Account = Local<FundAccount>;

/** A late record can move an inactive account, which is then offered until it is emptied again. */
export const isInUse = ({active, balanceCents, sync}: Account): boolean =>
  sync !== 'refused' && (active || Boolean(balanceCents));

/** The account that a form starts with: the cash drawer, if the stall has one. */
export function drawerOf(accounts: readonly Account[]): Account | undefined {
  const open = accounts.filter(account => account.active && isInUse(account));
  return open.find(({kind}) => kind === 'cash') ?? open[0];
}

/** Undefined where the user may not see the balance. */
export const balanceAfter = (
  account: Account | undefined,
  movedCents: number,
): number | undefined =>
  account?.balanceCents === undefined
    ? undefined
    : account.balanceCents + movedCents;

export const totalCents = (accounts: readonly Account[]): number =>
  sum(accounts.map(({balanceCents = 0}) => balanceCents));

/** An owner's account funds the others, so it may stand below zero. */
export const isOverdrawn = ({kind}: Account, balanceCents: number): boolean =>
  balanceCents < 0 && kind !== 'owner';

/** Whether the server would refuse this transfer. A count since has already found the money gone. */
export function lacksFunds(
  from: Account | undefined,
  amountCents: number,
  occurredAt?: string | null,
): boolean {
  if (!from || from.kind === 'owner' || amountCents <= 0) {
    return false;
  }
  const countedSince =
    occurredAt && from.countedAt && from.countedAt > occurredAt;
  return !countedSince && amountCents > (from.balanceCents ?? amountCents);
}
