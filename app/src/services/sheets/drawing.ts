import type {Paper} from './sheet';

/** A head that a new page repeats, and rows that each stay on one page if they can. */
export interface Section<Line> {
  head: Line[];
  rows: Line[][];
}

/** A sheet with everything in its place. Lengths are printer dots, eight to the millimetre. */
export interface Drawing {
  paper: Paper;
  width: number;
  head: DrawnLine[];
  sections: Section<DrawnLine>[];
}

export interface DrawnLine {
  height: number;
  rule: boolean;
  runs: Run[];
}

/** Text in one style. */
export interface Run {
  x: number;
  text: string;
  scale: number;
  strong: boolean;
  inverted: boolean;
}

export const plain = {scale: 1, strong: false, inverted: false};

export const cellDots = 12;
export const lineDots = 30;
export const dotsPerMm = 8;

/** The whole sheet, as on a roll. */
export const linesOf = <Line>(sheet: {
  head: Line[];
  sections: Section<Line>[];
}): Line[] => [
  ...sheet.head,
  ...sheet.sections.flatMap(({head, rows}) => [...head, ...rows.flat()]),
];

export const heightOf = (lines: readonly DrawnLine[]): number =>
  lines.reduce((total, line) => total + line.height, 0);

/** The words alone, for a screen reader. */
export const textOf = (lines: readonly DrawnLine[]): string =>
  lines
    .filter(line => line.runs.length > 0)
    .map(line => line.runs.map(run => run.text.trim()).join(' '))
    .join('\n');
