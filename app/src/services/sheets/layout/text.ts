/** Printers lack these signs, or set them two cells wide. */
const substitutes: Record<string, string> = {
  '¥': '￥',
  '−': '-',
  '–': '-',
  '’': "'",
  '×': 'x',
};

/** Text on one line, with nothing in it that a printer would take as a command. */
export const printable = (text: string): string =>
  text
    .replace(/[\p{Cf}\p{Cs}\ufffe\uffff]/gu, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .replace(/[^ -~]/g, sign => substitutes[sign] ?? sign)
    // receiptline normalizes too, which would turn U+1FEF into markup after we escaped.
    .normalize()
    .trim();

export function cellsOf(text: string): number {
  let cells = 0;
  for (const character of text) {
    cells += character <= '~' ? 1 : 2;
  }
  return cells;
}

/** The cells that a text takes once it is printable. */
export const measure = (text: string): number => cellsOf(printable(text));

/** A Latin word, a number or a Chinese character, with the punctuation that clings to it. */
const wordPattern = / ?[（《“]?(?:[!-~]+|[^ -~])[，。、；：！？）》”]?/gu;

/** receiptline itself would break lines in the middle of a word or an amount. */
export function wrap(text: string, cells: number): string[] {
  const pieces = (printable(text).match(wordPattern) ?? []).flatMap(word =>
    cellsOf(word.trim()) > cells ? [...word] : [word],
  );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line && cellsOf(line + piece) > cells) {
      lines.push(line.trimEnd());
      line = '';
    }
    line = (line + piece).trimStart();
  }
  return [...lines, line];
}
