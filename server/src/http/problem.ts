import {STATUS_CODES} from 'node:http';
import {Refusal, statusOf, type Problem} from '@steelyard/ledger';

export function problemOf({code, message, extra}: Refusal): Problem {
  const status = statusOf[code];
  return {
    title: STATUS_CODES[status]!,
    status,
    code,
    detail: message,
    ...extra,
  };
}

/** The row that a path names, or `not_found`. */
export function found<Row>(row: Row | null | undefined): Row {
  if (!row) {
    throw new Refusal('not_found', 'There is nothing with that id.');
  }
  return row;
}

/** For a fault of the request as a whole, which no one field has. */
export const unreadable = (message: string): Refusal =>
  new Refusal('invalid', message, {
    fields: [{path: '', reason: 'malformed', message}],
  });
