import {CashierPage} from '../pages/CashierPage';
import {RecordPage} from '../pages/RecordPage';
import {SyncPage} from '../pages/SyncPage';
import {expect, test} from '../support/fixtures';
import {Till} from '../support/Till';

test('check 5: 300.00 of 500.00 goes from Cash to Bank; Cash to Cash and more than it holds are refused', async ({
  owner,
  stall,
}) => {
  const till = await Till.of(stall);
  await till.takeIn(50_000);
  const bank = await stall.create('/fund-accounts', {
    name: 'Bank',
    kind: 'bank',
  });
  const cashier = new CashierPage(owner);

  await cashier.newTransfer('Cash', 'Cash');
  await owner.press('All');
  await expect(owner.field('Amount')).toHaveValue('500.00');
  await owner.press('Save');
  await expect(owner.text(/^Not saved/)).toBeVisible();
  await expect(owner.text('The two accounts must differ.')).toBeVisible();

  await owner.choose('To', 'Bank');
  await owner.fill({Amount: '500.01'});
  await owner.press('Save');
  await expect(owner.text('Cash holds only 500.00.')).toBeVisible();

  await owner.fill({Amount: '300'});
  await expect(owner.screen).toContainText('Cash500.00200.00Bank0.00300.00');
  await owner.expectAccessible();
  await cashier.save();
  await expect(cashier.account('Cash')).toContainText('200.00');
  await expect(cashier.account('Bank')).toContainText('300.00');
  await owner.expectAccessible();
  await expect.poll(() => till.held(bank.id)).toBe(30_000);

  await cashier.account('Cash').click();
  await expect(owner.row('-300.00')).toContainText('Balance 200.00');
  await owner.expectAccessible();
  await owner.back();

  await owner.row('Cash → Bank').click();
  await new RecordPage(owner).void('The bank was shut');
  await owner.back();
  await expect(cashier.account('Cash')).toContainText('500.00');
  await expect.poll(() => till.held(bank.id)).toBe(0);
});

test('an Owner adds and renames an account, and can make it inactive only when it is empty', async ({
  owner,
  stall,
  page,
}) => {
  const till = await Till.of(stall);
  await till.takeIn(100);
  const cashier = new CashierPage(owner);
  await page.goto('/me/fund-accounts');

  await owner.press('Add a fund account');
  await owner.fill({Name: 'WeChat'});
  await owner.choose('Kind', 'Mobile wallet');
  await owner.expectAccessible();
  await owner.press('Save');

  await cashier.account('WeChat').click();
  await owner.press('Edit');
  await owner.fill({Name: 'Old wallet'});
  await owner.toggle(/^Active/).click();
  await owner.press('Save');
  await expect(owner.text(/^Inactive$/)).toBeVisible();
  await owner.back();
  await expect(cashier.account('Old wallet')).toContainText('Mobile wallet');
  await owner.expectAccessible();

  await cashier.account('Cash').click();
  await owner.press('Edit');
  await owner.toggle(/^Active/).click();
  await owner.press('Save');
  await expect(owner.text('only when it holds nothing')).toBeVisible();
  await owner.toggle(/^Active/).click();

  await cashier.newReceipt('Other');
  await expect(
    owner.screen.getByRole('radiogroup', {name: 'Paid into'}),
  ).toHaveText('Cash');
});

test('renaming an account leaves it inactive if another device has just made it so', async ({
  owner,
  stall,
  page,
}) => {
  const {id} = await stall.create('/fund-accounts', {
    name: 'WeChat',
    kind: 'wallet',
  });
  await page.goto('/me/fund-accounts');
  await new CashierPage(owner).account('WeChat').click();
  await owner.press('Edit');
  await owner.fill({Name: 'Old wallet'});
  await stall.change(`/fund-accounts/${id}`, {active: false});
  await owner.press('Save');
  await expect
    .poll(() => stall.read(`/fund-accounts/${id}`))
    .toMatchObject({name: 'Old wallet', active: false});
});

test("an owner's account funds the drawer and a payment without a warning", async ({
  owner,
  stall,
}) => {
  await stall.create('/fund-accounts', {name: 'Purse', kind: 'owner'});
  const cashier = new CashierPage(owner);
  await cashier.newTransfer('Purse', 'Cash');
  await cashier.save('1000');
  await expect(cashier.account('Purse')).toContainText('-1,000.00');
  await expect(owner.text(/below zero/i)).toHaveCount(0);

  await cashier.account('Purse').click();
  await expect(owner.text('The Owner has put in more')).toBeVisible();

  await cashier.newPayment({category: 'Daily expense'});
  await owner.fill({Amount: '2000'});
  await expect(owner.text('This takes Cash below zero')).toBeVisible();
  await owner.choose('Paid from', 'Purse');
  await expect(owner.text(/below zero/i)).toHaveCount(0);
});

test('money is recorded offline, and a transfer that the books refuse is corrected', async ({
  member,
  stall,
}) => {
  const till = await Till.of(stall);
  await till.sell(null, 50_000);
  const purse = await stall.create('/fund-accounts', {
    name: 'Purse',
    kind: 'owner',
  });
  const app = await member('cashier');
  const [cashier, sync] = [new CashierPage(app), new SyncPage(app)];
  await cashier.open('Receipts');
  await app.page.route('**/api/**', route => route.abort());

  await app.row('Ticket 1').click();
  await app.press('Save');
  await expect(app.text('Pending sync')).toBeVisible();
  await cashier.pay({category: 'Daily expense', amount: '20'});
  await expect(app.text('Pending sync')).toBeVisible();
  await cashier.newTransfer('Cash', 'Purse');
  await app.press('All');
  await expect(app.screen).toContainText('Cash480.000.00PurseHiddenHidden');
  await cashier.save();
  await expect(app.text('Pending sync')).toBeVisible();

  await till.payOut(8000);
  await app.page.unrouteAll();
  await sync.expectState('1 refused');
  await app.row('Cash → Purse').click();
  await app.press('Correct');
  await expect(app.text('Cash holds only 400.00.')).toBeVisible();
  await cashier.save('400');
  await expect.poll(() => till.held(purse.id)).toBe(40_000);
  expect(await till.held()).toBe(0);
});
