import {Buffer} from 'buffer';
import fc from 'fast-check';
import {readPaper} from '../../../dev/src/printer/paper';
import {heightOf, linesOf, textOf} from '../../src/services/sheets/drawing';
import {safeFileName} from '../../src/services/sheets/file';
import {pagesOf} from '../../src/services/sheets/pages';
import {toBytes, toDrawing} from '../../src/services/sheets/render';

const sheetOf = (...blocks) => ({issuer: '', title: '', blocks});
const row = (label, value) => sheetOf({kind: 'rows', rows: [{label, value}]});
/** The lines under the rule that opens the first block. */
const printed = (sheet, paper) =>
  readPaper(toBytes(sheet, paper)).lines.slice(1);
const unspaced = text => text.replace(/\s/g, '');

const table = (types, ...rows) => ({
  kind: 'table',
  columns: types.map((type, index) => ({type, label: 'ABCDEF'[index]})),
  rows: rows.map(cells => ({cells})),
});

describe.each([
  [58, 32],
  [80, 48],
])('on %i mm paper', (paper, cells) => {
  test(`白菜 is B0 D7 B2 CB and takes four of the line's ${cells} cells`, () => {
    const sheet = row('白菜', '60.00');
    expect(Buffer.from(toBytes(sheet, paper)).toString('hex')).toContain(
      'b0d7b2cb',
    );
    expect(printed(sheet, paper)).toEqual([
      `白菜${' '.repeat(cells - 4 - 5)}60.00`,
    ]);
  });

  test.each([
    ['老王\x1b@\x1dVB\x00\x10\x14', '老王 @ VB'],
    ['a\n=\r{x:\\x1bp}', 'a = {x:\\x1bp}'],
    ['{command:\\x1b@}', '{command:\\x1b@}'],
    ['a|b ^^c "d" _e_ `f` ~g\\', 'a|b ^^c "d" _e_ `f` ~g\\'],
    ['\u1fefa\\n', '`a\\n'],
    ['===', '==='],
    ['-', '-'],
    ['¥80 −5', '￥80 -5'],
    ['🥬 白菜', '? 白菜'],
  ])('a name such as %j is printed as text', (name, text) => {
    const sheet = sheetOf({kind: 'text', text: name});
    expect(printed(sheet, paper)).toEqual([text]);
    expect(readPaper(toBytes(sheet, paper)).cuts).toBe(1);
  });

  test('whatever users type stays on the paper, and the picture says the same', () => {
    const unit = fc.constantFrom(
      ...'白菜（），ab1. \\|{}-=~_"`^:;xn\x00\n\x1b\x1c\x1d',
    );
    const text = fc.string({unit, maxLength: 80, size: 'max'});
    const texts = fc.array(text, {minLength: 4, maxLength: 4});
    fc.assert(
      fc.property(texts, ([a, b, c, d]) => {
        const sheet = {
          issuer: a,
          title: b,
          marks: [c],
          blocks: [
            {
              kind: 'rows',
              title: d,
              rows: [{label: a, value: b, indent: true}],
            },
            table(['date', 'text', 'figure'], ['01-07', c, '1,234.50']),
            table(['text', 'figure', 'figure'], [a, b, c]),
            {kind: 'total', label: c, value: d},
            {kind: 'sign', labels: [d]},
          ],
        };
        const {lines, cuts} = readPaper(toBytes(sheet, paper));
        const drawn = linesOf(toDrawing(sheet, paper)).map(line =>
          line.rule ? '-'.repeat(cells) : textOf([line]),
        );
        expect(cuts).toBe(1);
        expect(lines.map(unspaced)).toEqual(drawn.map(unspaced));
        expect(
          unspaced(printed(sheetOf({kind: 'text', text: a}), paper).join('')),
        ).toBe(a.replace(/[\p{Cc} ]/gu, ''));
      }),
      {seed: 58, numRuns: 60},
    );
  });
});

test('English breaks between words, and Chinese never before a comma', () => {
  const lines = text => printed(sheetOf({kind: 'text', text}), 58);
  expect(lines('The customer brought all the cabbage back')).toEqual([
    'The customer brought all the',
    'cabbage back',
  ]);
  expect(lines(`${'菜'.repeat(16)}，退回`)).toEqual([
    '菜'.repeat(15),
    '菜，退回',
  ]);
});

test('a table too wide for the roll stacks, and breaks no amount', () => {
  const sheet = sheetOf(
    table(
      ['date', 'text', 'figure', 'figure'],
      ['01-07', '山东寿光精品大白菜', '12,345.00', '112,345.00'],
    ),
  );
  expect(printed(sheet, 80).slice(2)).toEqual([
    '01-07 山东寿光精品大白菜   12,345.00  112,345.00',
  ]);
  expect(printed(sheet, 58).slice(3)).toEqual([
    '01-07 山东寿光精品大白菜',
    '      12,345.00       112,345.00',
  ]);
});

test('the largest amounts each get a line of their own', () => {
  const cells = ['Garlic', '1,000', '1,000,000.00', '1,000,000,000.00'];
  const sheet = sheetOf(table(['text', 'figure', 'figure', 'figure'], cells));
  expect(printed(sheet, 58)).toEqual([
    'Garlic',
    '  B                        1,000',
    '  C                 1,000,000.00',
    '  D             1,000,000,000.00',
  ]);
});

describe('a statement on pages of 20 lines', () => {
  const sale = (n, goods) => ({
    cells: [`Ticket ${n}`, '1.00'],
    notes: Array.from({length: goods}, (_, line) => `Goods ${n}.${line}`),
  });
  const pagesWith = (...rows) => {
    const sheet = {
      issuer: 'North',
      title: 'Statement',
      subtitle: '老王',
      blocks: [
        {...table(['text', 'figure']), rows},
        {kind: 'total', label: 'Owed', value: '9.00'},
      ],
    };
    const pages = pagesOf(toDrawing(sheet, 'page'), 600);
    expect(Math.max(...pages.map(heightOf))).toBeLessThanOrEqual(600);
    return pages.map(page => textOf(page).split('\n'));
  };
  const head = ['North', 'Statement', '老王'];
  const said = ({cells, notes}) => [cells.join(' '), ...notes];

  test('repeats its heads, numbers the pages, and keeps a ticket with its goods', () => {
    const [a, b, c, d] = [sale(1, 4), sale(2, 4), sale(3, 4), sale(4, 5)];
    expect(pagesWith(a, b, c, d)).toEqual([
      [...head, 'A B', ...said(a), ...said(b), '1 / 3'],
      [...head, 'A B', ...said(c), ...said(d), '2 / 3'],
      [...head, 'Owed 9.00', '3 / 3'],
    ]);
  });

  test('loses no line of a ticket that is longer than a page', () => {
    const long = sale(1, 40);
    const lines = pagesWith(long).flat();
    expect(lines.filter(line => /Ticket|Goods/.test(line))).toEqual(said(long));
    expect(lines.filter(line => line === 'A B')).toHaveLength(4);
  });

  test('has no number while it fits one page', () => {
    expect(pagesWith(sale(1, 0))).toEqual([
      [...head, 'A B', 'Ticket 1 1.00', 'Owed 9.00'],
    ]);
  });
});

test("a customer's name can't move a shared file or make its name too long", () => {
  expect(safeFileName('../老王/A:B 100%.xlsx')).toBe('老王 A B 100.xlsx');
  const long = safeFileName(`${'𠮷'.repeat(80)} 2.png`);
  expect(Buffer.byteLength(long)).toBeLessThan(255);
  expect(long).toMatch(/ 2\.png$/);
});
