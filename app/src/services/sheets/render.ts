import {Buffer} from 'buffer';
import {commands, transform, type BaseCommand} from 'receiptline';
import {
  cellDots,
  lineDots,
  linesOf,
  plain,
  type Drawing,
  type DrawnLine,
} from './drawing';
import {layOut} from './layout';
import {lineCells, type Paper, type PaperWidth, type Sheet} from './sheet';

const render = (markup: string[], paper: Paper, command: BaseCommand) =>
  transform(markup.join('\n'), {
    cpl: lineCells[paper],
    // GBK, which every Chinese printer has. What it lacks is printed as "?".
    encoding: 'cp936',
    spacing: true,
    command,
  });

const feedPastTearBar = '\x1bd\x04';

const escPos: BaseCommand = {
  ...commands.generic,
  // The stock rule comes from a Japanese code page, which many printers lack.
  hr: cells => '-'.repeat(cells),
  // Portable printers have no cutter, and nothing reads the status that the stock ending asks for.
  close: () => feedPastTearBar + commands.generic.cut(),
};

export const toBytes = (sheet: Sheet, paper: PaperWidth): Uint8Array =>
  Buffer.from(
    render(linesOf(layOut(sheet, lineCells[paper])), paper, escPos),
    'binary',
  );

/**
 * Notes where receiptline puts each run of text. Its own SVG has an element
 * for each letter, which is too many native views for a long statement.
 */
function draw(markup: string[], paper: Paper): DrawnLine[] {
  const newLine = (): DrawnLine => ({height: lineDots, rule: false, runs: []});
  const lines: DrawnLine[] = [];
  let line = newLine();
  let style = plain;
  let x = 0;
  const noting =
    <Given extends unknown[]>(note: (...given: Given) => unknown) =>
    (...given: Given) => {
      note(...given);
      return '';
    };

  render(markup, paper, {
    ...commands.base,
    absolute: noting(cells => (x = cells * cellDots)),
    relative: noting(cells => (x += cells * cellDots)),
    normal: noting(() => (style = plain)),
    em: noting(() => (style = {...style, strong: true})),
    iv: noting(() => (style = {...style, inverted: true})),
    wh: noting(() => (style = {...style, scale: 2})),
    hr: noting(() => (line.rule = true)),
    text: noting((text: string) => {
      if (text.trim()) {
        line.runs.push({x, text, ...style});
        line.height = Math.max(line.height, style.scale * lineDots);
      }
    }),
    lf: noting(() => {
      lines.push(line);
      line = newLine();
    }),
  });
  // receiptline takes an empty document for one blank line.
  return markup.length > 0 ? lines : [];
}

export function toDrawing(sheet: Sheet, paper: Paper): Drawing {
  const laidOut = layOut(sheet, lineCells[paper]);
  return {
    paper,
    width: lineCells[paper] * cellDots,
    head: draw(laidOut.head, paper),
    sections: laidOut.sections.map(({head, rows}) => ({
      head: draw(head, paper),
      rows: rows.map(row => draw(row, paper)),
    })),
  };
}
