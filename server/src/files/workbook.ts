import {once} from 'node:events';
import {PassThrough} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {toDecimal} from '@steelyard/ledger';
import type {CellValue, Workbook} from 'exceljs';
import type {Response} from 'express';
import {sendFile} from './download';

type Value = string | number | null | undefined;

/** Each takes a value as the API has it. The text format keeps `=1+1` text, also once edited. */
const cellTypes = {
  text: {width: 22, numFmt: '@', write: String},
  prose: {width: 50, numFmt: '@', write: String},
  word: {width: 12, numFmt: '@', write: String},
  day: {
    width: 12,
    numFmt: 'yyyy-mm-dd',
    write: (day: Value) => new Date(String(day)),
  },
  number: {width: 12, numFmt: 'General', write: Number},
  cents: {
    width: 15,
    numFmt: '#,##0.00',
    write: (cents: Value) => Number(toDecimal(Number(cents), 2)),
  },
};

export type Column<Row> = [
  header: string,
  type: keyof typeof cellTypes,
  value: (row: Row) => Value,
];

export interface Sheet {
  name: string;
  /** Lines above the header. */
  title?: string[];
  columns: Column<never>[];
  rows: AsyncIterable<CellValue[]>;
}

export function sheetOf<Row>(
  name: string,
  chunks: AsyncIterable<Row[]> | Iterable<Row[] | Promise<Row[]>>,
  columns: Column<Row>[],
): Sheet {
  async function* values() {
    for await (const rows of chunks) {
      for (const row of rows) {
        yield columns.map(([, type, valueOf]) => {
          const value = valueOf(row) ?? '';
          return value === '' ? null : cellTypes[type].write(value);
        });
      }
    }
  }
  return {name, columns, rows: values()};
}

function startSheet(workbook: Workbook, {name, title = [], columns}: Sheet) {
  const sheet = workbook.addWorksheet(name, {
    views: [{state: 'frozen', ySplit: title.length + 1}],
    pageSetup: {orientation: 'landscape', fitToPage: true, fitToHeight: 0},
  });
  sheet.columns = columns.map(([header, type]) => ({
    width: Math.max(cellTypes[type].width, Buffer.byteLength(header) + 3),
    style: {
      numFmt: cellTypes[type].numFmt,
      alignment: {
        horizontal: type === 'cents' || type === 'number' ? 'right' : 'left',
        indent: 1,
        vertical: 'top',
        wrapText: type === 'prose',
      },
    },
  }));
  const headers = columns.map(([header]) => header);
  for (const heading of [...title.map(line => [line]), headers]) {
    sheet.addRow(heading).font = {name: 'Calibri', size: 11, bold: true};
  }
  return sheet;
}

/** exceljs waits neither for its compressor nor for the client, so rows would pile up unless paced. */
const rowsPerTurn = 10;

async function writeWorkbook(stream: PassThrough, sheets: Sheet[]) {
  // Loaded on first use: it takes some 25 MB.
  const {default: excel} = await import('exceljs');
  const workbook = new excel.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
  });
  workbook.creator = 'Steelyard';
  for (const content of sheets) {
    const sheet = startSheet(workbook, content);
    for await (const cells of content.rows) {
      const row = sheet.addRow(cells);
      // exceljs knows a style again by its identity, and otherwise works it out for every cell.
      row.eachCell({includeEmpty: true}, (cell, column) => {
        cell.style = sheet.getColumn(column).style;
      });
      row.commit();
      if (stream.destroyed) {
        return;
      }
      if (row.number % rowsPerTurn === 0) {
        await (stream.writableNeedDrain
          ? once(stream, 'drain')
          : setImmediate());
      }
    }
    sheet.commit();
  }
  await workbook.commit();
}

export function sendWorkbook(
  res: Response,
  name: string,
  sheets: Sheet[],
): Promise<void> {
  const stream = new PassThrough();
  writeWorkbook(stream, sheets).catch((error: Error) => stream.destroy(error));
  return sendFile(res, `${name}.xlsx`, stream);
}
