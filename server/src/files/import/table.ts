import {
  importLimits,
  type ContactKind,
  type CsvEncoding,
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

interface Asked {
  list: ImportList;
  encoding?: CsvEncoding;
}

async function findList(bytes: Buffer, {list, encoding}: Asked) {
  const sheets: {rows: SheetRow[]; name?: string; delimiter?: string}[] = isZip(
    bytes,
  )
    ? await readXlsx(bytes)
    : [await readCsv(bytes, list, encoding)];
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
      // Copied from a web page, a name would not be found by typing it.
      const text = cell.replaceAll('\u00a0', ' ');
      found[column] = found[column] ? `${found[column]}; ${text}` : text;
    }
  });
  return found;
}

export async function readTable(bytes: Buffer, asked: Asked): Promise<Table> {
  const {header, delimiter, ...sheet} = await findList(bytes, asked);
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
  // With no header, a first row whose kind is "Customer" passes for one.
  const names = rows.flatMap(({cells}) => cells.name ?? []);
  if (names.length > 0 && names.every(kindNamed)) {
    throw badFile('no_header');
  }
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
    decimalMark: decimalMarkOf(figures, delimiter),
  };
}
