import type {Section} from '../drawing';
import type {Sheet, SheetBlock} from '../sheet';
import {blank, columns, gapCells, labelled, rule, type Cell} from './markup';
import {tableSection} from './table';
import {measure} from './text';

function headLines(sheet: Sheet, cells: number): string[] {
  const centred = (text: string | undefined, style?: Partial<Cell>) =>
    text ? columns({text, cells, align: 'center', ...style}) : [];
  return [
    ...centred(sheet.issuer, {strong: true}),
    ...centred(sheet.title, {large: true}),
    ...centred(sheet.subtitle),
    ...(sheet.marks ?? []).flatMap(mark =>
      centred(mark, {inverted: true, strong: true}),
    ),
  ];
}

function totalLines(label: string, value: string, lineCells: number) {
  const cells = 2 * measure(value);
  if (cells === 0 || cells > lineCells) {
    return labelled({label, value, strong: true}, lineCells);
  }
  const amount: Cell = {text: value, cells, align: 'right', large: true};
  const room = lineCells - cells - gapCells;
  return room >= Math.max(1, 2 * measure(label))
    ? columns({text: label, cells: room, large: true}, amount)
    : [
        ...columns({text: label, cells: lineCells, strong: true}),
        ...columns({...amount, cells: lineCells}),
      ];
}

function signLines(labels: readonly string[], lineCells: number) {
  const cells = Math.min(Math.max(1, ...labels.map(measure)), lineCells / 2);
  const room = lineCells - cells - gapCells;
  return labels.flatMap(text => [
    ...blank,
    ...blank,
    ...columns({text, cells}, {text: '_'.repeat(room), cells: room}),
  ]);
}

const together = (lines: string[]): Section<string> => ({
  head: [],
  rows: lines.length > 0 ? [lines] : [],
});

function sectionOf(block: SheetBlock, cells: number): Section<string> {
  switch (block.kind) {
    case 'total':
      return together(totalLines(block.label, block.value, cells));
    case 'text':
      return together(block.text ? columns({text: block.text, cells}) : []);
    case 'sign':
      return together(signLines(block.labels, cells));
  }
  const title = block.title
    ? columns({text: block.title, cells, strong: true})
    : [];
  const {head, rows} =
    block.kind === 'table'
      ? tableSection(block, cells)
      : {head: [], rows: block.rows.map(row => labelled(row, cells))};
  return {head: [...title, ...head], rows};
}

/** The sheet in ReceiptLine, for lines of so many cells. Each head and row is a document by itself. */
export const layOut = (sheet: Sheet, cells: number) => ({
  head: headLines(sheet, cells),
  sections: sheet.blocks
    .map(block => sectionOf(block, cells))
    .filter(({rows}) => rows.length > 0)
    .map(({head, rows}) => ({head: [...rule, ...head], rows})),
});
