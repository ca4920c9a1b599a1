import type {SheetRow} from '../sheet';
import {measure, wrap} from './text';

// Lines in ReceiptLine, the markup that receiptline reads.

export interface Cell {
  text: string;
  cells: number;
  align?: 'left' | 'center' | 'right';
  strong?: boolean;
  /** Twice as wide and as high. */
  large?: boolean;
  inverted?: boolean;
}

/** Between two columns. */
export const gapCells = 1;
export const rule = ['{width:*}', '-'];
export const blank = ['{width:*}', '||'];

const escape = (text: string) => text.replace(/[\\|{}\-=~_"`^]/g, '\\$&');

function decorate(text: string, cell: Cell): string {
  const padded = cell.inverted ? `\`~${escape(text)}~` : escape(text);
  const styled = `${cell.large ? '^^^' : ''}${cell.strong ? '"' : ''}${padded}`;
  // Text is drawn towards the bar that it touches.
  return {left: `${styled} `, center: ` ${styled} `, right: ` ${styled}`}[
    cell.align ?? 'left'
  ];
}

const roomIn = ({cells, large, inverted}: Cell) =>
  Math.floor(cells / (large ? 2 : 1)) - (inverted ? 2 : 0);

/** Cells side by side, over as many lines as the longest needs. */
export function columns(...row: Cell[]): string[] {
  const wrapped = row.map(cell => wrap(cell.text, roomIn(cell)));
  const length = Math.max(...wrapped.map(lines => lines.length));
  return [
    `{width:${row.map(cell => cell.cells).join(',')}}`,
    ...Array.from({length}, (_, line) => {
      const texts = row.map((cell, index) =>
        decorate(wrapped[index]?.[line] ?? '', cell),
      );
      return `|${texts.join('|')}|`;
    }),
  ];
}

/** An empty column that, with its gap, moves what follows this far in. */
export const indentBy = (cells: number): Cell[] =>
  cells > gapCells ? [{text: '', cells: cells - gapCells}] : [];

/** A label on the left and its value on the right. The longer of the two wraps. */
export function labelled(row: SheetRow, lineCells: number): string[] {
  const {label, value, strong} = row;
  const indent = row.indent ? 2 : 0;
  const room = lineCells - indent - gapCells;
  const mostForValue = Math.max(Math.ceil(room * 0.6), room - measure(label));
  const cells = Math.min(measure(value) || 1, mostForValue, room - 1);
  return columns(
    ...indentBy(indent),
    {text: label, cells: room - cells, strong},
    {text: value, cells, align: 'right', strong},
  );
}
