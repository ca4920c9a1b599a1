import type {RecordKind} from '../api';
import {addDays, dayMs, dayOf} from '../days';
import {limits} from '../limits';
import {forbidden, Refusal} from '../refusal';
import {writePermission} from '../rights';
import {can, type Permission} from '../roles';
import {Entry, type Context, type Dated} from './entry';

export function requirePermission(
  {author}: Context,
  permission: Permission,
): void {
  if (!can(author.roles, permission)) {
    throw forbidden();
  }
}

/** Refuses a record for its date, unless an Owner writes it or has approved it. */
export function requireOwner({author}: Context, why: string): void {
  if (!author.approval && !can(author.roles, 'books.oversee')) {
    throw new Refusal('day_closed', `This needs an Owner: ${why}.`);
  }
}

export const isClosed = (
  {closedThrough}: {closedThrough: string | null},
  day: string,
): boolean => closedThrough !== null && day <= closedThrough;

export function requireOpenDay(context: Context, day: string): void {
  if (isClosed(context.books.stall, day)) {
    requireOwner(context, `${day} is closed`);
  }
}

export function requireRecent(context: Context, moment: string): void {
  if (
    Date.parse(context.now) - Date.parse(moment) >
    limits.backdatedDays * dayMs
  ) {
    requireOwner(
      context,
      `it is dated more than ${limits.backdatedDays} days back`,
    );
  }
}

interface Timed {
  occurredAt: string | null;
  nextDay: boolean;
}

/** The moment that a request names, but no later than the server first heard of it. */
export function momentOf(
  {occurredAt}: Pick<Timed, 'occurredAt'>,
  {author, now}: Pick<Context, 'author' | 'now'>,
): string {
  const heardAt = author.approval?.askedAt ?? now;
  return occurredAt && occurredAt < heardAt ? occurredAt : heardAt;
}

export function dateOf(request: Timed, context: Context): Dated {
  const {stall, settlements} = context.books;
  const occurredAt = momentOf(request, context);
  const day = dayOf(occurredAt, stall);
  const movesOn =
    request.nextDay &&
    settlements.some(
      close =>
        close.closesDay && close.day >= day && close.closedAt <= occurredAt,
    );
  return {occurredAt, day: movesOn ? addDays(day, 1) : day};
}

/** Begins a record, if its author may write one of this kind and date. */
export function begin(
  context: Context,
  kind: RecordKind,
  request: Timed & {id: string},
): Entry {
  requirePermission(context, writePermission[kind]);
  const dated = dateOf(request, context);
  requireOpenDay(context, dated.day);
  requireRecent(context, dated.occurredAt);
  return new Entry(context, kind, request.id, dated);
}
