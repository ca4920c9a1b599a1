import {addDays} from '@steelyard/ledger';
import {PurchasingPage} from '../pages/PurchasingPage';
import {RecordPage} from '../pages/RecordPage';
import {StockPage} from '../pages/StockPage';
import {SyncPage} from '../pages/SyncPage';
import {expect, test} from '../support/fixtures';
import {stockCabbage} from '../support/stockCabbage';
import {storedIn} from '../support/storedIn';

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
  await keeper.toggle('Enter for the next day').click();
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

test('a half-typed stocktake outlasts the app, and is compared with the books as they stood then', async ({
  stall,
  owner,
  page,
}) => {
  const cabbage = await stockCabbage(stall);
  await stall.create('/products', {
    name: 'Leek',
    unit: 'box',
    defaultPriceCents: 900,
  });
  const stock = new StockPage(owner);
  await stock.open('Stocktake');
  await stock.field('Cabbage').fill('98');
  await owner.press('Rotten');
  await expect(owner.text('-2 jin')).toBeVisible();
  await expect.poll(() => storedIn(page)).toContain('"note":"Rotten"');
  page.on('dialog', leaving => leaving.accept());
  await page.goto('/');
  await cabbage.sell();

  await stock.expectOnHand('Cabbage', '70 jin');
  await stock.lot('Leek').click();
  await owner.press('Count it');
  await expect(owner.text('A stocktake was left unsaved')).toBeVisible();
  await owner.expectAccessible();
  await owner.press('Go on with it');
  await expect(stock.field('Cabbage')).toHaveValue('98');
  await stock.field('Leek').fill('3');
  await owner.press('Save');
  await expect
    .poll(() => stall.read('/stocktakes'))
    .toMatchObject({
      items: [
        {note: 'Rotten', lines: [{differenceQty: '-2'}, {countedQty: '3'}]},
      ],
    });
  await stock.expectOnHand('Cabbage', '68 jin');
  await owner.press('Stocktake');
  await expect(stock.field('Cabbage')).toHaveValue('');
  await expect(owner.text('left unsaved')).toBeHidden();
});

test('a half-typed purchase outlasts the app, and one that was discarded does not', async ({
  stall,
  owner,
  page,
}) => {
  await stockCabbage(stall);
  const purchasing = new PurchasingPage(owner);
  // A script can end the app sooner after a keystroke than the browser stores it.
  const stored = () => expect.poll(() => storedIn(page));
  const restart = async () => {
    await page.goto('/');
    await purchasing.newPurchase();
    await expect(purchasing.field(1, 'Quantity')).toHaveValue('');
  };
  page.on('dialog', leaving => leaving.accept());
  const weighing = {packages: '2', gross: '22', tare: '1'};

  await purchasing.newPurchase();
  await purchasing.write({
    supplier: 'Supplier A',
    lines: [
      {product: 'Cabbage', weighing, cost: '1.5'},
      {product: 'Cabbage', qty: '7'},
    ],
  });
  await stored().toContain('"qty":"7"');
  await restart();
  await owner.press('Go on with it');
  await expect(purchasing.field(1, 'Gross')).toHaveValue('22');
  await purchasing.field(2, 'Unit cost').fill('2');
  await stored().toContain('"qty":"7","unitCostCents":200');
  await restart();
  await owner.press('Go on with it');
  await purchasing.save();
  await expect
    .poll(() => stall.read('/purchases'))
    .toMatchObject({items: [{totalCents: 4400}, {totalCents: 12_000}]});

  await purchasing.newPurchase();
  await purchasing.field(1, 'Quantity').fill('5');
  await stored().toContain('"qty":"5"');
  await owner.back();
  await owner.press('Discard');
  await stored().not.toContain('"qty":"5"');
  await restart();
  await expect(owner.text('left unsaved')).toBeHidden();

  await purchasing.field(1, 'Quantity').fill('6');
  await stored().toContain('"qty":"6"');
  await restart();
  await owner.press('Discard');
  await owner.dialog.getByRole('button', {name: 'Discard'}).click();
  await expect(owner.text('left unsaved')).toBeHidden();
});
