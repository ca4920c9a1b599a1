import type {ImportColumn, ImportList} from '@steelyard/ledger';
import {columnHinted, columnNamed} from './vocabulary';

/** A row that isn't empty, with the number that the spreadsheet shows beside it. */
export interface SheetRow {
  row: number;
  cells: string[];
}

export interface Header extends SheetRow {
  /** What each cell means. */
  columns: (ImportColumn | undefined)[];
  known: number;
}

/** How many filled rows may stand above the header. */
const mostTitleRows = 20;
export const mostColumns = 256;

// "(元)" is only a remark, but "(万元)" changes what the figures mean.
const withoutRemark = (header: string) =>
  /[万萬]|千元|分\s*[)）]|cents|thousand|000/i.test(header)
    ? header
    : header.replace(/[(（[].*/s, '');

function asHeader(row: SheetRow, list: ImportList): Header {
  const words = row.cells.map(withoutRemark);
  const named = words.map(columnNamed[list]);
  const columns = words
    .map(columnHinted[list])
    .map(
      (hinted, index) =>
        named[index] ?? (named.includes(hinted) ? undefined : hinted),
    );
  return {...row, columns, known: columns.filter(Boolean).length};
}

const needed: Record<ImportList, ImportColumn[]> = {
  contacts: ['name'],
  products: ['name', 'unit'],
};

/** A title such as "Customers" reads as a header too, so the row that names the most columns wins. */
export const fullestRow = (
  rows: SheetRow[],
  list: ImportList,
): Header | undefined =>
  rows
    .slice(0, mostTitleRows + 1)
    .map(row => asHeader(row, list))
    .sort((a, b) => b.known - a.known)[0];

export function findHeader(
  rows: SheetRow[],
  list: ImportList,
): Header | undefined {
  const fullest = fullestRow(rows, list);
  return needed[list].every(column => fullest?.columns.includes(column))
    ? fullest
    : undefined;
}
