import {CashierPage} from '../pages/CashierPage';
import {RecordPage} from '../pages/RecordPage';
import {expect, test} from '../support/fixtures';
import {Till} from '../support/Till';

test('check 4: 80.00 on total debt pays the older ticket and leaves 20.00 of the newer, as shown beforehand; its void makes both owe again', async ({
  owner,
  stall,
}) => {
  const till = await Till.of(stall);
  const bao = await till.contact('customer', 'Bao');
  await till.sell(bao, 6000);
  await till.sell(bao, 4000);
  const cashier = new CashierPage(owner);

  await cashier.newReceipt('Total debt');
  await owner.pick('Customer', 'Bao');
  await expect(owner.field('Amount')).toHaveValue('100.00');
  await owner.fill({Amount: '150'});
  await expect(owner.text('50.00 more than is owed')).toBeVisible();
  await owner.fill({Amount: '80'});
  await expect(cashier.shares).toContainText(
    /Ticket 1.*60\.00In full.*Ticket 2.*20\.0020\.00 left/,
  );
  await owner.expectAccessible();
  await cashier.save();

  await expect(owner.row(/Bao.*Owes us/)).toContainText('20.00');
  await owner.expectAccessible();
  await expect.poll(() => till.owed(bao)).toBe(2000);
  await owner.openTab('Selling', 'Sales');
  await expect(owner.row('Ticket 1')).toContainText('60.00Paid');
  await expect(owner.row('Ticket 2')).toContainText('Part paid20.00 left');

  await cashier.open('Receipts');
  await owner.row('+80.00').click();
  await expect(owner.row('Ticket 2')).toContainText('20.00');
  await owner.expectAccessible();
  await new RecordPage(owner).void('Wrong customer', () =>
    expect(owner.dialog).toContainText(
      '80.00 comes out of Cash. Its tickets owe again.',
    ),
  );
  await owner.back();
  await expect(owner.row('+80.00')).toContainText('Void');
  await expect(owner.row(/Bao.*Owes us/)).toContainText('100.00');
  await expect.poll(till.held).toBe(0);
});

test('a cashier takes a waiting walk-in in two taps, and never more than the ticket owes', async ({
  member,
  stall,
}) => {
  const till = await Till.of(stall);
  const app = await member('cashier');
  const cashier = new CashierPage(app);
  await cashier.open('Receipts');
  await till.sell(null, 2000);
  await till.sell(null, 3500);

  await app.row('Ticket 1 · Walk-in').click();
  await app.press('Save');
  await expect(app.row('+20.00')).toContainText('Walk-in');
  await expect(app.row('Ticket 1 · Walk-in')).toBeHidden();

  await cashier.search.fill('2');
  await expect(app.row('Ticket 2')).toContainText('35.00');
  await cashier.search.press('Enter');
  await app.fill({Amount: '50'});
  await app.press('Save');
  await expect(app.text('Only 35.00 is owed')).toBeVisible();
  await app.fill({Amount: '3.456'});
  await app.press('Save');
  await expect(app.text('This has too many decimals.')).toBeVisible();
  await expect(app.field('Amount')).toHaveValue('3.456');
  await app.press('All owed: 35.00');
  await cashier.save();
  await expect.poll(till.held).toBe(5500);
});

test('a cashier rounds the odd cents off in the same step, and voids the two together', async ({
  member,
  stall,
}) => {
  const till = await Till.of(stall);
  const wang = await till.contact('customer', '老王');
  await till.sell(wang, 4020);
  await till.sell(wang, 6035);
  const app = await member('cashier');
  const [cashier, record] = [new CashierPage(app), new RecordPage(app)];

  await cashier.newReceipt('Tickets');
  await app.pick('Customer', '老王');
  await app.toggle('Ticket 2').click();
  await app.press('Round to 60.00');
  await expect(app.toggle('Round off the last 0.35')).toBeChecked();
  await app.expectAccessible();
  await cashier.save();
  await expect.poll(() => till.owed(wang)).toBe(4020);

  await cashier.search.fill('lw');
  await app.row('老王').click();
  await app.fill({Amount: '39'});
  await expect(app.text('1.20 will still be owed')).toBeVisible();
  await expect(app.toggle(/^Round off/)).toBeHidden();
  await app.fill({Amount: '39.5'});
  await app.toggle('Round off the last 0.70').click();
  await cashier.save();
  await expect.poll(() => till.owed(wang)).toBe(0);
  expect(await till.held()).toBe(9950);

  await app.row('+39.50').click();
  await expect(record.fact('Round-off')).toHaveText('0.70');
  await record.void('Not paid after all');
  await expect.poll(() => till.owed(wang)).toBe(4020);
  expect(await till.held()).toBe(6000);
});

test('other money comes in with a note, and an old receipt is found by its customer', async ({
  owner,
  stall,
}) => {
  const till = await Till.of(stall);
  await till.takeIn(7000, {
    category: 'total_debt',
    contactId: await till.contact('customer', 'Bao'),
    occurredAt: '2020-03-01T00:00:00Z',
  });
  const cashier = new CashierPage(owner);
  await owner.page.reload();

  await cashier.newReceipt('Other');
  await owner.fill({Note: 'Empty crates'});
  await cashier.save('12');
  await expect(owner.row('Empty crates')).toContainText('+12.00');
  await expect(owner.row('+70.00')).toBeHidden();

  await owner.press('Anyone');
  await owner.row('Bao').click();
  await expect(owner.row('+70.00')).toContainText('1 Mar 2020');
  await expect(owner.row('Empty crates')).toBeHidden();
});
