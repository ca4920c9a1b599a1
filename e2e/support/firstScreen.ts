import {gzipSync} from 'node:zlib';
import {sum} from '@steelyard/ledger';
import type {App} from '../pages/App';

/** Opens the app in a new browser, and gives the gzipped bytes of script that Sign-in took. */
export async function firstScreenBytes(app: App, url: string): Promise<number> {
  const scripts: Promise<Buffer>[] = [];
  app.page.on('response', response => {
    if (response.request().resourceType() === 'script') {
      scripts.push(response.body());
    }
  });
  await app.page.goto(url);
  await app.field('Email').waitFor();
  app.page.removeAllListeners('response');
  return sum((await Promise.all(scripts)).map(body => gzipSync(body).length));
}
