import {importLimits, limits, Refusal} from '@steelyard/ledger';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import readExcelFile from 'read-excel-file/node';
import {badFile, tooLarge} from './faults';
import {mostColumns, type SheetRow} from './header';

export const isZip = (bytes: Buffer): boolean =>
  bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

const mostCells = 100 * importLimits.rows;
/** Longer than any field may be. Every cell can refer to one huge text at no cost in bytes. */
const mostCellChars = 3 * limits.noteChars;
const mostSheets = 50;
const excelRows = 1_048_576;

/**
 * The reader fills a grid up to the farthest cell, so a tiny file with one value
 * in its last corner would take gigabytes.
 */
function gridCells(xml: string): number {
  let rows = 0;
  let filledRows = 0;
  let columns = 0;
  for (const [tag] of xml.matchAll(/<(?:\w+:)?(?:c|row)\s[^<]*/g)) {
    const [, letters = '', row] =
      /\sr\s*=\s*["']([A-Z]*)([^"']*)/.exec(tag) ?? [];
    rows = Math.max(rows, Number(row ?? 0));
    if (letters && !/^[^>]*\/>\s*$/.test(tag)) {
      filledRows = rows;
      columns = Math.max(
        columns,
        [...letters].reduce(
          (n, letter) => n * 26 + letter.charCodeAt(0) - 64,
          0,
        ),
      );
    }
  }
  return rows <= excelRows ? rows + filledRows * columns : Infinity;
}

/** The workbook's XML alone, once it is known to keep within the limits. */
function checkedCopy(bytes: Buffer): Buffer {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter: ({name, size, originalSize}) => {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > importLimits.bytes) {
        throw tooLarge();
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    cells += gridCells(xml);
    if (
      cells > mostCells ||
      xml.split(/<(?:\w+:)?sheet\s/).length > mostSheets + 1
    ) {
      throw tooLarge();
    }
    // The reader gives a cell that holds #REF! as empty, which would pass for "owes nothing".
    parts[name] = strToU8(xml.replaceAll(' t="e"', ' t="str"'));
  }
  return Buffer.from(zipSync(parts, {level: 0}));
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) {
    return cell.toISOString().slice(0, 10);
  }
  // A spreadsheet shows 15 digits, and stores 0.1 + 0.2 with noise beyond them.
  return String(
    typeof cell === 'number' ? Number(cell.toPrecision(15)) : (cell ?? ''),
  ).slice(0, mostCellChars);
}

export async function readXlsx(
  bytes: Buffer,
): Promise<{name: string; rows: SheetRow[]}[]> {
  try {
    const sheets = await readExcelFile(checkedCopy(bytes));
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      rows: data.flatMap((cells, index) =>
        cells.some(cell => cell !== null)
          ? [{row: index + 1, cells: cells.slice(0, mostColumns).map(textOf)}]
          : [],
      ),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : badFile('unreadable');
  }
}
