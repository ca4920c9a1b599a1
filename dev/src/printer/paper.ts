/** The ESC/POS commands that a sheet may hold, with the number of bytes that follow each. */
const parameterCounts: Record<string, number> = {
  'ESC @': 0, // initialize
  'ESC  ': 1, // space between characters
  'ESC $': 2, // absolute position
  'ESC \\': 2, // relative position
  'ESC -': 1, // underline
  'ESC 2': 0, // default line spacing
  'ESC E': 1, // emphasis
  'ESC M': 1, // font
  'ESC a': 1, // justification
  'ESC d': 1, // feed lines
  'ESC t': 1, // code page
  'ESC {': 1, // upside down
  'FS &': 0, // Chinese characters on
  'FS .': 0, // and off
  'FS -': 1, // their underline
  'FS S': 2, // their spacing
  'GS !': 1, // character size
  'GS B': 1, // white on black
  'GS L': 2, // left margin
  'GS W': 2, // print width
  'GS V': 2, // feed and cut
  'GS a': 1, // automatic status
};
const prefixes: Record<number, string> = {0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS'};
const lineFeed = 0x0a;
const cellDots = 12;

/**
 * What a printer would make of a recorded job: its lines, spaced as on paper.
 * It throws at a command that it doesn't know, and at text that overlaps or leaves the paper.
 */
export function readPaper(job: Uint8Array): {lines: string[]; cuts: number} {
  const gbk = new TextDecoder('gbk', {fatal: true});
  const lines: string[] = [];
  const printer = {widthDots: 0, scale: 1, chinese: false, cuts: 0};
  let line = {text: '', dots: 0, inkedDots: 0};

  function obey(command: string, [low = 0, high = 0]: Uint8Array) {
    const effects: Record<string, () => unknown> = {
      'ESC $': () => (line.dots = low + 256 * high),
      'ESC \\': () => (line.dots += low + 256 * high),
      'FS &': () => (printer.chinese = true),
      'FS .': () => (printer.chinese = false),
      'GS !': () => (printer.scale = Math.floor(low / 16) + 1),
      'GS W': () => (printer.widthDots = low + 256 * high),
      'GS V': () => (printer.cuts += 1),
    };
    effects[command]?.();
  }

  function ink(character: Uint8Array) {
    const end = line.dots + character.length * printer.scale * cellDots;
    if (line.dots < line.inkedDots || end > printer.widthDots) {
      throw new Error(`No room after "${line.text}"`);
    }
    const gap = ' '.repeat((line.dots - line.inkedDots) / cellDots);
    const text = line.text + gap + gbk.decode(character);
    line = {text, dots: end, inkedDots: end};
  }

  let at = 0;
  const take = (count: number) => job.subarray(at, (at += count));
  while (at < job.length) {
    const [first = 0, second = 0] = job.subarray(at, at + 2);
    if (first === lineFeed) {
      take(1);
      lines.push(line.text.trimEnd());
      line = {text: '', dots: 0, inkedDots: 0};
    } else if (first < 0x20) {
      const command = `${prefixes[first] ?? first} ${String.fromCharCode(second)}`;
      const count = parameterCounts[command];
      if (count === undefined) {
        throw new Error(`Unknown command ${command} at byte ${at}`);
      }
      obey(command, take(2 + count).subarray(2));
    } else {
      ink(take(printer.chinese && first > 0x80 ? 2 : 1));
    }
  }
  return {lines, cuts: printer.cuts};
}
