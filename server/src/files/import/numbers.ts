import {readTyped, type TypedNumber} from '@steelyard/ledger';

/** Undefined where nothing in the file tells, or its figures disagree. */
export type DecimalMark = '.' | ',' | undefined;

/** Without currency or spaces, and with an accountant's "(80)" or "80-" as "-80". */
const figureOf = (cell: string) =>
  cell
    .normalize('NFKC')
    .replace(/[\s¥元'’]|rmb|cny|yuan/gi, '')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');

/** A dash is how an accounting format shows zero. */
export const isBlank = (cell: string): boolean =>
  /^[-–—]*$/.test(figureOf(cell));

/**
 * One figure such as "12,50" or "1,234.5" tells how the whole file writes its decimals.
 * `delimiter` is a .csv's.
 */
export function decimalMarkOf(
  cells: (string | undefined)[],
  delimiter: string | undefined,
): DecimalMark {
  const figures = cells.map(cell => figureOf(cell ?? ''));
  const shows = (mark: RegExp) => figures.some(figure => mark.test(figure));
  // A workbook's own numbers always come with a point.
  const point = !delimiter || shows(/\.\d\d?$|^-?0\.|,\d{3}\./);
  if (shows(/,\d\d?$|^-?0,|\.\d{3},/)) {
    return point ? undefined : ',';
  }
  // Where a comma parts the cells, the program that saved them writes a decimal point.
  return point || delimiter === ',' ? '.' : undefined;
}

export function readFigure(
  cell: string,
  decimals: number,
  mark: DecimalMark,
): TypedNumber {
  const figure = figureOf(cell).replace(/[.,]/g, sign =>
    sign === (mark ?? '.') ? '.' : ',',
  );
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(figure) && mark) {
    return readTyped(figure.replace(',', ''), decimals);
  }
  if (/^-?[1-9]\d{0,2}\.\d{3}$/.test(figure) && !mark) {
    return {reason: 'ambiguous_number'};
  }
  return readTyped(figure, decimals);
}

/** Null where a spreadsheet has saved it as 1.38E+10, and its last digits are gone. */
export function readPhone(cell: string): string | null {
  const phone = cell
    .normalize('NFKC')
    .replace(/^="(.*)"$|^'|^(\d{7,})\.0+$/, '$1$2');
  const [, first, rest = '', exponent] =
    /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(phone) ?? [];
  if (!exponent) {
    return phone;
  }
  return rest.length === Number(exponent) ? first + rest : null;
}
