import type {Sheet, SheetBlock} from '../sheet';
import {blank, columns, gapCells, labelled, rule, type Cell} from './markup';
import {tableLines} from './table';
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

function blockLines(block: SheetBlock, cells: number): string[] {
  switch (block.kind) {
    case 'total':
      return totalLines(block.label, block.value, cells);
    case 'text':
      return block.text ? columns({text: block.text, cells}) : [];
    case 'sign':
      return signLines(block.labels, cells);
  }
  if (block.rows.length === 0) {
    return [];
  }
  return [
    ...(block.title ? columns({text: block.title, cells, strong: true}) : []),
    ...(block.kind === 'table'
      ? tableLines(block, cells)
      : block.rows.flatMap(row => labelled(row, cells))),
  ];
}

/** The sheet as a ReceiptLine document, for lines of so many cells. */
export function layOut(sheet: Sheet, cells: number): string {
  const blocks = sheet.blocks
    .map(block => blockLines(block, cells))
    .flatMap(lines => (lines.length > 0 ? [...rule, ...lines] : []));
  return [...headLines(sheet, cells), ...blocks].join('\n');
}
