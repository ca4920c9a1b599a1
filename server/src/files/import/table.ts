import {
  importLimits,
  type ContactKind,
  type ImportColumn,
  type ImportList,
} from '@steelyard/ledger';
import {readCsv} from './csv';
import {badFile, tooLarge} from './faults';
import {findHeader, type Header, type SheetRow} from './header';
import {decimalMarkOf, type DecimalMark} from './numbers';
import {bare, isFooter, kindNamed} from './vocabulary';
import {isZip, readXlsx} from './xlsx';

export interface TableRow {
  row: number;
  cells: Partial<Record<ImportColumn, string>>;
  /** A separator inside a value has split it, so no cell can be trusted. */
  overflows: boolean;
}

/** The list that a file holds, without its title, totals and empty rows. */
export interface Table {
  rows: TableRow[];
  ignoredColumns: string[];
  /** What a header such as "Supplier" says of every row. */
  kind: ContactKind | undefined;
  decimalMark: DecimalMark;
}

async function findList(bytes: Buffer, list: ImportList) {
  const sheets: {rows: SheetRow[]; name?: string; delimiter?: string}[] = isZip(
    bytes,
  )
    ? await readXlsx(bytes)
    : [await readCsv(bytes, list)];
  const lists = sheets.flatMap(sheet => {
    const header = findHeader(sheet.rows, list);
    return header ? [{...sheet, header}] : [];
  });
  if (lists.length > 1) {
    throw badFile('several_sheets', lists.map(({name}) => name).join(', '));
  }
  if (!lists[0]) {
    throw badFile('no_header');
  }
  return lists[0];
}

function refuseRepeats({columns, cells}: Header) {
  const repeated = columns.find(
    (column, index) =>
      column && column !== 'note' && columns.indexOf(column) < index,
  );
  if (repeated) {
    throw badFile(
      'repeated_column',
      cells.filter((_, index) => columns[index] === repeated).join(', '),
    );
  }
}

/** Several columns of notes make one note. */
function byColumn({columns}: Header, cells: string[]) {
  const found: TableRow['cells'] = {};
  cells.forEach((cell, index) => {
    const column = columns[index];
    if (column && cell) {
      found[column] = found[column] ? `${found[column]}; ${cell}` : cell;
    }
  });
  return found;
}

export async function readTable(
  bytes: Buffer,
  list: ImportList,
): Promise<Table> {
  const {header, delimiter, ...sheet} = await findList(bytes, list);
  refuseRepeats(header);
  const body = sheet.rows.filter(
    ({row, cells}) =>
      row > header.row &&
      cells.some(bare) &&
      header.cells.some((cell, index) => cell !== (cells[index] ?? '')) &&
      !isFooter(cells.find(Boolean) ?? ''),
  );
  if (body.length > importLimits.rows) {
    throw tooLarge();
  }
  // Some programs end every row but the header with a separator.
  const width = header.cells.length;
  const allTrail = body.every(
    ({cells}) => cells.length > width && !cells.slice(width).some(Boolean),
  );
  const rows = body.map(({row, cells}): TableRow => ({
    row,
    cells: byColumn(header, cells),
    overflows: cells.length > width && !(allTrail && body.length > 1),
  }));
  const figures = rows.flatMap(({cells}) => [
    cells.balance,
    cells.price,
    cells.qty,
    cells.unitCost,
    cells.value,
  ]);
  return {
    rows,
    ignoredColumns: header.cells.filter(
      (cell, index) => cell && !header.columns[index],
    ),
    kind: kindNamed(header.cells[header.columns.indexOf('name')]!),
    // Where a comma parts the cells, the program that saved them writes a decimal point.
    decimalMark: delimiter
      ? (decimalMarkOf(figures) ?? (delimiter === ',' ? '.' : undefined))
      : '.',
  };
}
