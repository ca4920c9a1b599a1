import {addDays, beginning, invalid} from '@steelyard/ledger';

export interface Range {
  from?: string;
  to?: string;
}

const afterOpenings = addDays(beginning.day, 1);

const latest = (a: string, b: string) => (a > b ? a : b);

/** A range's first and last day, for SQL. Only one with no start takes in the openings. */
export function boundsOf({from, to}: Range): [string, string] {
  if (from && to && to < from) {
    throw invalid('to', 'too_small');
  }
  return [
    from ? latest(from, afterOpenings) : beginning.day,
    to ? latest(to, beginning.day) : 'infinity',
  ];
}
