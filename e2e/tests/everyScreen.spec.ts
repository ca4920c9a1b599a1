import {seedSample} from '@steelyard/dev';
import * as en from '../../app/src/locales/en';
import {addressesIn} from '../gallery/addresses';
import {tourOf} from '../gallery/tour';
import {expect, test as base} from '../support/fixtures';

// A database takes the sample only once, and a fixture of its own gives this file a server of its own.
const test = base.extend({
  server: [({server}, provide) => provide(server), {scope: 'worker'}],
});
test.skip(({hasTouch}) => !hasTouch, 'Both widths show the same screens.');

const faultyText = new RegExp(
  [
    // A text that is missing shows as its key.
    `\\b(${Object.keys(en).join('|')})\\.\\w+`,
    '\\{\\{\\w+\\}\\}|\\b(undefined|NaN|Invalid Date)\\b',
    en.common.crashed,
    en.common.notLoaded,
    en.common.noPermission,
  ].join('|'),
);

test('every screen of the sample stall opens, in words, with nothing serious for axe', async ({
  app,
  server,
  page,
}) => {
  test.setTimeout(900_000);
  const language = 'en';
  const sample = await seedSample(server, {language, days: 3});
  const addresses = await addressesIn(sample);
  let dark = false;
  let before = '';

  for await (const name of tourOf({app, server, sample, language, addresses})) {
    await test.step(name, async () => {
      const text = await page.locator('body').innerText();
      const labels = await page.locator('body').ariaSnapshot();
      expect.soft(['', before], name).not.toContain(text);
      before = text;
      expect.soft(`${text}\n${labels}`, name).not.toMatch(faultyText);
      await expect.soft(app.expectAccessible(), name).resolves.toBeUndefined();
    });
    dark = !dark;
    await page.emulateMedia({colorScheme: dark ? 'dark' : 'light'});
  }
});
