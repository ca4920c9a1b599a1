import {fileInOrder} from './arithmetic';
import {count, write} from './books';
import {bringIn, credit, writeCredit} from './goods';

export const ticketsOf = (books, {ticketIds = []}) =>
  ticketIds.map(id => books.entries.get(id).item);

function creditCustomer(entry, request) {
  const tickets = ticketsOf(entry.books, request);
  const tab = tickets[0]?.tab ?? entry.books.tabs.at(request.contactId);
  const {amountCents, toAccountId} = request;
  tab.payTickets(tickets, credit(entry, tab, amountCents, toAccountId));
}

export function cashEntry(entry, request) {
  const {category, amountCents, contactId, truckloadId} = request;
  const {books} = entry;
  if (category === 'ticket' || category === 'total_debt') {
    return creditCustomer(entry, request);
  }
  if (request.fromAccountId) {
    write(entry, 'cash', request.fromAccountId, -amountCents);
  }
  if (request.toAccountId) {
    write(entry, 'cash', request.toAccountId, amountCents);
  }
  const paidOut = request.fromAccountId ? amountCents : -amountCents;
  if (category === 'truckload') {
    write(entry, 'truckload', [truckloadId, 'expensesCents'], amountCents);
    if (!books.truckloads.get(truckloadId).consignorId) {
      write(entry, 'figure', 'expensesCents', amountCents);
    }
  } else if (truckloadId) {
    write(entry, 'truckload', [truckloadId, 'paidCents'], paidOut);
  } else if (books.kinds.get(contactId) === 'supplier') {
    write(entry, 'balance', contactId, -paidOut);
  } else if (contactId) {
    write(entry, 'balance', contactId, amountCents);
    books.tabs.at(contactId).add('debt', entry, amountCents, {refund: true});
  } else if (category !== 'transfer') {
    const figure = paidOut > 0 ? 'expensesCents' : 'otherIncomeCents';
    write(entry, 'figure', figure, amountCents);
  }
}

/** What the stall owes on a truckload or to a supplier; undefined for a customer. */
export function owedByStall(books, {contactId, truckloadId}) {
  return books.kinds.get(contactId) === 'supplier'
    ? books.sumOf(contactId)
    : books.truckloads.get(truckloadId)?.leftCents;
}

export function writeOff(entry, request) {
  const {amountCents, contactId, truckloadId} = request;
  const owed = owedByStall(entry.books, request);
  if (owed === undefined) {
    creditCustomer(entry, request);
    return {lossCents: amountCents};
  }
  const gain = Math.sign(owed) * amountCents;
  write(entry, 'figure', 'writeOffCents', -gain);
  if (truckloadId) {
    write(entry, 'truckload', [truckloadId, 'writtenOffCents'], gain);
  } else {
    write(entry, 'balance', contactId, -gain);
  }
  return {lossCents: -gain};
}

export function opening(entry, request, {truckloadId}) {
  const {amountCents, contactId, accountId, productId} = request;
  const {books} = entry;
  const kind = books.kinds.get(contactId);
  if (productId) {
    bringIn(entry, request, amountCents);
  } else if (accountId) {
    write(entry, 'cash', accountId, amountCents);
  } else if (kind === 'consignor') {
    books.receiveTruckload(truckloadId, contactId);
    write(entry, 'truckload', [truckloadId, 'openingCents'], amountCents);
  } else {
    write(entry, 'balance', contactId, amountCents);
  }
  if (kind === 'customer') {
    const side = amountCents > 0 ? 'debt' : 'credit';
    const tab = books.tabs.at(contactId);
    tab.add(side, entry, Math.abs(amountCents), {opening: true});
  }
}

export function commissionChange(entry, {truckloadId, commissionBps}) {
  const previousBps = entry.books.truckloads.get(truckloadId).commissionBps;
  const change = commissionBps - previousBps;
  write(entry, 'truckload', [truckloadId, 'commissionBps'], change);
  return {previousBps};
}

export function settlement(entry, {closesDay = true, lines}) {
  const {closings, accounts} = entry.books;
  if (closesDay) {
    fileInOrder(closings, entry, (a, b) => a.day > b.day);
  }
  return {
    lines: lines.map(({accountId, countedCents}) => {
      const expectedCents = count(entry, accounts.at(accountId), countedCents);
      return {expectedCents, differenceCents: countedCents - expectedCents};
    }),
  };
}

export function undo(entry, target) {
  const {item} = target;
  target.voided = true;
  if (item?.side === 'credit' && !item.opening) {
    writeCredit(entry, item, -item.standing);
  } else {
    for (const [kind, subject, ...amounts] of target.lines) {
      write(entry, kind, subject, ...amounts.map(amount => -amount));
    }
  }
  for (const link of item?.tab.strike(item) ?? []) {
    if (link.debt === item && goesBack(link, entry)) {
      item.tab.shrink(link.credit, link.cents);
      // Nothing is undone before it was done.
      const {at, place} = link.credit.at > entry.at ? link.credit : entry;
      const {day} = link.credit.day > entry.day ? link.credit : entry;
      writeCredit({...entry, at, place, day}, link.credit, -link.cents);
    }
  }
}

/** Whether what paid a voided debt is handed back or, if it was forgiven, undone. */
function goesBack({credit: paidWith, against}, theVoid) {
  if (!paidWith.accountId) {
    return !paidWith.opening;
  }
  return against && (!paidWith.tab.customerId || paidWith.at <= theVoid.at);
}
