import type {RecordKind} from '../api';
import {dayOf} from '../days';
import {isClosed} from './dating';
import type {Entry} from './entry';

interface Figures {
  totalCents?: number;
  amountCents?: number;
  differenceCents?: number;
  number?: number;
  reason?: string;
}

/** The one amount by which a record is known, if it has one. */
export function amountOf(record: object): number | null {
  const {totalCents, amountCents, differenceCents}: Figures = record;
  return totalCents ?? amountCents ?? differenceCents ?? null;
}

// These are meant to speak of the past, or have a notice of their own.
const neverBackdated: Entry['kind'][] = [
  'opening',
  'settlement',
  'void',
  'contact',
  'product',
  'fundAccount',
];

/** Notes a record that is for an earlier or closed day, or is dated before a count. */
export function noticeBackdating([entry, ...companions]: Entry[]): void {
  if (!entry || neverBackdated.includes(entry.kind)) {
    return;
  }
  const {stall} = entry.books;
  const corrects = ({postings, moves}: Entry) =>
    [...postings, ...moves].some(line => line.causeId);
  if (
    isClosed(stall, entry.day) ||
    entry.day < dayOf(entry.context.now, stall) ||
    [entry, ...companions].some(corrects)
  ) {
    entry.notices.push({kind: 'backdated', cents: amountOf(entry.body) ?? 0});
  }
}

/** The record's rows for the Owner's activity list. */
export function activityOf({notices, context, books, ...entry}: Entry) {
  const voided = entry.voidsId ? books.target?.record : undefined;
  const figures: object = {...voided, ...entry.body};
  const {number, reason}: Figures = figures;
  return notices.map(({kind, cents}) => ({
    kind,
    seq: entry.seq,
    day: dayOf(context.now, books.stall),
    at: context.now,
    userId: context.author.userId,
    recordId: voided?.id ?? entry.id,
    detail: {
      recordKind: voided?.recordKind ?? (entry.kind as RecordKind),
      day: voided?.day ?? entry.day,
      cents,
      number,
      reason,
    },
  }));
}
