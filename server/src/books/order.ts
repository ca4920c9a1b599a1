import {field} from '@steelyard/ledger';
import * as z from 'zod';
import {readCursor} from '../http/paging';

const lineKey = z.tuple([
  field.day,
  z.iso.datetime().refine(at => at >= '0001'),
  z.int(),
  z.int(),
  z.int32(),
]);

/** Where a posting or stock move stands: its day, at, place, seq and n. */
export type LineKey = z.infer<typeof lineKey>;

export interface Keyed {
  day: string;
  at: string;
  place: number;
  seq: number;
  n: number;
}

export const keyOf = ({day, at, place, seq, n}: Keyed): LineKey => [
  day,
  at,
  place,
  seq,
  n,
];

export const startOf = (day: string): LineKey => [day, '-infinity', 0, 0, 0];
export const endOf = (day: string): LineKey => [day, 'infinity', 0, 0, 0];

/** The key that a page of lines, newest first, lies below. */
export const pageTop = (cursor: string | undefined, lastDay: string): LineKey =>
  readCursor(lineKey, cursor) ?? endOf(lastDay);

/** These speak of a posting or move called `l`. */
export const oldestFirst = 'l.day, l.at, l.place, l.seq, l.n';
export const newestFirst =
  'l.day DESC, l.at DESC, l.place DESC, l.seq DESC, l.n DESC';
