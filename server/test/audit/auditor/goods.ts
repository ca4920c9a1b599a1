import {lessDiscount, priced, thousandths, total} from './arithmetic';
import {count, lotName, revalue, write} from './books';
import {Tab} from './debts';

// Each rule enters a request, and returns figures that the reply must show.

export function bringIn(entry, line, cents, unitPrice = null) {
  const lot = entry.books.lots.at(lotName(line));
  const units = thousandths(line.qty);
  const underCosted = lot.underCosted({cents, units});
  lot.arrivals.push({entry, cents, units, ...unitPrice});
  write(entry, 'goods', lot, units, cents);
  revalue(entry, lot, underCosted);
}

function takeOut(entry, line) {
  const lot = entry.books.lots.at(lotName(line));
  const cents = lot.costOf(thousandths(line.qty));
  write(entry, 'goods', lot, -thousandths(line.qty), -cents);
  return cents;
}

export function purchase(entry, {type, contactId, truckload, lines}) {
  const own = type === 'own';
  if (truckload) {
    entry.books.receiveTruckload(truckload.id, own ? null : contactId);
  }
  const costs = lines.map(line => {
    const cents = own ? priced(line.qty, line.unitCostCents) : 0;
    const price = {cents: own ? line.unitCostCents : 0, units: 1000};
    const truckloadId = own ? null : truckload.id;
    bringIn(entry, {...line, truckloadId}, cents, price);
    return cents;
  });
  write(entry, 'balance', contactId, total(costs));
  return {totalCents: total(costs)};
}

export function ticket(entry, request, reply) {
  const {books, day} = entry;
  const {customerId, lines, discountCents = 0, payments = []} = request;
  const grosses = lines.map(line => priced(line.qty, line.unitPriceCents));
  const nets = lessDiscount(grosses, discountCents);
  lines.forEach((line, i) => {
    write(entry, 'figure', 'costCents', takeOut(entry, line));
    if (line.truckloadId) {
      write(entry, 'truckload', [line.truckloadId, 'salesCents'], nets[i]);
    } else {
      write(entry, 'figure', 'salesCents', nets[i]);
    }
  });
  write(entry, 'figure', 'dailySalesCents', total(nets));
  write(entry, 'balance', customerId, total(nets));

  const tab = customerId ? books.tabs.at(customerId) : new Tab(null);
  const debt = tab.add('debt', entry, total(nets), {ticket: true});
  payments.forEach(({accountId, cents}, i) => {
    const receipt = {...entry, id: reply.payments[i].receiptId, lines: []};
    books.entries.set(receipt.id, receipt);
    entry.receipts.push(receipt);
    tab.payTickets([debt], credit(receipt, tab, cents, accountId));
  });

  books.lastNumbers.add(day, 1);
  return {
    number: books.lastNumbers.at(day),
    totalCents: total(nets),
    lines: nets.map((netCents, i) => ({lineCents: grosses[i], netCents})),
  };
}

/** Writes the lines of money received into an account or, with no account, forgiven. */
export function writeCredit(entry, {tab, accountId}, cents) {
  write(entry, 'balance', tab.customerId, -cents);
  if (accountId) {
    write(entry, 'cash', accountId, cents);
  } else {
    write(entry, 'figure', 'writeOffCents', cents);
  }
}

export function credit(entry, tab, cents, accountId = null) {
  const item = tab.add('credit', entry, cents, {accountId});
  writeCredit(entry, item, cents);
  return item;
}

export function stocktake(entry, {lines}) {
  return {
    lines: lines.map(line => {
      const lot = entry.books.lots.at(lotName(line));
      const expected = count(entry, lot, thousandths(line.countedQty));
      return {expectedQty: String(expected / 1000)};
    }),
  };
}

/** The receiving stall enters the costs that were checked in the sending one. */
export function stockTransfer(entry, {toStallId, lines}, reply) {
  if (reply.stallId !== toStallId) {
    return {lines: lines.map(line => ({costCents: takeOut(entry, line)}))};
  }
  lines.forEach(({qty, costCents}, i) =>
    bringIn(entry, {...reply.lines[i], qty}, costCents),
  );
  return {};
}
