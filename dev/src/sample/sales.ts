import {lineCents, sum, toMilli, toQty} from '@steelyard/ledger';
import {packagesLeft, priceAt, weigh} from './goods';
import type {Market, Pile} from './market';
import type {Morning} from './morning';
import {words} from './names';

const mostPackages = 12;

const lineOf = (market: Market, pile: Pile) => ({
  ...weigh(market, pile, -market.dice.between(2, mostPackages)),
  truckloadId: pile.truckloadId,
  unitPriceCents: priceAt(pile, market.dice.between(94, 108)),
});

const onOffer = ({piles}: Market) =>
  piles.filter(pile => packagesLeft(pile) > mostPackages);

function writeTicket(market: Market, piles: Pile[], occurredAt: string) {
  const {dice, accounts, customerIds} = market;
  const lines = piles.map(pile => lineOf(market, pile));
  const linesCents = sum(
    lines.map(line => lineCents(toMilli(line.qty), line.unitPriceCents)),
  );
  const discountCents = dice.chance(0.3) ? linesCents % 500 : 0;
  const totalCents = linesCents - discountCents;
  const walkIn = dice.chance(0.25);
  const partCents = Math.floor(totalCents / 20_000) * 10_000;
  const cents = dice.pick(
    walkIn ? [totalCents, totalCents, 0] : [totalCents, partCents, 0, 0, 0],
  );
  const accountId = dice.pick([accounts.cash, accounts.wallet]);
  market.add('ticket', {
    occurredAt,
    customerId: walkIn ? null : dice.pick(customerIds),
    lines,
    discountCents,
    payments: cents > 0 ? [{accountId, cents}] : [],
  });
}

/** The tail of a truckload goes cheaply to one buyer. */
function clearTails(market: Market, occurredAt: string) {
  for (const {piles} of market.consignors) {
    if (piles.some(pile => packagesLeft(pile) <= mostPackages)) {
      market.add('ticket', {
        occurredAt,
        customerId: market.dice.pick(market.customerIds),
        lines: piles.map(pile => ({
          productId: pile.productId,
          truckloadId: pile.truckloadId,
          qty: toQty(pile.qtyMilli),
          unitPriceCents: priceAt(pile, 80),
        })),
      });
      piles.forEach(pile => (pile.qtyMilli = 0));
    }
  }
}

function sellAndTakeBack(market: Market, pile: Pile, {at}: Morning) {
  const id = market.add('ticket', {
    occurredAt: at(8.1),
    customerId: market.dice.pick(market.customerIds),
    lines: [lineOf(market, {...pile})],
  });
  market.enqueue(`/tickets/${id}/void`, {
    occurredAt: at(8.4),
    reason: market.say(words.goodsReturned),
  });
}

export function sell(market: Market, morning: Morning, tickets: number): void {
  const {dice} = market;
  const {at, daysAgo} = morning;
  for (let index = 0; index < tickets; index++) {
    const piles = dice.some(onOffer(market), dice.pick([1, 1, 2, 2, 3]));
    const share = (index + dice.between(0, 9) / 10) / tickets;
    if (piles.length > 0) {
      writeTicket(market, piles, at(3 + 5 * share));
    }
  }
  if (daysAgo % 4 === 0) {
    dice
      .some(onOffer(market), 1)
      .forEach(pile => sellAndTakeBack(market, pile, morning));
  }
  if (daysAgo > 0) {
    clearTails(market, at(8.5));
  }
}
