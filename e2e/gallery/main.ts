// npm run screenshots [-- PATTERN [--view NAME]... [--readme]]
import {parseArgs} from 'node:util';
import {withSample} from '../support/withSample';
import {writeReadmePictures} from './readme';
import {tourOf} from './tour';
import {pictureOf, views} from './views';

const {values: options, positionals: patterns} = parseArgs({
  allowPositionals: true,
  options: {view: {type: 'string', multiple: true}, readme: {type: 'boolean'}},
});
const wanted = new RegExp(patterns.join('|'), 'i');
const chosen = views.filter(({name}) => options.view?.includes(name) ?? true);

/** Each view has a sample stall of its own, with names in its language. Gives the files written. */
async function photograph(view: (typeof views)[number]): Promise<string[]> {
  const {language} = view;
  const files: string[] = [];
  await withSample(
    async ({device, sample, server}) => {
      const tour = tourOf(
        {server, sample, language},
        () => device(view),
        wanted,
      );
      for await (const {name, app} of tour) {
        const path = pictureOf(view.name, name);
        await app.page.screenshot({path, animations: 'disabled'});
        console.log(path);
        files.push(path);
      }
    },
    {language, days: 10},
  );
  return files;
}

async function main() {
  const files = (await Promise.all(chosen.map(photograph))).flat();
  if (files.length === 0) {
    console.error('No screen or view has such a name.');
    process.exitCode = 1;
  } else if (options.readme || (patterns.length === 0 && !options.view)) {
    await writeReadmePictures();
  }
}

void main();
