import {formatCents} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import type {TableRow} from '../../../components';
import type {useNav} from '../../../navigation';
import type {SheetBlock, SheetRow} from '../../../services/sheets';
import type {DayRange, useDates} from '../../../utils';
import type {ChartFigures} from './charts/figures';

export interface Section {
  title: string;
  chart: ChartFigures;
  /** A name, then figures. */
  columns: string[];
  rows: TableRow[];
}

/** What a report says. The screen and the sheet are both drawn from it. */
export interface Report {
  headline: {label: string; cents: number};
  facts: (SheetRow & {onPress?: () => void})[];
  sections: Section[];
  /** What the figures leave out. */
  caveat?: string;
}

export interface Context<Range = Required<DayRange>> {
  t: TFunction;
  dates: ReturnType<typeof useDates>;
  range: Range;
  navigate: ReturnType<typeof useNav>['navigate'];
}

export const fact = (label: string, cents: number, onPress?: () => void) => ({
  label,
  value: formatCents(cents),
  onPress,
});

export type Figure = [label: string, cents: number];

/** A row's notes: "Receipts 60.00 · Payments 20.00", without the figures that are zero. */
export function inOneLine(figures: Figure[]): string[] {
  const line = figures
    .filter(([, cents]) => cents !== 0)
    .map(([label, cents]) => `${label} ${formatCents(cents)}`)
    // So that a line never breaks between a label and its amount.
    .map(figure => figure.replaceAll(' ', '\u00a0'))
    .join(' · ');
  return line ? [line] : [];
}

export const blocksOf = ({headline, facts, sections}: Report): SheetBlock[] => [
  {kind: 'rows', rows: facts},
  {kind: 'total', ...fact(headline.label, headline.cents)},
  ...sections.map(({title, columns, rows}): SheetBlock => ({
    kind: 'table',
    title,
    columns: columns.map((label, index) => ({
      label,
      type: index === 0 ? 'text' : 'figure',
    })),
    rows,
  })),
];
