import {
  owingTicketsOf,
  roundSumsUnder,
  sharesOf,
  ticketsRoundedOff,
} from '../../src/screens/main/cashier/debts';
import {
  countOf,
  differencesOf,
} from '../../src/screens/main/cashier/settlement/counts';
import {lacksFunds} from '../../src/screens/main/funds/accounts';

const ticket = (id: string, occurredAt: string, totalCents: number) =>
  ({
    ...{id, occurredAt, totalCents},
    recordKind: 'ticket',
    day: occurredAt.slice(0, 10),
    customerId: null,
    paidCents: 0,
    status: 'unpaid',
  }) as never;

const older = ticket('older', '2027-01-07T03:00', 6000);
const newer = ticket('newer', '2027-01-07T04:00', 4000);

test('money on total debt is shown to pay an opening debt before any ticket', () => {
  expect(sharesOf(52_000, 60_000, [older, newer])).toEqual([
    {ticket: null, cents: 50_000, leftCents: 0},
    {ticket: older, cents: 2000, leftCents: 4000},
  ]);
});

test("a walk-in who left without paying yesterday doesn't head today's queue", () => {
  const stale = ticket('stale', '2027-01-06T05:00', 100);
  expect(owingTicketsOf([stale, newer, older], null)).toEqual([
    older,
    newer,
    stale,
  ]);
});

test.each([
  [6035, 100, [6000]],
  [12_335, 100, [12_300]],
  [12_335, 500, [12_300, 12_000]],
  [6000, 100, []],
  [35, 100, []],
  [6035, 0, []],
])(
  'a debt of %i cents, with a limit of %i, may be rounded to %j',
  (owed, limit, sums) => {
    expect(roundSumsUnder(owed, limit)).toEqual(sums);
  },
);

test('a round-off on total debt names the newest ticket, if that can bear it', () => {
  const onDebt = {category: 'total_debt'} as const;
  const tiny = ticket('tiny', '2027-01-07T05:00', 10);
  expect(ticketsRoundedOff(onDebt, [older, newer], 35)).toEqual(['newer']);
  expect(ticketsRoundedOff(onDebt, [older, tiny], 35)).toEqual([]);
});

test('a count that a forgotten expense has put right goes with the new figure', () => {
  const typed = {counted: {cash: 99_000}, seen: {cash: 100_000}};
  const sent = (expectedCents: number) =>
    countOf({accountId: 'cash', expectedCents}, typed).expectedCents;
  expect(sent(99_000)).toBe(99_000);
  expect(sent(105_000)).toBe(100_000);
});

test('a wallet that is over does not hide a drawer that is short', () => {
  expect(
    differencesOf([
      {countedCents: 6000, differenceCents: 1000},
      {countedCents: 99_000, differenceCents: -1000},
    ]),
  ).toEqual([-1000, 1000]);
  expect(differencesOf([{countedCents: null, differenceCents: 0}])).toEqual([]);
});

test("a transfer may exceed an Owner's account, or one that was counted since", () => {
  const account = (kind: string) =>
    ({kind, balanceCents: 200, countedAt: '2027-01-07T10:00'}) as never;
  expect(lacksFunds(account('cash'), 300)).toBe(true);
  expect(lacksFunds(account('cash'), 300, '2027-01-07T09:00')).toBe(false);
  expect(lacksFunds(account('owner'), 300)).toBe(false);
});
