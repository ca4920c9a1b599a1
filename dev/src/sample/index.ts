import {
  addDays,
  roles,
  wallClock,
  type Language,
  type Role,
  type Stall,
  type Ticket,
} from '@steelyard/ledger';
import type {SignedIn} from '../client';
import type {StandIn} from '../standIn/standIn';
import * as cash from './cash';
import {Dice} from './dice';
import * as goods from './goods';
import type {Market} from './market';
import {closingHour, morningOf} from './morning';
import {sell} from './sales';
import {leavePaper, openStalls, samplePassword, sampleZone} from './setUp';

export {Dice} from './dice';

export interface SampleOptions {
  /** Days of trade, today included. */
  days?: number;
  customers?: number;
  /** Lots with goods on hand this morning: at least 6, of which 5 are consigned. */
  lots?: number;
  /** On average. */
  ticketsPerDay?: number;
  /** Of names and notes. */
  language?: Language;
  seed?: number;
}

export interface Sample {
  stall: Stall;
  secondStall: Stall;
  logins: {role: Role; email: string; password: string}[];
  /** One signed-in person for each role. */
  staff: Record<Role, SignedIn>;
  accountIds: Market['accounts'];
  customerIds: string[];
}

/** Plays a stall's trade through the API, up to this morning by the stand-in's clock. */
export async function seedSample(
  standIn: StandIn,
  {
    days = 30,
    customers = 24,
    lots = 14,
    ticketsPerDay = 16,
    language = 'zh',
    seed = 1,
  }: SampleOptions = {},
): Promise<Sample> {
  const {clock} = standIn;
  const now = clock.now();
  const aheadMs = now.getTime() - Date.now();
  const today = wallClock(now.toISOString(), sampleZone).date;
  const dice = new Dice(seed);

  clock.set(morningOf(addDays(today, -days), days, now).at(15));
  const {market, secondStall} = await openStalls(standIn, dice, language);
  await leavePaper(market, {customers, lots});

  const buyerIds: string[] = [];
  for (let daysAgo = days - 1; daysAgo >= 0; daysAgo--) {
    const morning = morningOf(addDays(today, -daysAgo), daysAgo, now);
    const sendAt = <Posted>(hour: number, role: Role) => {
      clock.set(morning.at(hour));
      return market.sendAs<Posted>(role);
    };

    goods.restock(market, morning);
    const newTruckloadIds = goods.receiveTruckloads(market, morning);
    await sendAt(2, 'stock');

    sell(
      market,
      morning,
      Math.ceil((ticketsPerDay * dice.between(7, 13)) / 10),
    );
    const tickets = await sendAt<Ticket>(8.5, 'sales');
    buyerIds.push(...tickets.flatMap(({customerId}) => customerId ?? []));

    cash.payExpenses(market, morning, newTruckloadIds);
    cash.receiveTickets(market, morning, tickets);
    const debtorIds = dice.some(buyerIds, Math.ceil(ticketsPerDay / 5));
    await cash.collectDebts(market, morning, debtorIds);
    await cash.paySources(market, morning);
    await sendAt(9.8, 'cashier');
    await cash.bankTakings(market, morning);
    await sendAt(10, 'cashier');

    if (daysAgo % 7 === 1) {
      goods.takeStock(market, morning);
      goods.supplyStall(market, secondStall.id);
      await sendAt(10.75, 'owner');
    }
    if (daysAgo > 0) {
      await cash.settle(market, morning);
      await sendAt(closingHour, 'cashier');
    }
  }

  clock.set(new Date(Date.now() + aheadMs));
  return {
    stall: await market.read<Stall>(''),
    secondStall,
    logins: roles.map(role => ({
      role,
      email: market.staff[role].user.email,
      password: samplePassword,
    })),
    staff: market.staff,
    accountIds: market.accounts,
    customerIds: market.customerIds,
  };
}
