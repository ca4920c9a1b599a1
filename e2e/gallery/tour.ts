import {expect, type Request} from '@playwright/test';
import type {Sample, StandIn} from '@steelyard/dev';
import type {Language} from '@steelyard/ledger';
import * as en from '../../app/src/locales/en';
import * as zh from '../../app/src/locales/zh';
import type {App} from '../pages/App';
import {SignInPage} from '../pages/SignInPage';

const patiently = expect.configure({timeout: 60_000});

interface Tour {
  /** A device that has not opened the app yet. */
  app: App;
  server: StandIn;
  sample: Sample;
  language: Language;
  addresses: Record<string, string>;
}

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

/** Leaves the editor on the last of three lines for a regular. */
async function beginTicket({app, language}: Tour) {
  const {sales, common} = {en, zh}[language];
  const buttons = (group: string, name?: string) =>
    app.screen
      .getByRole('group', {name: group, exact: true})
      .getByRole('button', {name, exact: true});
  await buttons(sales.recent).first().click();
  for (const [index, qty] of ['12', '8', '35'].entries()) {
    if (index > 0) {
      await buttons(sales.keypad, common.done).click();
    }
    await buttons(sales.goods).nth(index).click();
    for (const digit of qty) {
      await buttons(sales.keypad, digit).click();
    }
  }
}

/** Signs the owner in and goes to each wanted screen, giving its name once it has loaded. */
export async function* tourOf(tour: Tour, wanted = /./) {
  const {app, server, sample, language, addresses} = tour;
  const words = {en, zh}[language];
  const loaded = watchLoading(app);
  const signIn = new SignInPage(app, server);
  async function* stopAt(name: string) {
    if (wanted.test(name)) {
      await loaded();
      yield name;
    }
  }

  await openWithNoServer(app, server.url);
  await app.press(words.server.choose);
  const addressField = app.page.getByRole('textbox', {
    name: words.server.address,
  });
  await addressField.waitFor();
  yield* stopAt('Server');
  await addressField.fill(server.url);
  await app.page.getByRole('button', {name: words.server.connect}).click();
  await app.field(words.auth.email).waitFor();
  yield* stopAt('SignIn');
  const code = await signIn.askForCode(sample.staff.owner.user.email);
  yield* stopAt('SignIn-code');
  await signIn.codeBoxes.fill(code);
  const stall = app.screen.getByText(sample.stall.name, {exact: true});
  await stall.waitFor();
  yield* stopAt('StallPicker');
  await stall.click();
  await app.tabs.first().waitFor();

  for (const [name, address] of Object.entries(addresses)) {
    if (wanted.test(name)) {
      await goTo(app, address);
      yield* stopAt(name);
    }
  }

  // Last, since the unfinished ticket would show on other screens.
  if (wanted.test('TicketEditor-keypad')) {
    await goTo(app, '/selling/ticket-editor');
    await beginTicket(tour);
    yield* stopAt('TicketEditor-keypad');
  }
}
