import {copyFile, mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {launchOptions} from '../support/browser';
import {pictureOf, type ViewName} from './views';

const folder = path.resolve(__dirname, '../../screenshots');

const phoneScreens = [
  'TicketEditor-keypad',
  'Selling-sales',
  'ContactStatement',
  'DailySales',
];

const strip = `
  body { margin: 0 }
  main { display: flex; gap: 20px; width: max-content }
  img { border: 1px solid #8886; border-radius: 16px }`;

async function sideBySide(view: ViewName) {
  const images = await Promise.all(
    phoneScreens.map(async name => {
      const png = await readFile(pictureOf(view, name), 'base64');
      return `<img src="data:image/png;base64,${png}">`;
    }),
  );
  return `<style>${strip}</style><main>${images.join('')}</main>`;
}

/** Makes the README's pictures out of those last taken. */
export async function writeReadmePictures(): Promise<void> {
  await mkdir(folder, {recursive: true});
  await copyFile(
    pictureOf('computer', 'ContactStatement'),
    path.join(folder, 'computer.png'),
  );
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    for (const view of ['phone-en', 'phone-zh'] as const) {
      await page.setContent(await sideBySide(view));
      await page.getByRole('main').screenshot({
        path: path.join(folder, `${view}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}
