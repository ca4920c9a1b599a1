import {slipCode} from '@steelyard/ledger';
import {SalesPage} from '../pages/SalesPage';
import {expect, test} from '../support/fixtures';
import {stockCabbage} from '../support/stockCabbage';

test('check 6: voiding a paid ticket restores the stock and pays the receipt back', async ({
  stall,
  owner,
}) => {
  const {sell, books} = await stockCabbage(stall);
  await sell(6000);
  await new SalesPage(owner).open();
  await owner.row('Ticket 1').click();
  await expect(owner.row('Cash')).toContainText('60.00');
  await owner.expectAccessible();

  await owner.press('Void');
  await expect(owner.text('60.00 is paid back from Cash.')).toBeVisible();
  await owner.press('Void');
  await expect(owner.text('This is required.')).toBeVisible();
  await owner.fill({Reason: 'Brought back'});
  await owner.press('Void');

  await expect(owner.text(/Voided by .*Brought back/)).toBeVisible();
  await expect.poll(books).toEqual({stock: '100', owedCents: 0, cashCents: 0});
  await owner.back();
  await expect(owner.row('Ticket 1')).toContainText('Void');
});

test('void and rewrite voids nothing until the copy is saved, and says what to hand back', async ({
  stall,
  owner,
}) => {
  const {sell, books} = await stockCabbage(stall);
  await sell(6000);
  const sales = new SalesPage(owner);
  await sales.open();
  await owner.row('Ticket 1').click();
  await owner.press('Void and rewrite');
  await owner.fill({Reason: 'Wrong weight'});
  await owner.press('Open the copy');

  await expect(owner.text('No difference to pay.')).toBeVisible();
  await sales.lines.click();
  await sales.digits('35');
  await expect(owner.text('Take 10.00 more into Cash.')).toBeVisible();
  await sales.key('Erase');
  await sales.key('Erase');
  await sales.digits('25');
  await expect(owner.text('Hand back 10.00 from Cash.')).toBeVisible();
  await owner.expectAccessible();
  await owner.page.reload();
  await expect(sales.total).toContainText('50.00');
  expect(await books()).toEqual({stock: '70', owedCents: 0, cashCents: 6000});

  await sales.save();
  await expect(owner.text('Hand back 10.00 from Cash.')).toBeVisible();
  await expect
    .poll(books)
    .toEqual({stock: '75', owedCents: 0, cashCents: 5000});
  await sales.open();
  await expect(owner.row('Ticket 1')).toContainText('Void');
  await expect(owner.row('Ticket 2')).toContainText('50.00Paid');
});

test('the list totals the day, and finds tickets by state, pinyin, slip code and date', async ({
  stall,
  owner,
  server,
}) => {
  const {sell} = await stockCabbage(stall);
  const wang = await stall.create('/contacts', {
    kind: 'customer',
    name: '老王',
  });
  const occurredAt = new Date(+new Date(server.clock.now()) - 3 * 86_400_000);
  const oldId = await sell(6000, {occurredAt});
  await sell(6000);
  await sell(0, {customerId: wang.id, discountCents: 500});
  await new SalesPage(owner).open();
  const rows = owner.row(/Ticket \d/);
  const search = owner.screen.getByRole('searchbox');
  await expect(rows).toHaveText([/老王/, /Buyer B/]);
  await expect(owner.text('115.00')).toBeVisible();
  await owner.expectAccessible();

  await owner.choose('State', 'Paid');
  await expect(rows).toHaveText([/Buyer B/]);
  await owner.choose('State', 'All');
  await search.fill('lw');
  await expect(rows).toHaveText([/老王/]);
  await search.fill(slipCode(oldId));
  await owner.press('Search all days');
  await expect(rows).toHaveText([/Buyer B/]);
  await expect(owner.text('175.00')).toBeVisible();
});

test('pinyin finds tickets that lie pages back', async ({
  stall,
  owner,
  server,
}) => {
  const {sell} = await stockCabbage(stall);
  const daysAgo = (days: number) =>
    new Date(+new Date(server.clock.now()) - days * 86_400_000);
  for (const name of ['老王', '老吴']) {
    const {id} = await stall.create('/contacts', {kind: 'customer', name});
    await sell(6000, {customerId: id, occurredAt: daysAgo(3)});
  }
  for (let sold = 0; sold < 50; sold++) {
    await sell(6000, {occurredAt: daysAgo(2)});
  }
  await new SalesPage(owner).open();
  const rows = owner.row(/Ticket \d/);
  const search = owner.screen.getByRole('searchbox');
  await search.fill('laowang');
  await owner.press('Search all days');
  await expect(rows).toHaveText([/老王/]);

  await search.fill('lw');
  await owner.press('老吴');
  await expect(rows).toHaveText([/老吴/]);
});

test("a cashier prints and receives from a ticket's page, but cannot void it", async ({
  stall,
  member,
}) => {
  const {sell, books} = await stockCabbage(stall);
  const id = await sell(2000);
  const cashier = await member('cashier');
  await cashier.page.goto(`/cashier/tickets/${id}`);
  await cashier.holdPrinting();
  await cashier.press('Print');
  await expect(cashier.printed).toContainText('Cabbage');
  await expect(cashier.row('Void')).toBeHidden();

  await cashier.press('Receive');
  await cashier.press('Save');
  await expect.poll(books).toMatchObject({owedCents: 0, cashCents: 6000});
});
