import type {
  Contact,
  FundAccount,
  RequestInput,
  SettlementPreview,
  Ticket,
  Truckload,
} from '@steelyard/ledger';
import type {Market} from './market';
import {closingHour, type Morning} from './morning';
import {expenses, inTurn, words} from './names';

type Entry = Omit<RequestInput<'cashEntry'>, 'id'>;

const roundedDown = (cents: number, step: number) => cents - (cents % step);

function enter(market: Market, occurredAt: string, entry: Entry) {
  if (entry.amountCents > 0) {
    market.add('cashEntry', {...entry, occurredAt});
  }
}

const balanceOf = async (market: Market, path: string) =>
  (await market.read<Contact | FundAccount>(path)).balanceCents ?? 0;

/** Walk-ins, and some customers, pay at the desk in whole yuan. Today's last are still on their way. */
export function receiveTickets(
  market: Market,
  {at, daysAgo}: Morning,
  tickets: Ticket[],
): void {
  const {dice, accounts} = market;
  const paying = tickets.filter(
    ({status, customerId, occurredAt}) =>
      status === 'unpaid' &&
      occurredAt < at(daysAgo === 0 ? 6 : 8) &&
      (!customerId || dice.chance(0.15)),
  );
  paying.forEach(({id, totalCents}, index) => {
    const occurredAt = at(8.5 + index / paying.length / 2);
    enter(market, occurredAt, {
      category: 'ticket',
      ticketIds: [id],
      amountCents: roundedDown(totalCents, 100),
      toAccountId: dice.pick([accounts.cash, accounts.wallet]),
    });
    if (totalCents % 100 > 0) {
      market.add('writeOff', {
        occurredAt,
        ticketIds: [id],
        amountCents: totalCents % 100,
        reason: market.say(words.roundOff),
      });
    }
  });
}

export async function collectDebts(
  market: Market,
  {at}: Morning,
  customerIds: string[],
): Promise<void> {
  const {dice, accounts} = market;
  for (const contactId of customerIds) {
    const owedCents = await balanceOf(market, `/contacts/${contactId}`);
    enter(market, at(9 + dice.between(0, 29) / 60), {
      category: 'total_debt',
      contactId,
      amountCents: roundedDown(owedCents, dice.pick([1, 10_000, 100_000])),
      toAccountId: dice.pick([accounts.cash, accounts.wallet, accounts.bank]),
    });
  }
}

export function payExpenses(
  market: Market,
  {at, daysAgo}: Morning,
  newTruckloadIds: string[],
): void {
  const {dice, say, accounts} = market;
  for (const truckloadId of newTruckloadIds) {
    for (const [note, amountCents] of [
      [words.freight, dice.between(8, 14) * 5000],
      [words.unloading, dice.between(8, 15) * 1000],
    ] as const) {
      enter(market, at(2.5), {
        category: 'truckload',
        truckloadId,
        amountCents,
        fromAccountId: accounts.cash,
        note: say(note),
      });
    }
  }
  enter(market, at(9.5), {
    category: 'daily',
    amountCents: dice.between(30, 160) * 100,
    fromAccountId: accounts.cash,
    note: say(inTurn(expenses, daysAgo)),
  });
  if (daysAgo % 9 === 2) {
    enter(market, at(9.6), {
      category: 'other_in',
      amountCents: dice.between(40, 90) * 100,
      toAccountId: accounts.cash,
      note: say(words.cartonsSold),
    });
  }
}

/** Suppliers are paid weekly, and sold-out truckloads every fifth day. */
export async function paySources(
  market: Market,
  {at, daysAgo}: Morning,
): Promise<void> {
  const fromAccountId = market.accounts.bank;
  const contactId = market.suppliers[daysAgo % 7]?.contactId;
  if (contactId) {
    const owedCents = await balanceOf(market, `/contacts/${contactId}`);
    enter(market, at(9.7), {
      category: 'purchase',
      contactId,
      amountCents: roundedDown(Math.min(owedCents, 2_000_000), 500_000),
      fromAccountId,
    });
  }
  if (daysAgo % 5 === 4) {
    const selling = market.piles.map(pile => pile.truckloadId);
    const {items} = await market.read<{items: Truckload[]}>(
      '/truckloads?status=open',
    );
    for (const load of items.filter(({id}) => !selling.includes(id))) {
      enter(market, at(9.8), {
        category: 'consignor',
        contactId: load.consignorId,
        truckloadId: load.id,
        amountCents: load.leftCents ?? 0,
        fromAccountId,
      });
    }
  }
}

export async function bankTakings(
  market: Market,
  {at, daysAgo}: Morning,
): Promise<void> {
  const {cash, wallet, bank, owner} = market.accounts;
  const fromAccountId = inTurn([wallet, cash], daysAgo);
  const heldCents = await balanceOf(market, `/fund-accounts/${fromAccountId}`);
  enter(market, at(10), {
    category: 'transfer',
    amountCents: roundedDown(heldCents - 200_000, 100_000),
    fromAccountId,
    toAccountId: daysAgo % 14 === 3 ? owner : bank,
  });
}

export async function settle(
  market: Market,
  {at, day, daysAgo}: Morning,
): Promise<void> {
  const {accounts, dice} = market;
  const preview = await market.read<SettlementPreview>(
    `/settlements/preview?day=${day}`,
  );
  const offCents = daysAgo % 6 === 2 ? dice.pick([-1000, -500, 200]) : 0;
  market.add('settlement', {
    day,
    occurredAt: at(closingHour),
    lines: preview.lines
      .filter(({kind}) => kind !== 'owner')
      .map(({accountId, expectedCents}) => ({
        accountId,
        expectedCents,
        countedCents:
          expectedCents + (accountId === accounts.cash ? offCents : 0),
      })),
  });
}
