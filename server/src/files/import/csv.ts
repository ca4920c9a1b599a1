import {
  importLimits,
  type CsvEncoding,
  type ImportList,
} from '@steelyard/ledger';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {badFile, tooLarge} from './faults';
import {fullestRow, mostColumns, type Header, type SheetRow} from './header';

const delimiters = [',', ';', '\t', '|', '，'];
const sampleChars = 20_000;
/** Room for an empty line after each row, and for titles and totals. */
const mostLines = 3 * importLimits.rows;

async function detectEncoding(bytes: Buffer): Promise<string> {
  const {chardet} = await import('jschardet');
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'utf-16-le', 'utf-16-be', 'gb18030', 'big5'],
    noMatchEncoding: 'utf-8',
    maxBytes: importLimits.bytes,
  });
  if (!encoding) {
    throw badFile('unreadable');
  }
  return encoding;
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

/** With the delimiter that shows the fullest one. Papa's own guess is misled by a title. */
const fullestHeader = (text: string, list: ImportList) =>
  delimiters
    .flatMap(delimiter => {
      const {data} = parse(text.slice(0, sampleChars), delimiter);
      const header = fullestRow(numbered(data), list);
      return header ? {...header, delimiter} : [];
    })
    .sort((a, b) => b.known - a.known)[0];

const hasChineseWord = ({cells, columns}: Header) =>
  cells.some((cell, index) => columns[index] && /^\p{sc=Han}/u.test(cell));

export async function readCsv(
  bytes: Buffer,
  list: ImportList,
  chosen: CsvEncoding | undefined,
) {
  const encoding = chosen ?? (await detectEncoding(bytes));
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  const header = fullestHeader(text, list);
  // The same bytes make names in GBK, Big5 and Latin-1 alike. Only a known header tells which.
  const isCertain =
    chosen || /^utf/i.test(encoding) || (header && hasChineseWord(header));
  if (!isCertain || text.includes('\ufffd')) {
    throw badFile('unknown_encoding');
  }
  if (!header) {
    throw badFile('no_header');
  }
  const {data, errors, meta} = parse(text, header.delimiter);
  if (errors[0]) {
    throw badFile('open_quote', String((errors[0].row ?? 0) + 1));
  }
  if (meta.truncated && /[\p{L}\p{N}]/u.test(text.slice(meta.cursor))) {
    throw tooLarge();
  }
  return {rows: numbered(data), delimiter: header.delimiter};
}
