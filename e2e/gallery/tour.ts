import assert from 'node:assert';
import {expect, type Request} from '@playwright/test';
import * as en from '../../app/src/locales/en';
import * as zh from '../../app/src/locales/zh';
import type {App} from '../pages/App';
import {SignInPage} from '../pages/SignInPage';
import {addressesIn} from './addresses';
import {take, type Tour} from './steps';
import {afterTheClose, dialogWalks, type Walk} from './walks';

const patiently = expect.configure({timeout: 60_000});

/** Gives a wait that ends once the screen has all that it asked for. */
function watchLoading({page}: App) {
  const asked = new Set<Request>();
  // The call for changes is held open on purpose.
  page.on('request', call => /\/changes\b/.test(call.url()) || asked.add(call));
  page.on('requestfinished', call => asked.delete(call));
  page.on('requestfailed', call => asked.delete(call));
  const waiting = async () => {
    const before = asked.size;
    await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      await new Promise(idle => requestIdleCallback(idle, {timeout: 500}));
    });
    return before + asked.size + (await page.getByRole('progressbar').count());
  };
  return () => patiently.poll(waiting, {intervals: [50]}).toBe(0);
}

/** A browser knows its server, and would never show the screen on which a phone is given one. */
async function openWithNoServer({page}: App, url: string) {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const script = await response.text();
    await route.fulfill({
      response,
      body: script.replace('serverUrl:window.location.origin', 'serverUrl:""'),
    });
  });
  await page.goto(url);
  await page.unrouteAll({behavior: 'wait'});
}

/** As Back and Forward do it, which takes a fraction of the time of loading the app again. */
const goTo = ({page}: App, address: string) =>
  page.evaluate(to => {
    window.history.replaceState(null, '', to);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, address);

/** The screens before the tabs, on the owner's way in. */
async function* signingIn({app, server, sample, language}: Tour) {
  const words = {en, zh}[language];
  const signIn = new SignInPage(app, server);
  await openWithNoServer(app, server.url);
  await app.press(words.server.choose);
  const addressField = app.page.getByRole('textbox', {
    name: words.server.address,
  });
  await addressField.waitFor();
  yield 'Server';
  await addressField.fill(server.url);
  await app.page.getByRole('button', {name: words.server.connect}).click();
  await app.field(words.auth.email).waitFor();
  yield 'SignIn';
  await app.press(words.auth.usePassword);
  yield 'SignIn-password';
  await app.press(words.auth.useCode);
  const code = await signIn.askForCode(sample.staff.owner.user.email);
  yield 'SignIn-code';
  await signIn.codeBoxes.fill(code);
  await signIn.stall(sample.stall.name).waitFor();
  yield 'StallPicker';
  await signIn.openStall(sample.stall.name);
}

/**
 * Goes to each wanted screen and stop, and gives its name and device once it has loaded.
 * `newDevice` gives one that has not opened the app yet.
 */
export async function* tourOf(
  stall: Omit<Tour, 'app'>,
  newDevice: () => Promise<App>,
  wanted = /./,
) {
  const {server, sample, language} = stall;
  const words = {en, zh}[language];
  const addresses = await addressesIn(sample);
  let app = await newDevice();
  let loaded = watchLoading(app);

  async function* stopAt(name: string) {
    if (wanted.test(name)) {
      await loaded();
      yield {name, app};
    }
  }

  async function open(screen: string) {
    assert(addresses[screen], `No screen is named ${screen}.`);
    await goTo(app, addresses[screen]);
    await loaded();
    // A form that the last walk left half filled asks first, and rolls the address back.
    if (await app.dialog.isVisible()) {
      await app.page.goto(addresses[screen]);
      await app.screen.waitFor();
      await loaded();
    }
  }

  async function* follow([screen, stops]: Walk) {
    await open(screen);
    for (const [stop, steps] of Object.entries(stops)) {
      for (const step of steps) {
        await take(step, {...stall, app});
      }
      await loaded();
      yield* stopAt(`${screen}-${stop}`);
      if (await app.dialog.isVisible()) {
        await app.press(words.common.close);
      }
    }
  }

  for await (const name of signingIn({...stall, app})) {
    yield* stopAt(name);
  }
  for (const screen of Object.keys(addresses)) {
    if (wanted.test(screen)) {
      await open(screen);
      yield* stopAt(screen);
    }
  }

  const isWanted = ([screen, stops]: Walk) =>
    Object.keys(stops).some(stop => wanted.test(`${screen}-${stop}`));
  for (const walk of dialogWalks(words, sample).filter(isWanted)) {
    yield* follow(walk);
  }

  // Each of these needs what those before it wrote.
  const {owner, clerk} = afterTheClose(words);
  if ([...owner, ...clerk].some(isWanted)) {
    for (const walk of owner) {
      yield* follow(walk);
    }
    await app.page.context().close();
    app = await newDevice();
    loaded = watchLoading(app);
    const {email} = sample.staff.sales.user;
    await new SignInPage(app, server).enter(email, sample.stall.name);
    for (const walk of clerk) {
      yield* follow(walk);
    }
  }
}
