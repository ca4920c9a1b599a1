import type {Route} from '@playwright/test';
import {CashierPage} from '../pages/CashierPage';
import {MePage} from '../pages/MePage';
import {PurchasingPage} from '../pages/PurchasingPage';
import {RecordPage} from '../pages/RecordPage';
import {SalesPage} from '../pages/SalesPage';
import {SignInPage} from '../pages/SignInPage';
import {StatementPage} from '../pages/StatementPage';
import {consignPears} from '../support/consignPears';
import {expect, test} from '../support/fixtures';
import {stockCabbage} from '../support/stockCabbage';

test('check 8: a truckload sold for 500.00 with 50.00 of expenses has 450.00 due, and paying it settles it', async ({
  stall,
  owner,
}) => {
  await stall.create('/products', {
    name: 'Pears',
    unit: 'box',
    defaultPriceCents: 1000,
  });
  await stall.create('/contacts', {kind: 'consignor', name: 'Consignor C'});
  const me = new MePage(owner);
  const cashier = new CashierPage(owner);
  const report = new RecordPage(owner);
  const lines = [{product: 'Pears', qty: '50'}];
  const picks = {Truckload: 'Load T'};
  await new PurchasingPage(owner).buy({
    consignor: 'Consignor C',
    truckload: 'Load T',
    lines,
  });
  await new SalesPage(owner).sell({lines, paidInto: 'Cash'});
  await cashier.pay({category: 'Truckload expense', picks, amount: '50'});

  await me.open('Truckload settlement');
  await expect(report.fact('Due to consignor')).toHaveText('450.00');
  await expect(
    owner.row('Load T 450.00 0.00 450.00 Open · Consignor C'),
  ).toBeVisible();
  await expect(me.charts).toContainText('Load T');
  await owner.expectAccessible();

  await cashier.pay({category: 'Consignor settlement', picks});
  await me.open('Truckload settlement');
  await expect(report.fact('Left to pay')).toHaveText('0.00');
  await owner.row('Load T 450.00 450.00 0.00 Settled').click();
  await expect(owner.row('Account of sales')).toBeVisible();
  await owner.back();
  await owner.choose('State', 'Open');
  await expect(owner.text('Nothing to report')).toBeVisible();
});

test('each report has a chart and a sheet, and its table leads to the records', async ({
  stall,
  owner,
}) => {
  await (await stockCabbage(stall)).sell(2000);
  const me = new MePage(owner);
  const preview = new StatementPage(owner);
  const reports = [
    ['Daily sales', /Net sales\s+60\.00/, '1 60.00', /tickets\//],
    [
      'Daily cash close',
      /Closing balance\s+20\.00/,
      '20.00 0.00 20.00 Not closed yet',
      /cash-entries\//,
    ],
    [
      'Fund balances',
      /Closing balance\s+20\.00/,
      'Cash 0.00 20.00',
      /cash-entries\//,
    ],
    ['Profit and loss', /Profit\s+24\.00/, '60.00 36.00 24.00', /tickets\//],
  ] as const;
  for (const [title, total, row, record] of reports) {
    await me.open(title);
    await expect(me.charts.first()).toBeVisible();
    await owner.expectAccessible();

    await owner.press('Print or share');
    await expect(preview.sheet).toHaveAccessibleName(total);
    expect((await preview.saveImage()).suggestedFilename()).toContain(title);
    await owner.press('Close');

    await owner.row(row).click();
    await expect(me.charts).toHaveCount(0);
    await owner.row(/[26]0\.00/).waitFor();
    await owner.expectAccessible();
    await owner.row(/[26]0\.00/).click();
    await expect(owner.page).toHaveURL(record);
  }
});

test('commission and stock loss lead to the report’s own days', async ({
  stall,
  owner,
}) => {
  const {productId} = await stockCabbage(stall);
  await stall.create('/stocktakes', {lines: [{productId, countedQty: '98'}]});
  await consignPears(stall, 'Load T');
  const report = new StatementPage(owner);
  await new MePage(owner).open('Profit and loss');
  await owner.row('Stock loss').click();
  await expect(owner.row('1 lot counted')).toBeVisible();
  await owner.back();
  await owner.row('Commission').click();
  await expect(owner.row('Load T')).toBeVisible();
  await owner.back();

  await report.showDays('Yesterday');
  await owner.row('Stock loss').click();
  await expect(owner.text('None in these days')).toBeVisible();
  await owner.back();
  await owner.row('Commission').click();
  await expect(owner.button('Yesterday')).toBeVisible();
  await expect(owner.text('Left to pay')).toBeVisible();
  await expect(owner.row('Load T')).toBeHidden();
});

test('a name that looks like markup stays text in a chart and on its sheet', async ({
  stall,
  owner,
}) => {
  const names = ['<b>&lt;</b>', '{a|b} {value}', '__proto__'];
  for (const name of names) {
    await consignPears(stall, name);
  }
  const me = new MePage(owner);
  await me.open('Truckload settlement');
  for (const name of names) {
    await expect(me.charts.getByText(name, {exact: true})).toBeVisible();
  }
  await owner.press('Print or share');
  await expect(new StatementPage(owner).sheet).toHaveAccessibleName(
    /<b>&lt;<\/b>/,
  );
});

test('with no signal a report says so, and shows no other days’ figures', async ({
  stall,
  deviceOf,
}) => {
  // Sold before the device opens the stall, or news of it could reload the report unasked.
  await (await stockCabbage(stall)).sell();
  const owner = await deviceOf(stall.owner);
  const context = owner.page.context();
  const me = new MePage(owner);
  await me.open('Daily sales');
  await expect(owner.row('Cabbage 30 jin 60.00')).toBeVisible();
  await expect(me.charts).toHaveCount(2);
  await expect(me.charts.first()).toContainText(/1 [A-Z][a-z]{2}/);
  await context.route('**/reports/daily-sales?*', route => route.abort());
  await new StatementPage(owner).showDays('Yesterday');
  await expect(owner.text('This could not be loaded')).toBeVisible();
  await expect(owner.text('60.00')).toHaveCount(0);

  await context.unrouteAll();
  await owner.press('Try again');
  await expect(owner.text('Nothing to report')).toBeVisible();
});

test('the quick ranges stay where they are while the calendar arrives', async ({
  stall,
  app,
  server,
  page,
}) => {
  const held: Route[] = [];
  await page.route('**/MonthCalendar-*.js', route => held.push(route));
  await new SignInPage(app, server).enter(stall.owner.user.email, stall.name);
  await new MePage(app).open('Daily sales');
  await app.press(/^(Today|.* – .*)$/);
  await expect(app.dialog.getByRole('progressbar')).toBeVisible();
  const before = await app.button('Yesterday').boundingBox();

  await expect.poll(() => held.length).toBe(1);
  await held[0]?.continue();
  await expect(app.button('Previous month')).toBeVisible();
  expect(await app.button('Yesterday').boundingBox()).toEqual(before);
});
