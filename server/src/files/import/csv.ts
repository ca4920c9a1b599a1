import {importLimits, type ImportList} from '@steelyard/ledger';
import Papa from 'papaparse';
import {badFile, tooLarge} from './faults';
import {findHeader, mostColumns, type SheetRow} from './header';

const delimiters = [',', ';', '\t', '|', '，'];
const sampleChars = 20_000;
/** Room for an empty line after each row, and for titles and totals. */
const mostLines = 3 * importLimits.rows;

async function decode(bytes: Buffer): Promise<string> {
  const {chardet} = await import('jschardet');
  // With more to choose from, a file of a few Chinese names is often taken for Big5 or Latin.
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'utf-8-sig', 'utf-16', 'gb18030'],
    noMatchEncoding: 'utf-8',
    maxBytes: importLimits.bytes,
  });
  try {
    return new TextDecoder(String(encoding).replace(/-sig$/i, ''), {
      fatal: true,
    }).decode(bytes);
  } catch {
    throw badFile(encoding ? 'unknown_encoding' : 'unreadable');
  }
}

const numbered = (lines: string[][]): SheetRow[] =>
  lines
    .map((cells, index) => ({
      row: index + 1,
      cells: cells.slice(0, mostColumns).map(cell => cell.trim()),
    }))
    .filter(({cells}) => cells.some(Boolean));

const parse = (text: string, delimiter: string) =>
  Papa.parse<string[]>(text, {
    delimiter,
    preview: mostLines,
    newline: '\n',
    fastMode: false,
  });

/** The one that shows the fullest header. Papa's own guess is misled by a title. */
function delimiterOf(text: string, list: ImportList): string {
  const known = delimiters.map(each => {
    const {data} = parse(text.slice(0, sampleChars), each);
    return findHeader(numbered(data), list)?.known ?? 0;
  });
  if (Math.max(...known) === 0) {
    throw badFile('no_header');
  }
  return delimiters[known.indexOf(Math.max(...known))]!;
}

export async function readCsv(bytes: Buffer, list: ImportList) {
  const text = (await decode(bytes)).replace(/\r\n?/g, '\n');
  const delimiter = delimiterOf(text, list);
  const {data, errors, meta} = parse(text, delimiter);
  if (errors[0]) {
    throw badFile('open_quote', String((errors[0].row ?? 0) + 1));
  }
  if (meta.truncated && /[\p{L}\p{N}]/u.test(text.slice(meta.cursor))) {
    throw tooLarge();
  }
  return {rows: numbered(data), delimiter};
}
