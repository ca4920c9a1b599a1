import {addDays, daysBetween, sum} from '@steelyard/ledger';
import type {DayRange, useDates} from '../../../../utils';

/** What a chart shows: for each series, an amount per label. */
export interface ChartFigures {
  /** Upright bars are for dates. Names go in a donut, or in `rows`: bars that lie down. */
  shape: 'bars' | 'stacked' | 'rows' | 'donut';
  labels: string[];
  series: {name: string; cents: number[]}[];
}

export const rowPx = 34;

const mostDayBars = 92;

/** A bar for each day of the range, idle ones too; past a quarter, one for each month. */
export function overTime<Day extends {day: string}>(
  {from, to}: Required<DayRange>,
  dates: Pick<ReturnType<typeof useDates>, 'date' | 'month'>,
  days: readonly Day[],
  series: readonly [name: string, centsOf: (day: Day) => number][],
): Omit<ChartFigures, 'shape'> {
  const length = daysBetween(from, to) + 1;
  const labelOf = length > mostDayBars ? dates.month : dates.date;
  const bars = new Map(
    Array.from({length}, (_, index) => [
      labelOf(addDays(from, index)),
      [] as Day[],
    ]),
  );
  days.forEach(each => bars.get(labelOf(each.day))?.push(each));
  return {
    labels: [...bars.keys()],
    series: series.map(([name, centsOf]) => ({
      name,
      cents: [...bars.values()].map(held => sum(held.map(centsOf))),
    })),
  };
}

export interface Named {
  name: string;
  cents: number;
}

export const byName = (
  name: string,
  items: readonly Named[],
): Omit<ChartFigures, 'shape'> => ({
  labels: items.map(item => item.name),
  series: [{name, cents: items.map(item => item.cents)}],
});

/** The largest few either way, and the rest as one. */
export function largest(
  items: readonly Named[],
  count: number,
  restName: string,
): Named[] {
  const sorted = [...items].sort(
    (a, b) => Math.abs(b.cents) - Math.abs(a.cents),
  );
  const rest = {
    name: restName,
    cents: sum(sorted.slice(count).map(item => item.cents)),
  };
  return sorted.length > count + 1 ? [...sorted.slice(0, count), rest] : sorted;
}
