import {sum} from '@steelyard/ledger';
import type {Section} from '../drawing';
import type {SheetColumn, SheetTable, SheetTableRow} from '../sheet';
import {columns, gapCells, indentBy, labelled, rule, type Cell} from './markup';
import {measure} from './text';

/** Any narrower, and a name would run down the page in scraps. */
const leastTextCells = 16;
const noteIndent = 2;

interface Column extends SheetColumn {
  index: number;
  cells: number;
}

const isText = (column: Column) => column.type === 'text';

const spanOf = (some: readonly Column[]) =>
  sum(some.map(({cells}) => cells + gapCells)) - gapCells;

const cellOf = (row: SheetTableRow, column: Column): Cell => ({
  text: row.cells[column.index] ?? '',
  cells: column.cells,
  align: column.type === 'figure' ? 'right' : 'left',
  strong: row.strong,
});

/** Shares spare cells evenly among the columns that grow. */
function widen(
  all: readonly Column[],
  grows: (column: Column) => boolean,
  spareCells: number,
): Column[] {
  const growing = all.filter(grows);
  return all.map(column => {
    const place = growing.indexOf(column);
    const more =
      place < 0 ? 0 : Math.floor((spareCells + place) / growing.length);
    return {...column, cells: column.cells + more};
  });
}

const notesOf = (row: SheetTableRow, indent: number, lineCells: number) =>
  (row.notes ?? []).flatMap(text =>
    columns(...indentBy(indent), {text, cells: lineCells - indent}),
  );

/** A line for each row. */
function sideBySide(narrowest: Column[], lineCells: number) {
  const isFigure = (column: Column) => column.type === 'figure';
  const airCells = Math.min(
    narrowest.filter(isFigure).length,
    lineCells - spanOf(narrowest),
  );
  const aired = widen(narrowest, isFigure, airCells);
  const textAt = Math.max(0, aired.findIndex(isText));
  const sized = widen(
    aired,
    column => isText(column) || !aired.some(isText),
    lineCells - spanOf(aired),
  );
  const textStart = spanOf(sized.slice(0, textAt)) + gapCells;
  const indent = Math.min(textStart + noteIndent, lineCells / 2);
  return (row: SheetTableRow) => [
    ...columns(...sized.map(column => cellOf(row, column))),
    ...notesOf(row, indent, lineCells),
  ];
}

/** A row's words on one line, and its figures below them. */
function stacked(
  words: Column[],
  figuresOf: (row: SheetTableRow) => string[],
  lineCells: number,
) {
  return (row: SheetTableRow) => [
    ...columns({
      text: words.map(column => cellOf(row, column).text).join(' '),
      cells: lineCells,
      strong: row.strong,
    }),
    ...notesOf(row, noteIndent, lineCells),
    ...figuresOf(row),
  ];
}

/** The most compact of three forms in which no figure is broken. */
export function tableSection(
  table: SheetTable,
  lineCells: number,
): Section<string> {
  const head: SheetTableRow = {cells: table.columns.map(({label}) => label)};
  const natural = table.columns.map((column, index) => ({
    ...column,
    index,
    cells: [head, ...table.rows].reduce(
      (most, row) => Math.max(most, measure(row.cells[index] ?? '')),
      2,
    ),
  }));
  const headed = (linesOf: (row: SheetTableRow) => string[]) => ({
    head: [...linesOf(head), ...rule],
    rows: table.rows.map(linesOf),
  });

  const narrowest = natural.map(column =>
    isText(column)
      ? {...column, cells: Math.min(column.cells, leastTextCells)}
      : column,
  );
  if (spanOf(narrowest) <= lineCells) {
    return headed(sideBySide(narrowest, lineCells));
  }

  const words = natural.filter(column => column.type !== 'figure');
  const figures = natural.filter(column => column.type === 'figure');
  if (figures.length > 0 && spanOf(figures) <= lineCells) {
    const sized = widen(figures, () => true, lineCells - spanOf(figures));
    const inColumns = (row: SheetTableRow) =>
      columns(...sized.map(column => cellOf(row, column)));
    return headed(stacked(words, inColumns, lineCells));
  }

  const eachLabelled = (row: SheetTableRow) =>
    figures.flatMap(({label, index}) => {
      const value = row.cells[index];
      return value
        ? labelled({label, value, strong: row.strong, indent: true}, lineCells)
        : [];
    });
  return {
    head: [],
    rows: table.rows.map(stacked(words, eachLabelled, lineCells)),
  };
}
