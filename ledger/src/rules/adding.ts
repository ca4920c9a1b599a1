import type {RequestOf} from '../api';
import {requirePermission} from '../books/dating';
import {Entry, type Context} from '../books/entry';
import type {ContactState} from '../books/state';
import {dayOf} from '../days';
import {forbidden} from '../refusal';
import {canAddContact} from '../roles';

/** Contacts, products and accounts move nothing, so no closed day holds them up. */
const undated = (context: Context, kind: Entry['kind'], id: string) => [
  new Entry(context, kind, id, {
    occurredAt: context.now,
    day: dayOf(context.now, context.books.stall),
  }),
];

export const newContact = (request: RequestOf<'contact'>): ContactState => ({
  ...request,
  balanceCents: 0,
  balanceSince: null,
  lastTradedAt: null,
});

export function addContact(
  context: Context,
  request: RequestOf<'contact'>,
): Entry[] {
  if (!canAddContact(context.author.roles, request.kind, context.books.stall)) {
    throw forbidden();
  }
  context.books.contacts.put(newContact(request));
  return undated(context, 'contact', request.id);
}

export function addProduct(
  context: Context,
  request: RequestOf<'product'>,
): Entry[] {
  requirePermission(context, 'products.write');
  context.books.products.put(request);
  return undated(context, 'product', request.id);
}

export function addFundAccount(
  context: Context,
  request: RequestOf<'fundAccount'>,
): Entry[] {
  requirePermission(context, 'accounts.manage');
  const entries = undated(context, 'fundAccount', request.id);
  context.books.accounts.put({
    ...request,
    balanceCents: 0,
    createdSeq: context.books.stall.seq,
  });
  return entries;
}
