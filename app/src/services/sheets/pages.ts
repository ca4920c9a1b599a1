import {
  cellDots,
  heightOf,
  lineDots,
  linesOf,
  plain,
  type Drawing,
  type DrawnLine,
} from './drawing';

function pageNumber(text: string, widthDots: number): DrawnLine {
  const x = widthDots - text.length * cellDots;
  return {height: lineDots, rule: false, runs: [{...plain, x, text}]};
}

/**
 * Pages of at most this length. Each can be read alone: it has the sheet's head, the
 * head of the table that it goes on with, and its number.
 */
export function pagesOf(drawing: Drawing, mostDots: number): DrawnLine[][] {
  const whole = linesOf(drawing);
  if (heightOf(whole) <= mostDots) {
    return [whole];
  }
  const fit = (...parts: DrawnLine[][]) =>
    parts.reduce((dots, part) => dots + heightOf(part), lineDots) <= mostDots;

  let page = [...drawing.head];
  const pages = [page];
  for (const {head, rows} of drawing.sections) {
    rows
      .flatMap(row =>
        fit(drawing.head, head, row) ? [row] : row.map(line => [line]),
      )
      .forEach((row, index) => {
        const lines = index === 0 ? [...head, ...row] : row;
        if (fit(page, lines)) {
          page.push(...lines);
        } else {
          page = [...drawing.head, ...head, ...row];
          pages.push(page);
        }
      });
  }
  return pages.map((lines, index) => [
    ...lines,
    pageNumber(`${index + 1} / ${pages.length}`, drawing.width),
  ]);
}
