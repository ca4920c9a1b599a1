// npm run screenshots [-- PATTERN [--view NAME]... [--readme]]
import {parseArgs} from 'node:util';
import type {Language} from '@steelyard/ledger';
import {withSample} from '../support/withSample';
import {addressesIn} from './addresses';
import {writeReadmePictures} from './readme';
import {tourOf} from './tour';
import {pictureOf, views} from './views';

const {values: options, positionals: patterns} = parseArgs({
  allowPositionals: true,
  options: {view: {type: 'string', multiple: true}, readme: {type: 'boolean'}},
});
const wanted = new RegExp(patterns.join('|'), 'i');
const chosen = views.filter(({name}) => options.view?.includes(name) ?? true);

/** Each language has a sample stall of its own, with names in that language. Gives the files written. */
async function photograph(language: Language): Promise<string[]> {
  const files: string[] = [];
  await withSample(
    async ({device, sample, server}) => {
      const addresses = await addressesIn(sample);
      for (const view of chosen.filter(one => one.language === language)) {
        const app = await device(view);
        const tour = {app, server, sample, language, addresses};
        for await (const screen of tourOf(tour, wanted)) {
          const path = pictureOf(view.name, screen);
          await app.page.screenshot({path, animations: 'disabled'});
          console.log(path);
          files.push(path);
        }
        await app.page.context().close();
      }
    },
    {language, days: 10},
  );
  return files;
}

async function main() {
  const languages = new Set(chosen.map(({language}) => language));
  const files = (await Promise.all([...languages].map(photograph))).flat();
  if (files.length === 0) {
    console.error('No screen or view has such a name.');
    process.exitCode = 1;
  } else if (options.readme || (patterns.length === 0 && !options.view)) {
    await writeReadmePictures();
  }
}

void main();
