import {randomUUID} from 'node:crypto';
import {ok, type Sample, type StandIn} from '@steelyard/dev';
import type {Language} from '@steelyard/ledger';
import type {App} from '../pages/App';
import {csvOf, ImportPage} from '../pages/ImportPage';

export interface Tour {
  app: App;
  server: StandIn;
  /** The tour writes in it, and closes its day. */
  sample: Sample;
  language: Language;
}

/** A text stands for a tap on the first button whose name begins with it. */
export type Step = string | ((tour: Tour) => Promise<unknown>);

/** The app's text as a pattern, in which a `{{blank}}` stands for anything. */
const beginningWith = (text: string) =>
  RegExp(
    `^${text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/{{\w+}}/g, '.+')}`,
  );

export const take = (step: Step, tour: Tour) =>
  typeof step === 'string'
    ? tour.app.button(beginningWith(step)).first().click()
    : step(tour);

/** Presses one of a group's buttons whose names match: the first, unless told otherwise. */
export const inGroup =
  (group: string, name: string | RegExp, index = 0): Step =>
  ({app}) =>
    app.screen
      .getByRole('group', {name: group, exact: true})
      .getByRole('button', {name, exact: true})
      .nth(index)
      .click();

export const tick =
  (name: string): Step =>
  ({app}) =>
    app.toggle(beginningWith(name)).first().click();

export const choose =
  (label: string, option: string): Step =>
  ({app}) =>
    app.choose(label, option);

export const fill =
  (label: string, value: string): Step =>
  ({app}) =>
    app.fill({[label]: value});

/** For what comes by itself, some time after the last tap. */
export const until =
  (text: string): Step =>
  ({app}) =>
    app.text(beginningWith(text)).first().waitFor();

/** Fails as a phone's printer does. */
export const breakPrinting: Step = ({app}) =>
  app.page.evaluate(() => {
    window.print = () => {
      throw Object.assign(new Error('Out of reach'), {fault: 'unreachable'});
    };
  });

export const refuseNextRecord: Step = async ({server}) =>
  server.switches.fail({with: 403, path: '/batch', times: 1});

export const loseSignal: Step = ({app}) => app.page.context().setOffline(true);

export const chooseFile =
  (...lines: string[]): Step =>
  ({app}) =>
    new ImportPage(app).choose(csvOf(...lines));

/** Closes today, after which the cashier has two payments for it that need an Owner. */
export const closeDay: Step = async ({sample: {stall, staff, accountIds}}) => {
  const api = `/stalls/${stall.id}`;
  const {day} = await ok(
    staff.cashier.get<{day: string}>(`${api}/settlements/preview`),
  );
  const close = {id: randomUUID(), day, lines: []};
  await ok(staff.cashier.post(`${api}/settlements`, close));
  const items = [4_500, 12_000].map(amountCents => ({
    path: '/cash-entries',
    body: {
      id: randomUUID(),
      category: 'daily',
      fromAccountId: accountIds.cash,
      amountCents,
    },
  }));
  await ok(staff.cashier.post(`${api}/approvals`, {id: randomUUID(), items}));
};

/** Opens the app in a second tab of the browser, and works there. */
export const moveToOtherTab =
  (button: string): Step =>
  async ({app, server}) => {
    const other = await app.page.context().newPage();
    await other.goto(server.url);
    await other.getByRole('button', {name: button}).click();
    await app.page.bringToFront();
  };
