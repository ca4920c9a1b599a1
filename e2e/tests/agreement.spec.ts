import type {Locator} from '@playwright/test';
import {seedSample} from '@steelyard/dev';
import {formatCents, sum} from '@steelyard/ledger';
import {MePage} from '../pages/MePage';
import {RecordPage} from '../pages/RecordPage';
import {SignInPage} from '../pages/SignInPage';
import {StatementPage} from '../pages/StatementPage';
import {expect, test} from '../support/fixtures';

const amountsIn = (text: string) =>
  (text.match(/-?[\d,]+\.\d\d\b/g) ?? []).map(amount =>
    Number(amount.replace(/[,.]/g, '')),
  );

/** One amount of each match, in cents, as the screen shows it. */
async function column(rows: Locator, place = 0): Promise<number[]> {
  await rows.first().waitFor();
  const cents = (await rows.allInnerTexts()).map(
    text => amountsIn(text).at(place) ?? NaN,
  );
  expect(cents).not.toContainEqual(NaN);
  return cents;
}
const total = async (rows: Locator, place = 0) =>
  sum(await column(rows, place));

test('Home, the Sales list, each report and the statements agree on the sample month', async ({
  app,
  server,
}) => {
  test.slow();
  const {stall, staff} = await seedSample(server, {
    language: 'en',
    customers: 10,
    ticketsPerDay: 6,
  });
  await new SignInPage(app, server).enter(staff.owner.user.email, stall.name);
  const me = new MePage(app);
  const days = new StatementPage(app);
  const fact = (label: string) =>
    total(new RecordPage(app).fact(label).first());
  const dayRows = app.row(/^\d+ [A-Z][a-z]{2} (?!–|\d{4} –)/);
  const openMonth = async (report: string) => {
    await me.open(report);
    await days.showDays('Last 30 days');
    await me.charts.first().waitFor();
  };
  /** Opens each row's statement, and reads where it closes. */
  const closingsOf = async (rows: Locator) => {
    const closings = [];
    for (const row of await rows.all()) {
      await row.click();
      await app.text('Brought forward').waitFor();
      closings.push(await fact('Closing balance'));
      await app.back();
    }
    return closings;
  };

  const home = {
    sales: await total(app.row('Today’s sales')),
    receivables: await total(app.row('Outstanding receivables')),
    funds: await total(app.row('Money on hand')),
  };
  expect(Math.min(...Object.values(home))).toBeGreaterThan(0);

  const sold = await test.step('the Sales list and Daily sales', async () => {
    const listTotal = () => total(app.text(/^\d+ tickets$/).locator('../..'));
    await app.openTab('Selling', 'Sales');
    expect(await listTotal()).toBe(home.sales);
    await days.showDays('Last 30 days');
    await expect.poll(listTotal).toBeGreaterThan(home.sales);
    const month = await listTotal();

    await openMonth('Daily sales');
    await expect(dayRows).toHaveCount(30);
    expect(await fact('Net sales')).toBe(month);
    expect(await total(dayRows)).toBe(month);
    expect(await total(dayRows.first())).toBe(home.sales);
    expect(await total(app.row(/\d (jin|kg|box|boxes|pieces?) /), -1)).toBe(
      month,
    );
    const split = {
      own: await fact('Own goods'),
      consigned: await fact('Consigned'),
    };
    expect(split.own + split.consigned).toBe(month);
    return split;
  });

  const leftToPay = await test.step('profit and the truckloads', async () => {
    await openMonth('Profit and loss');
    const profit = await fact('Profit');
    const commission = await fact('Commission');
    expect(await fact('Sales of own goods')).toBe(sold.own);
    expect(await total(dayRows, -1)).toBe(profit);
    expect(await total(app.row(/^[A-Z][a-z -]+ -?[\d,.]+$/))).toBe(profit);

    await me.open('Truckload settlement');
    expect(await fact('Net sales')).toBe(sold.consigned);
    expect(await fact('Commission')).toBe(-commission);
    const left = await fact('Left to pay');
    expect(await total(app.row(/ (Open|Settled) · /), 2)).toBe(left);
    return left;
  });

  await test.step('cash and the accounts’ statements', async () => {
    await openMonth('Daily cash close');
    const receipts = await fact('Receipts');
    expect(await fact('Closing balance')).toBe(home.funds);
    expect(await total(dayRows.first(), 2)).toBe(home.funds);
    expect(await total(dayRows)).toBe(receipts);

    await openMonth('Fund balances');
    const accounts = app.row(/\.\d\d /);
    const balances = await column(accounts, 1);
    expect(await fact('Receipts')).toBe(receipts);
    expect(sum(balances)).toBe(home.funds);
    expect(await closingsOf(accounts)).toEqual(balances);
  });

  await test.step('the contacts’ statements', async () => {
    for (const [segment, cents] of [
      ['Customers', home.receivables],
      ['Consignors', leftToPay],
    ] as const) {
      await app.openTab('Contacts', segment);
      await expect(
        app.screen.getByRole('group', {name: 'Total'}),
      ).toContainText(formatCents(Math.abs(cents)));
      expect(sum(await closingsOf(app.row(/\d\.\d\d/)))).toBe(cents);
    }
  });
});
