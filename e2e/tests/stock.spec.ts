import {ok} from '@steelyard/dev';
import {RecordPage} from '../pages/RecordPage';
import {StockPage} from '../pages/StockPage';
import {expect, test} from '../support/fixtures';
import {stockCabbage} from '../support/stockCabbage';

test('check 11: counting 68 of 70 logs an adjustment of -2, and its void takes that back', async ({
  stall,
  owner,
}) => {
  const cabbage = await stockCabbage(stall);
  await cabbage.sell();
  const [stock, record] = [new StockPage(owner), new RecordPage(owner)];
  await stock.expectOnHand('Cabbage', '70 jin');
  await owner.expectAccessible();

  await owner.press('Stocktake');
  await owner.press('Save');
  await expect(owner.text('Enter what you counted')).toBeVisible();
  await stock.field('Cabbage').fill('68');
  await owner.press('Rotten');
  await expect(owner.text('-2 jin')).toBeVisible();
  await owner.expectAccessible();
  await owner.press('Save');
  await expect(record.fact('Difference, at cost')).toHaveText('-2.40');
  await expect(record.fact('Note')).toHaveText('Rotten');
  await owner.expectAccessible();

  await stock.open('In/Out log');
  await expect(owner.row('Cabbage')).toHaveText([
    /^Stocktake.*-2 jin/,
    /^Ticket.*-30 jin/,
    /^Purchase.*\+100 jin/,
  ]);
  await owner.expectAccessible();

  await stock.open('Stocktake');
  await owner.press('Earlier stocktakes');
  await expect(owner.row('Rotten')).toContainText('1 differs');
  await owner.expectAccessible();
  await owner.row('Rotten').click();
  await record.void('Missed a crate');
  await stock.expectOnHand('Cabbage', '70 jin');
  await stock.lot('Cabbage').click();
  await expect(owner.row('Void: Stocktake')).toContainText('+2 jin');
});

test('a stocktake of 500 lots draws only those in view, and brings up a fault from far down', async ({
  stall,
  owner,
}) => {
  const items = Array.from({length: 500}, (_, index) => ({
    path: '/products',
    body: {
      id: crypto.randomUUID(),
      name: `Crop ${100 + index}`,
      unit: 'kg',
      defaultPriceCents: 100,
    },
  }));
  await stall.create('/batch', {items});
  const stock = new StockPage(owner);
  await stock.open('Stocktake');
  await stock.field('Crop 100').fill('5');
  expect(await owner.screen.getByRole('textbox').count()).toBeLessThan(60);

  const search = owner.screen.getByRole('searchbox');
  await search.fill('599');
  await stock.field('Crop 599').fill('1,234');
  await search.clear();
  await expect(stock.field('Crop 100')).toHaveValue('5');
  await owner.press('Save');
  await expect(owner.text('This could mean two numbers')).toBeInViewport();
  await stock.field('Crop 599').fill('0');
  await owner.press('Save');
  await expect
    .poll(() => stall.read('/stocktakes'))
    .toMatchObject({items: [{lines: [{countedQty: '5'}, {countedQty: '0'}]}]});
});

test('stock below zero is flagged, and a clerk can only read the list', async ({
  stall,
  member,
}) => {
  const {sell, productId} = await stockCabbage(stall);
  await sell(0, {lines: [{productId, qty: '105', unitPriceCents: 200}]});
  const clerk = await member('sales');
  await clerk.openTab('Selling');
  await clerk.press('Stock');
  await clerk.choose('Show', 'Below zero (1)');
  await expect(clerk.text('-5 jin')).toBeVisible();
  await expect(clerk.text(/^Below zero$/)).toBeVisible();
  await expect(clerk.row(/Cabbage|Stocktake|Products/)).toHaveCount(0);
  await clerk.expectAccessible();
});

test('a transfer needs a connection and enough stock, and is then seen in both stalls', async ({
  stall,
  owner,
  context,
}) => {
  const cabbage = await stockCabbage(stall);
  const [stock, record] = [new StockPage(owner), new RecordPage(owner)];
  await stock.open('Transfer');
  await expect(owner.text('No stall to send to')).toBeVisible();
  await ok(
    stall.owner.post('/stalls', {
      id: crypto.randomUUID(),
      name: 'South Stall',
      city: 'Wuhan',
      timeZone: 'Asia/Shanghai',
    }),
  );

  await stock.open('Transfer');
  await stock.field('Cabbage').fill('101');
  await expect(owner.text('Only 100 on hand')).toBeVisible();
  await owner.press('Save');
  await expect(owner.text('There is not that much in stock')).toBeVisible();
  await owner.expectAccessible();

  await stock.field('Cabbage').fill('40');
  await context.setOffline(true);
  await expect(owner.text('A transfer needs a connection')).toBeVisible();
  await owner.press('Save');
  await expect(owner.text('No connection to the server')).toBeVisible();
  await context.setOffline(false);
  await expect(owner.text('A transfer needs a connection')).toBeHidden();
  expect((await cabbage.books()).stock).toBe('100');

  await owner.press('Save');
  await expect(record.fact('At cost')).toHaveText('48.00');
  await owner.expectAccessible();
  await stock.expectOnHand('Cabbage', '60 jin');

  await owner.row('switch stall').click();
  await owner.row('South Stall').click();
  await owner.row('South Stall, switch stall').waitFor();
  await stock.expectOnHand('Cabbage', '40 jin');
  await owner.press('In/Out log');
  await owner.row('Transfer in').click();
  await expect(record.fact('From stall')).toHaveText('North Stall');
  await record.void('Never left');
  await expect.poll(cabbage.books).toMatchObject({stock: '100'});
});

test('a product takes one of the stall’s units, and is changed, archived and restored', async ({
  stall,
  owner,
}) => {
  await stall.change('', {units: ['box', 'kg']});
  const stock = new StockPage(owner);
  await stock.open('Products');
  await owner.text('The round button adds one').waitFor();
  await owner.press('Add a product');
  await owner.fill({Name: '白菜', 'Default price': '35'});
  await expect(owner.screen.getByRole('radio')).toHaveText(['box', 'kg']);
  await owner.expectAccessible();
  await owner.press('Save');
  await expect(owner.row('白菜')).toContainText('35.00 per box');
  await owner.expectAccessible();

  await owner.row('白菜').click();
  await owner.choose('Unit', 'kg');
  await owner.press('Save');
  await owner.row('35.00 per kg').click();
  await owner.press('Archive');
  await expect(owner.text('left out of pickers')).toBeVisible();
  await owner.back();
  await expect(owner.text('No product matches')).toBeVisible();

  await owner.screen.getByRole('searchbox').fill('bc');
  await owner.row(/白菜.*Archived/).click();
  await owner.press('Restore');
  await stock.expectOnHand('白菜', '0 kg');
});
