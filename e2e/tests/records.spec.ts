import {PurchasingPage} from '../pages/PurchasingPage';
import {RecordPage} from '../pages/RecordPage';
import {StockPage} from '../pages/StockPage';
import {expect, test} from '../support/fixtures';
import {stockCabbage} from '../support/stockCabbage';

test('a purchase entered by mistake is voided across a count, which then shows no loss', async ({
  stall,
  owner,
}) => {
  const {productId, books} = await stockCabbage(stall);
  const farm = await stall.create('/contacts', {
    kind: 'supplier',
    name: 'Hill Farm',
  });
  await stall.create('/purchases', {
    type: 'own',
    contactId: farm.id,
    lines: [{productId, qty: '40', unitCostCents: 120}],
  });
  await stall.create('/stocktakes', {lines: [{productId, countedQty: '100'}]});
  const report = () => stall.read('/reports/profit-and-loss');
  expect(await report()).toMatchObject({stockLossCents: 4800});

  await new PurchasingPage(owner).open();
  await owner.row('Hill Farm').click();
  await new RecordPage(owner).void('Never came', async () => {
    await owner.press('Void');
    await expect(owner.text('This is required').first()).toBeVisible();
    await owner.choose('What happened?', 'It was entered by mistake');
    await owner.expectAccessible();
  });
  await expect.poll(report).toMatchObject({stockLossCents: 0});
  expect((await books()).stock).toBe('100');
  await new StockPage(owner).expectOnHand('Cabbage', '100 jin');
  await owner.press('In/Out log');
  await expect(owner.row('corrected for a late record')).toContainText(
    '+40 jin',
  );
});

test('an Owner writes off part of a debt, never more than is owed, and voids that', async ({
  stall,
  owner,
}) => {
  const {sell, books} = await stockCabbage(stall);
  await sell();
  await owner.openTab('Contacts');
  await owner.row(/^Buyer B/).click();
  await owner.press('Write off');
  await expect(owner.field('Amount')).toHaveValue('60.00');
  await owner.fill({Amount: '60.01', Reason: 'Left town'});
  await owner.press('Save');
  await expect(owner.text('That is more than is owed')).toHaveCount(2);
  await owner.expectAccessible();

  await owner.fill({Amount: '25'});
  await owner.press('Save');
  await expect(owner.text('Written by')).toBeVisible();
  await expect(owner.row('Ticket 1')).toContainText('25.00');
  await owner.expectAccessible();
  await expect.poll(books).toMatchObject({owedCents: 3500});

  await new RecordPage(owner).void('Came back');
  await expect.poll(books).toMatchObject({owedCents: 6000});
});

test('a walk-in ticket that is never paid is written off', async ({
  stall,
  owner,
  page,
}) => {
  const id = await (await stockCabbage(stall)).sell(0, {customerId: null});
  await owner.openTab('Selling');
  await owner.row('Ticket 1').waitFor();
  await page.goto(`/selling/write-off-form?ticketId=${id}`);
  await owner.fill({Reason: 'Drove off'});
  await owner.press('Save');
  await expect
    .poll(() => stall.read(`/tickets/${id}`))
    .toMatchObject({status: 'paid'});
});

test('a cashier can only round off all that is left', async ({
  stall,
  member,
}) => {
  const {sell, books, customerId, cashId} = await stockCabbage(stall);
  await sell();
  const cashier = await member('cashier');
  await cashier.page.goto(`/cashier/write-off-form?contactId=${customerId}`);
  await cashier.fill({Reason: 'Odd cents'});
  await expect(cashier.text('up to 1.00')).toBeVisible();
  await cashier.press('Save');
  await expect(cashier.text('No permission')).toBeVisible();

  await stall.create('/cash-entries', {
    category: 'total_debt',
    contactId: customerId,
    toAccountId: cashId,
    amountCents: 5960,
  });
  await expect(new RecordPage(cashier).fact('Left owing to us')).toHaveText(
    '0.40',
  );
  await cashier.fill({Amount: '0.4'});
  await cashier.press('Save');
  await expect.poll(books).toMatchObject({owedCents: 0});
});

test('opening stock is entered with a new product, and voided from its form', async ({
  stall,
  owner,
}) => {
  const [stock, record] = [new StockPage(owner), new RecordPage(owner)];
  await stock.open();
  await owner.press('Add a product');
  await owner.fill({Name: 'Garlic'});
  await owner.screen.getByRole('switch', {name: 'Opening stock'}).click();
  await owner.press('Save');
  await owner.fill({Quantity: '80', 'What it all cost': '320'});
  await owner.expectAccessible();
  await owner.press('Save');
  await expect(stock.lot('Garlic')).toContainText('80 jin');
  await expect
    .poll(() => stall.read('/stock'))
    .toMatchObject({items: [{qty: '80', valueCents: 32_000}]});

  await owner.press('Products');
  await owner.row('per jin').click();
  await owner.row(/Opening stock.*80/).click();
  await expect(record.fact('What it all cost')).toHaveText('320.00');
  await owner.expectAccessible();
  await record.void('Wrong product');
  await stock.expectOnHand('Garlic', '0 jin');
});

test('a consignor’s opening balance becomes a truckload, on which it is written off', async ({
  stall,
  owner,
  page,
}) => {
  const {id} = await stall.create('/contacts', {
    kind: 'consignor',
    name: 'Grower C',
  });
  await owner.openTab('Contacts', 'Consignors');
  await owner.row(/^Grower C/).waitFor();
  await page.goto(`/contacts/opening-form?contactId=${id}`);
  await owner.fill({'We owed them': '300'});
  await owner.press('Save');
  await owner.openSegment('Consignors');
  await owner.row(/^Grower C/).click();
  await owner.press('Write off');
  await expect(owner.row('Truckload: Opening')).toBeVisible();
  await owner.fill({Reason: 'Forgiven'});
  await owner.press('Save');
  await expect
    .poll(() => stall.read('/truckloads'))
    .toMatchObject({
      items: [{label: 'Opening', dueCents: 30_000, status: 'settled'}],
    });
});
