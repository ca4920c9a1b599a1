import {sum, type Contact} from '@steelyard/ledger';

type Standing = 'owesUs' | 'weOwe' | 'prepaid' | 'clear';

/** A customer's balance is what they owe; a supplier's or consignor's, what the stall does. */
export function standingOf({
  kind,
  balanceCents = 0,
}: Pick<Contact, 'kind' | 'balanceCents'>): Standing {
  if (balanceCents === 0) {
    return 'clear';
  }
  if (kind === 'customer') {
    return balanceCents > 0 ? 'owesUs' : 'prepaid';
  }
  return balanceCents > 0 ? 'weOwe' : 'owesUs';
}

export function totalsOf(contacts: readonly Contact[]) {
  const balances = contacts
    .map(({balanceCents = 0}) => balanceCents)
    .filter(cents => cents !== 0);
  const netCents = sum(balances);
  return {
    netCents,
    /** What runs the other way, and is already taken off the net. */
    offsetCents: Math.abs(
      sum(balances.filter(cents => cents < 0 !== netCents < 0)),
    ),
    withBalance: balances.length,
    aboveZero: balances.filter(cents => cents > 0).length,
  };
}
