import type {Contact} from '@steelyard/ledger';

// Chinese names sort by their pinyin, whichever language the app is in.
const {compare: compareNames} = new Intl.Collator('zh', {numeric: true});

const never = '9999';
const debtSince = ({balanceCents = 0, owingSince}: Contact) =>
  (balanceCents > 0 && owingSince) || never;

const byName = (a: {name: string}, b: {name: string}) =>
  compareNames(a.name, b.name);

const byBalance = (a: Contact, b: Contact) =>
  Number(!a.balanceCents) - Number(!b.balanceCents) ||
  (b.balanceCents ?? 0) - (a.balanceCents ?? 0) ||
  byName(a, b);

const byOldestDebt = (a: Contact, b: Contact) =>
  Number(debtSince(a) > debtSince(b)) - Number(debtSince(a) < debtSince(b)) ||
  byBalance(a, b);

/** Those with nothing owed either way come last, but by name. */
export const orders = {name: byName, balance: byBalance, oldest: byOldestDebt};
export type Order = keyof typeof orders;
