import {
  cashCategories,
  type CashCategory,
  type CashEntryRequest,
  type ContactKind,
} from '../api';
import {firstCountAfter} from '../books/counts';
import {begin} from '../books/dating';
import {addItem, namedTickets, pay} from '../books/debts';
import type {Body, Context, Entry} from '../books/entry';
import type {WorkingSet} from '../books/workingSet';
import {cashEntryEffects} from '../effects';
import {formatCents} from '../numbers/decimal';
import {Refusal} from '../refusal';

const contactKindOf: Partial<Record<CashCategory, ContactKind>> = {
  ticket: 'customer',
  total_debt: 'customer',
  purchase: 'supplier',
  consignor: 'consignor',
};

/** Checks all that the entry names, and gives its contact. */
function checkNames(
  books: WorkingSet,
  {category, contactId, truckloadId, ...request}: CashEntryRequest,
): string | null {
  for (const path of ['fromAccountId', 'toAccountId'] as const) {
    if (request[path]) {
      books.account(request[path], path);
    }
  }
  const kind =
    contactId &&
    books.contact(contactId, 'contactId', contactKindOf[category]).kind;
  if (truckloadId && (category === 'consignor' || kind === 'consignor')) {
    return books.consignedTruckload(truckloadId, contactId).consignorId;
  }
  if (truckloadId) {
    books.truckload(truckloadId);
  }
  return contactId;
}

/** A count since the transfer has already found the money gone, so it may be let in. */
function checkFunds(
  entry: Entry,
  accountId: string,
  amountCents: number,
): void {
  const {kind, balanceCents} = entry.books.account(accountId);
  if (
    kind !== 'owner' &&
    amountCents > balanceCents &&
    !firstCountAfter(entry.books, {accountId}, entry.position)
  ) {
    throw new Refusal(
      'insufficient_funds',
      `The account holds ${formatCents(balanceCents)}, less than ${formatCents(amountCents)}.`,
      {balanceCents},
    );
  }
}

export const moreThanOwed = (owedCents: number): Refusal =>
  new Refusal('more_than_owed', `Only ${formatCents(owedCents)} is owed.`, {
    owedCents,
  });

export function enterCash(entry: Entry, request: CashEntryRequest): Entry {
  const {books} = entry;
  const {category, amountCents, fromAccountId, toAccountId, truckloadId, note} =
    request;
  const namedId = checkNames(books, request);
  const {tickets, customerId, owedCents} = namedTickets(books, request);
  const contactId = namedId ?? customerId;
  if (category === 'ticket' && !contactId && amountCents > owedCents) {
    throw moreThanOwed(owedCents);
  }
  if (category === 'transfer') {
    checkFunds(entry, fromAccountId!, amountCents);
  }

  const {kind} = cashCategories[category];
  const body: Body<'cashEntry'> = {
    kind,
    category,
    amountCents,
    fromAccountId,
    toAccountId,
    contactId,
    truckloadId,
    note,
  };
  Object.assign(entry, {body, contactId, truckloadId});
  const {postings} = cashEntryEffects(body, books);
  entry.post(postings);

  if (category === 'ticket' || category === 'total_debt') {
    addItem(entry, -amountCents, {
      recordKind: 'cashEntry',
      accountId: toAccountId,
    });
    pay(entry, [books.item(entry.id)], tickets, true);
  } else if (postings.some(({book}) => book === 'customer')) {
    addItem(entry, amountCents, {recordKind: 'cashEntry', rank: 0});
  }
  return entry;
}

export const postCashEntry = (
  context: Context,
  request: CashEntryRequest,
): Entry[] => [enterCash(begin(context, 'cashEntry', request), request)];
