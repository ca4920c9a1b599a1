import {field, invalid} from '@steelyard/ledger';
import * as z from 'zod';

/** The sort key of a list in order of creation. */
export const momentKey = z.tuple([field.moment, field.id]);

/** The sort key of the previous page's last row, or undefined on the first page. */
export function readCursor<Key>(
  key: z.ZodType<Key>,
  cursor: string | undefined,
): Key | undefined {
  try {
    return cursor
      ? key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
      : undefined;
  } catch {
    throw invalid('cursor', 'malformed');
  }
}

/** A page from a query that asked for `limit + 1` rows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
): {items: Row[]; next: string | null} {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
      : null,
  };
}
