import type {WriteOffRequest} from '../api';
import {begin} from '../books/dating';
import {addItem, namedTickets, pay} from '../books/debts';
import type {Body, Context, Entry} from '../books/entry';
import type {Item} from '../books/state';
import type {WorkingSet} from '../books/workingSet';
import {duesOf, writeOffEffects} from '../effects';
import {formatCents} from '../numbers/decimal';
import {forbidden, invalid} from '../refusal';
import {can} from '../roles';
import {moreThanOwed} from './cashEntry';

interface Left {
  contactId: string | null;
  /** What is owed to the stall; negative where the stall owes. */
  owedCents: number;
  /** Set for a buyer's debt: the tickets named, if any. */
  tickets?: Item[];
}

function whatIsLeft(books: WorkingSet, request: WriteOffRequest): Left {
  const contact = request.contactId ? books.contact(request.contactId) : null;
  if (request.truckloadId) {
    const truckload = books.consignedTruckload(
      request.truckloadId,
      request.contactId,
    );
    return {
      contactId: truckload.consignorId,
      owedCents: -duesOf(truckload).leftCents,
    };
  }
  if (!contact || request.ticketIds.length > 0) {
    const {customerId, ...owed} = namedTickets(books, request);
    return {contactId: customerId, ...owed};
  }
  if (contact.kind === 'consignor') {
    throw invalid('truckloadId', 'required');
  }
  return contact.kind === 'supplier'
    ? {contactId: contact.id, owedCents: -contact.balanceCents}
    : {
        contactId: contact.id,
        owedCents: Math.max(0, contact.balanceCents),
        tickets: [],
      };
}

export function postWriteOff(
  context: Context,
  request: WriteOffRequest,
): Entry[] {
  const {books, author} = context;
  const {amountCents, reason, truckloadId} = request;
  const entry = begin(context, 'writeOff', request);
  const {contactId, owedCents, tickets} = whatIsLeft(books, request);
  if (amountCents > Math.abs(owedCents)) {
    throw moreThanOwed(Math.abs(owedCents));
  }
  const {roundOffCents} = books.stall;
  const roundOff =
    amountCents === Math.abs(owedCents) && amountCents <= roundOffCents;
  if (!roundOff && !can(author.roles, 'books.oversee')) {
    throw forbidden(
      `A cashier may only clear all that is left, up to ${formatCents(roundOffCents)}.`,
    );
  }

  const lossCents = Math.sign(owedCents) * amountCents;
  const body: Body<'writeOff'> = {
    amountCents,
    lossCents,
    roundOff,
    reason,
    contactId,
    truckloadId,
  };
  Object.assign(entry, {body, contactId, truckloadId});
  entry.post(writeOffEffects(body, books).postings);
  entry.notices.push({kind: 'write_off', cents: lossCents});
  if (tickets) {
    addItem(entry, -amountCents, {recordKind: 'writeOff'});
    pay(entry, [books.item(entry.id)], tickets, false);
  }
  return [entry];
}
