import {addDays} from '@steelyard/ledger';
import {PurchasingPage} from '../pages/PurchasingPage';
import {RecordPage} from '../pages/RecordPage';
import {StockPage} from '../pages/StockPage';
import {SyncPage} from '../pages/SyncPage';
import {expect, test} from '../support/fixtures';
import {stockCabbage} from '../support/stockCabbage';

test('a new product, its purchase and its count are written with no signal, and posted later', async ({
  stall,
  owner,
  context,
}) => {
  await stockCabbage(stall);
  const stock = new StockPage(owner);
  await stock.expectOnHand('Cabbage', '100 jin');
  await context.route('**/api/**', route => route.abort());

  await owner.press('Products');
  await owner.press('Add a product');
  await owner.fill({Name: 'Leek'});
  await owner.press('Save');
  await expect(owner.row('Leek')).toBeVisible();
  await expect(owner.text('Pending sync')).toBeVisible();
  await new PurchasingPage(owner).buy({
    supplier: 'Supplier A',
    lines: [{product: 'Leek', qty: '20', cost: '3'}],
  });
  await expect(owner.text('Pending sync')).toBeVisible();
  await stock.count({Leek: '19'});
  await stock.expectOnHand('Leek', '19 jin');
  await stock.lot('Leek').click();
  const moves = owner.row('Leek · Own');
  await expect(moves).toHaveText([/-1 jin/, /\+20 jin/]);
  await expect(owner.text('Pending sync')).toHaveCount(2);

  await context.unroute('**/api/**');
  await expect(owner.text('Pending sync')).toHaveCount(0, {timeout: 60_000});
  await expect(moves).toHaveText([/-1 jin/, /\+20 jin/]);
  expect(await stall.read('/stocktakes')).toMatchObject({
    items: [{lines: [{expectedQty: '20', differenceCents: -300}]}],
  });
});

test('a refused consignment and a refused stocktake are corrected from their pages', async ({
  stall,
  owner,
  server,
}) => {
  await stockCabbage(stall);
  await stall.create('/contacts', {kind: 'consignor', name: 'Grower C'});
  const [purchasing, stock] = [new PurchasingPage(owner), new StockPage(owner)];
  const record = new RecordPage(owner);

  server.switches.fail({with: 403, path: '/batch', times: 1});
  await stock.count({Cabbage: '9'}, 'Rotten');
  await owner.press('Correct');
  await expect(stock.field('Cabbage')).toHaveValue('9');
  await stock.field('Cabbage').fill('90');
  await owner.press('Save');
  await expect(record.fact('Difference, at cost')).toHaveText('-12.00');
  await stock.open();
  await new SyncPage(owner).expectState('All synced');

  server.switches.fail({with: 403, path: '/batch', times: 1});
  await purchasing.buy({
    consignor: 'Grower C',
    truckload: 'Lorry T',
    lines: [{product: 'Cabbage', qty: '500'}],
  });
  await owner.press('Correct');
  await expect(owner.field('Truckload label')).toHaveValue('Lorry T');
  await owner.fill({Quantity: '50'});
  await purchasing.save();
  await expect
    .poll(() => stall.read('/purchases?type=consignment'))
    .toMatchObject({
      items: [{truckloadLabel: 'Lorry T', lines: [{qty: '50'}]}],
    });
  expect(await stall.read('/stocktakes')).toMatchObject({
    items: [{note: 'Rotten', lines: [{countedQty: '90'}]}],
  });
});

test('after the close, a stock keeper enters a purchase for the next day', async ({
  stall,
  member,
}) => {
  const {cashId} = await stockCabbage(stall);
  const {day} = (await stall.read<{items: [{day: string}]}>('/purchases'))
    .items[0];
  await stall.create('/settlements', {
    day,
    lines: [{accountId: cashId, expectedCents: 0, countedCents: 0}],
  });
  const keeper = await member('stock');
  const purchasing = new PurchasingPage(keeper);
  await purchasing.newPurchase();
  await keeper.screen
    .getByRole('switch', {name: 'Enter for the next day'})
    .click();
  await purchasing.write({
    supplier: 'Supplier A',
    lines: [{product: 'Cabbage', qty: '5', cost: '1'}],
  });
  await purchasing.save();
  await expect
    .poll(() => stall.read('/purchases'))
    .toMatchObject({items: [{day: addDays(day, 1), totalCents: 500}, {day}]});
  await keeper.press('Void');
  await expect(keeper.text('Today is closed')).toBeVisible();
});
