import {CashierPage} from '../pages/CashierPage';
import {expect, test} from '../support/fixtures';
import {Till} from '../support/Till';

test('a cashier pays in each of the five categories, and is offered what is owed', async ({
  member,
  stall,
}) => {
  const till = await Till.of(stall);
  const supplier = await till.contact('supplier', 'Anhui Farm');
  const consignor = await till.contact('consignor', 'Chen');
  const customer = await till.contact('customer', 'Bao');
  await till.buy(supplier, 12_000);
  const {truckloadId} = await till.consign(consignor, 'Monday truck');
  await till.sell(null, 50_000, truckloadId);
  const mistaken = await till.consign(consignor, 'Mistaken truck');
  await stall.create(`/purchases/${mistaken.id}/void`, {reason: 'Never came'});
  await till.takeIn(3000, {category: 'total_debt', contactId: customer});
  await till.takeIn(62_000);
  const app = await member('cashier');
  const cashier = new CashierPage(app);

  await cashier.pay({category: 'Daily expense', amount: '15'});
  await expect(app.row('-15.00')).toContainText('Daily expense');

  await cashier.newPayment({category: 'Truckload expense'});
  await app.fill({Amount: '50'});
  await app.press('Save');
  await expect(app.text('This is required.')).toBeVisible();
  await app.row('Truckload:').click();
  await expect(app.row('truck · Chen')).toHaveText([/Monday truck/]);
  await app.row('Monday truck').click();
  await cashier.save();

  await cashier.pay({
    category: 'Purchase payment',
    picks: {Supplier: 'Anhui Farm'},
  });
  await expect(app.row('-120.00')).toContainText('Anhui Farm');

  await cashier.newPayment({
    category: 'Consignor settlement',
    picks: {Consignor: 'Chen'},
  });
  await expect(app.row('Truckload:')).toContainText('Monday truck');
  await expect(app.field('Amount')).toHaveValue('450.00');
  await app.expectAccessible();
  await cashier.save();

  await cashier.newPayment({
    category: 'Other payment',
    picks: {'Refund to': 'Bao'},
  });
  await expect(app.field('Amount')).toHaveValue('30.00');
  await expect(app.text('takes Cash below zero, to -15.00')).toBeVisible();
  await cashier.save();
  await expect(app.text('665.00')).toBeVisible();
  await app.expectAccessible();

  await cashier.open('Transfers');
  await expect(cashier.account('Cash')).toContainText(/-15\.00.*Below zero/);
  await expect.poll(till.held).toBe(-1500);
  expect(
    await Promise.all([supplier, consignor, customer].map(till.owed)),
  ).toEqual([0, 0, 0]);
  expect(await stall.read(`/truckloads/${truckloadId}`)).toMatchObject({
    status: 'settled',
  });
});
