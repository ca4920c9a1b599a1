import type {SalesDay, Truckload, TruckloadDues} from '../api';
import type {Move, Position, Posting} from '../books/lines';
import {
  balanceSign,
  commissionToPost,
  duesOf,
  tallyTruckload,
  truckloadSide,
  type Effects,
} from '../effects';
import {lotKey} from '../ids';
import {toMilli, toQty} from '../numbers/decimal';
import {mulDiv} from '../numbers/money';
import {correctedBy} from './counts';
import type {Layer} from './Layer';
import {emptyLot, emptySalesDay} from './rows';

const hasDues = <Row extends Truckload>(
  truckload: Row | undefined,
): truckload is Row & TruckloadDues => truckload?.salesCents !== undefined;

export function addToSales(
  layer: Layer,
  day: string,
  figure: keyof Omit<SalesDay, 'day' | 'totalCents'>,
  amount: number,
): void {
  const sales = {...(layer.get('salesDays', day) ?? emptySalesDay(day))};
  sales[figure] += amount;
  sales.totalCents = sales.ownCents + sales.consignedCents;
  layer.put('salesDays', day, sales);
}

function move(layer: Layer, line: Move, when: Position) {
  const lot = layer.get('lots', lotKey(line)) ?? emptyLot(line, layer.stall);
  const corrected = correctedBy(lot, when, line.qtyMilli);
  if (corrected) {
    layer.put('lots', lotKey(line), corrected);
  } else {
    const heldMilli = toMilli(lot.qty);
    const moved = {...lot, qty: toQty(heldMilli + line.qtyMilli)};
    if (moved.valueCents !== undefined) {
      // Only the server knows the true cost; until then the lot's average stands in.
      moved.valueCents +=
        line.valueCents ||
        (heldMilli && mulDiv(moved.valueCents, line.qtyMilli, heldMilli));
    }
    layer.put('lots', lotKey(line), moved);
  }
  if (line.netCents) {
    const goods = line.truckloadId ? 'consignedCents' : 'ownCents';
    addToSales(layer, when.day, goods, line.netCents);
  }
}

/** A balance that the role may not see stays absent. */
function post(layer: Layer, posting: Posting, when: Position) {
  const {book, subjectId, truckloadId, cents} = posting;
  const truckload = layer.get('truckloads', truckloadId);
  if (hasDues(truckload)) {
    const tally = tallyTruckload(truckload, posting);
    layer.put('truckloads', tally.id, {...tally, ...duesOf(tally)});
  }

  const account = layer.get('accounts', subjectId);
  if (account?.balanceCents !== undefined) {
    const balanceCents = account.balanceCents + cents;
    layer.put(
      'accounts',
      account.id,
      correctedBy(account, when, cents) ?? {...account, balanceCents},
    );
  }

  const contact = layer.get('contacts', subjectId);
  if (contact?.balanceCents !== undefined) {
    const balanceCents = contact.balanceCents + balanceSign(book) * cents;
    const turned = Math.sign(balanceCents) !== Math.sign(contact.balanceCents);
    const since = turned ? when.day : contact.owingSince;
    const lastTradedAt = contact.lastTradedAt ?? '';
    layer.put('contacts', contact.id, {
      ...contact,
      balanceCents,
      owingSince: balanceCents === 0 ? null : since,
      lastTradedAt: lastTradedAt > when.at ? lastTradedAt : when.at,
    });
  }
}

export function settleCommission(
  layer: Layer,
  truckloadId: string | null | undefined,
  when: Position,
): void {
  const truckload = layer.get('truckloads', truckloadId);
  const cents = hasDues(truckload) && commissionToPost(truckload);
  if (truckload && cents) {
    const side = truckloadSide(truckload.id, layer);
    post(layer, {...side, part: 'commission', cents}, when);
  }
}

/** Moves quantities, balances, dues and the day's sales. */
export function applyEffects(
  layer: Layer,
  {moves, postings}: Effects,
  when: Position,
): void {
  moves.forEach(line => move(layer, line, when));
  postings.forEach(line => post(layer, line, when));
  postings.forEach(line => settleCommission(layer, line.truckloadId, when));
}
