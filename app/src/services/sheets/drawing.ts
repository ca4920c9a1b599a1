import type {Paper} from './sheet';

/** A sheet with everything in its place. Lengths are printer dots, eight to the millimetre. */
export interface Drawing {
  paper: Paper;
  width: number;
  lines: DrawnLine[];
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

export const cellDots = 12;
export const lineDots = 30;
export const dotsPerMm = 8;

export const heightOf = (lines: readonly DrawnLine[]): number =>
  lines.reduce((total, line) => total + line.height, 0);

/** The words alone, for a screen reader. */
export const textOf = (lines: readonly DrawnLine[]): string =>
  lines
    .filter(line => line.runs.length > 0)
    .map(line => line.runs.map(run => run.text.trim()).join(' '))
    .join('\n');

/** Parts of about equal length, none of more than so many lines. */
export function split(lines: DrawnLine[], mostLines: number): DrawnLine[][] {
  const length = Math.ceil(lines.length / mostLines);
  const each = Math.ceil(lines.length / length);
  return Array.from({length}, (_, part) =>
    lines.slice(part * each, (part + 1) * each),
  );
}
