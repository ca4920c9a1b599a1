import {existsSync} from 'node:fs';
import path from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap(folder =>
    ['chromium-headless-shell', 'chromium', 'chromium-browser'].map(name =>
      path.join(folder, name),
    ),
  )
  .find(file => existsSync(file));

/** `CHROMIUM` names the browser; else the one on PATH is taken, and failing that Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  // With no graphics card, imitating one costs more than drawing without it.
  args: ['--disable-gpu'],
};

/** What `scripts/setup.mjs` keeps up to date, and what ships. */
export const webDir = path.resolve(__dirname, '../../dist/web');

/** A touch screen, or from 1,000 px a computer's window. */
export const windowOf = (width: number) => ({
  viewport: {width, height: width >= 600 && width < 1000 ? 1100 : 800},
  hasTouch: width < 1000,
});
