import {seedSample} from '@steelyard/dev';
import * as en from '../../app/src/locales/en';
import {tourOf} from '../gallery/tour';
import {expect, test as base} from '../support/fixtures';

// A database takes the sample only once, and a fixture of its own gives this file a server of its own.
const test = base.extend({
  server: [({server}, provide) => provide(server), {scope: 'worker'}],
});

const faultyText = new RegExp(
  [
    // A text that is missing shows as its key.
    `\\b(${Object.keys(en).join('|')})\\.\\w+`,
    '\\{\\{\\w+\\}\\}|\\b(undefined|NaN|Invalid Date)\\b',
    '^\\s*$',
    en.common.crashed,
    en.common.notLoaded,
    en.common.noPermission,
  ].join('|'),
);

test('every screen and dialog of the sample stall opens, in words, with nothing serious for axe', async ({
  server,
  newDevice,
  hasTouch,
}) => {
  test.setTimeout(900_000);
  const language = 'en';
  const sample = await seedSample(server, {language, days: 3});
  const tour = tourOf({server, sample, language}, newDevice);
  // By turns, so that what one width sees in the light, the other sees in the dark.
  let dark = hasTouch;
  const seen = new Map<string, string>();

  for await (const {name, app} of tour) {
    await test.step(name, async () => {
      const body = app.page.locator('body');
      const shown = `${await body.innerText()}\n${await body.ariaSnapshot()}`;
      expect
        .soft(seen.get(shown), `${name} shows something new`)
        .toBeUndefined();
      seen.set(shown, name);
      expect
        .soft(shown.replaceAll(en.sync.forbidden, ''), name)
        .not.toMatch(faultyText);
      await expect.soft(app.expectAccessible(), name).resolves.toBeUndefined();
    });
    dark = !dark;
    await app.page.emulateMedia({colorScheme: dark ? 'dark' : 'light'});
  }
});
