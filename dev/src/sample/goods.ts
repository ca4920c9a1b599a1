import {toQty} from '@steelyard/ledger';
import type {Market, Pile} from './market';
import type {Morning} from './morning';
import {words} from './names';

export const packagesLeft = ({qtyMilli, produce}: Pile): number =>
  Math.floor(qtyMilli / produce.perPackage / 1000);

/** So many percent of the usual price, in the steps that traders quote. */
export function priceAt({produce}: Pile, percent: number): number {
  const step = produce.perPackage === 1 ? 100 : 5;
  return Math.round((produce.priceCents * percent) / 100 / step) * step;
}

/** Puts packages on the scale, on their way in or, if negative, out. */
export function weigh({dice}: Market, pile: Pile, change: number) {
  const {productId, produce} = pile;
  const packages = Math.abs(change);
  const weighed = produce.perPackage > 1;
  const lightMilli = weighed ? dice.between(0, packages) * 500 : 0;
  const milli = packages * produce.perPackage * 1000 - lightMilli;
  pile.qtyMilli += Math.sign(change) * milli;
  const grossQty = toQty(milli + packages * 1500);
  return {
    productId,
    qty: toQty(milli),
    weighing: weighed ? {packages, grossQty, tareQty: '1.5'} : null,
  };
}

export function restock(market: Market, {at}: Morning): void {
  const {dice} = market;
  for (const {contactId, piles} of market.suppliers) {
    const low = piles.filter(pile => packagesLeft(pile) < 30);
    while (low.length > 0) {
      market.add('purchase', {
        type: 'own',
        contactId,
        occurredAt: at(1 + dice.between(0, 50) / 60),
        lines: low.splice(0, 12).map(pile => ({
          ...weigh(market, pile, dice.between(4, 7) * 10),
          unitCostCents: priceAt(pile, dice.between(72, 84)),
        })),
      });
    }
  }
}

/** Each consignor sends a truckload when the last is sold out. Returns the new ones' ids. */
export function receiveTruckloads(market: Market, {at, day}: Morning) {
  return market.consignors
    .filter(({piles}) => piles.every(pile => pile.qtyMilli === 0))
    .map(({contactId, piles}) => {
      const id = market.dice.id();
      const goods = piles.map(({produce}) => market.say(produce.name));
      piles.forEach(pile => (pile.truckloadId = id));
      market.add('purchase', {
        type: 'consignment',
        contactId,
        truckload: {id, label: `${day.slice(5)} ${goods[0]}`},
        occurredAt: at(2),
        lines: piles.map(pile =>
          weigh(market, pile, market.dice.between(9, 14) * 10),
        ),
      });
      return id;
    });
}

/** Weighed goods have lost a little water since the last count. */
export function takeStock(market: Market, {at}: Morning): void {
  const piles = market.suppliers.flatMap(source => source.piles.slice(0, 20));
  market.add('stocktake', {
    occurredAt: at(10.5),
    note: market.say(words.weeklyCount),
    lines: piles.map(pile => {
      if (pile.produce.perPackage > 1) {
        pile.qtyMilli -= market.dice.between(0, packagesLeft(pile)) * 500;
      }
      return {productId: pile.productId, countedQty: toQty(pile.qtyMilli)};
    }),
  });
}

export function supplyStall(market: Market, toStallId: string): void {
  const lines = market.piles
    .filter(pile => !pile.truckloadId && packagesLeft(pile) >= 20)
    .slice(0, 3)
    .map(pile => weigh(market, pile, -5));
  if (lines.length > 0) {
    market.add('stockTransfer', {toStallId, lines});
  }
}
