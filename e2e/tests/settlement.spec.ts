import {addDays, dayMs, type CashEntry, type Stall} from '@steelyard/ledger';
import {CashierPage} from '../pages/CashierPage';
import {RecordPage} from '../pages/RecordPage';
import {SettlementPage} from '../pages/SettlementPage';
import {expect, test} from '../support/fixtures';
import {stockCabbage} from '../support/stockCabbage';
import type {TestStall} from '../support/TestStall';
import {Till} from '../support/Till';

const closedThrough = async (stall: TestStall) =>
  (await stall.read<Stall>('')).closedThrough;

test('check 7: 990.00 counted against 1,000.00 shows 10.00 short, and closing saves and prints', async ({
  owner,
  stall,
}) => {
  const till = await Till.of(stall);
  await till.takeIn(104_500);
  await till.payOut(4500);
  const twice = await till.sell(null, 700);
  await stall.create(`/tickets/${twice.id}/void`, {reason: 'Twice'});
  const settlement = new SettlementPage(owner);

  await settlement.open();
  await expect(settlement.account('Cash')).toContainText(
    'Opening0.00Receipts1,045.00Payments-45.00Transfers0.00Expected1,000.00',
  );
  await settlement.count('Cash', '1005');
  await expect(settlement.account('Cash')).toContainText('Over by 5.00');
  await settlement.count('Cash', '990');
  await owner.openSegment('Payments');
  await owner.openSegment('Settlement');
  await expect(settlement.account('Cash')).toContainText('Short by 10.00');
  await owner.press('North Stall, switch stall');
  await expect(owner.dialog).toContainText('has not been saved');
  await owner.press('Keep editing');
  await owner.expectAccessible();

  await settlement.close();
  await expect(owner.printed).toContainText(
    /Counted\s*990\.00\s*Short\s*10\.00.*Twice.*Received\s*by/,
  );
  await owner.expectAccessible();
  expect(await till.held()).toBe(99_000);

  await owner.back();
  await expect(owner.field('Counted in Cash')).toHaveValue('');
  await owner.press('History');
  await expect(owner.text('Past settlements')).toBeVisible();
  await owner.expectAccessible();
  await owner.row('Short by 10.00').click();
  await owner.press('Print again');
  await expect(owner.printed).toContainText('REPRINT');
});

test("the lists' totals and what voids moved back add up to the settlement's figures", async ({
  owner,
  stall,
}) => {
  const {sell, cashId} = await stockCabbage(stall);
  const pay = (amountCents: number) =>
    stall.create('/cash-entries', {
      category: 'daily',
      fromAccountId: cashId,
      amountCents,
    });
  await sell(6000);
  await pay(2600);
  const reason = 'Twice';
  await stall.create(`/tickets/${await sell(5000)}/void`, {reason});
  await stall.create(`/cash-entries/${(await pay(700)).id}/void`, {reason});

  for (const [segment, total] of [
    ['Receipts', 'Received60.00'],
    ['Payments', 'Paid out26.00'],
  ] as const) {
    await new CashierPage(owner).open(segment);
    await expect(owner.screen).toContainText(
      RegExp(`${total}Not in this total: 50.00 received, .*: 7.00 paid out, `),
    );
  }
  const settlement = new SettlementPage(owner);
  await settlement.open();
  await expect(settlement.account('Cash')).toContainText(
    'Receipts117.00Payments-83.00Transfers0.00Expected34.00',
  );
});

test('a close is refused offline, sends the queue first, and is refused again when an expected figure has changed', async ({
  member,
  stall,
}) => {
  const till = await Till.of(stall);
  await till.takeIn(10_000);
  const app = await member('cashier');
  const [cashier, settlement] = [new CashierPage(app), new SettlementPage(app)];
  const cash = settlement.account('Cash');

  await app.page.route('**/batch', route => route.abort());
  await cashier.pay({category: 'Daily expense', amount: '20'});
  await settlement.open();
  await expect(
    app.text('1 record of this device is not in the books'),
  ).toBeVisible();
  await settlement.count('Cash', '75');
  await app.toggle('Close only this shift').click();
  await app.page.context().setOffline(true);
  await app.press('Close and print');
  await expect(app.text('No connection to the server')).toBeVisible();
  await expect(app.text('Settlement needs a connection')).toBeVisible();

  await app.page.unrouteAll();
  await app.page.context().setOffline(false);
  await app.press('Close and print');
  await expect(app.text('The expected amounts have changed')).toBeVisible();
  await expect(cash).toContainText(
    /Payments-20\.00.*By .*100\.00Expected80\.00/,
  );

  await till.takeIn(5000);
  await expect(cash).toContainText('Expected was 80.00 when you counted');
  await app.press('Close and print');
  await expect(cash).not.toContainText('when you counted');
  await expect(app.text('The expected amounts have changed')).toBeVisible();
  expect(await stall.read('/settlements')).toMatchObject({items: []});

  await settlement.count('Cash', '125');
  await settlement.close();
  expect(await till.held()).toBe(12_500);
  expect(await closedThrough(stall)).toBeNull();
});

test('after the close a cashier enters for the next day, and an Owner reopens the day', async ({
  owner,
  member,
  stall,
}) => {
  const till = await Till.of(stall);
  await till.takeIn(10_000);
  const app = await member('cashier');
  const [cashier, settlement] = [new CashierPage(app), new SettlementPage(app)];

  await settlement.open();
  await settlement.count('Cash', '10');
  await settlement.close();
  await expect(app.button('Void')).toBeHidden();
  await app.back();
  await expect(app.text('you have settled it')).toBeVisible();
  await expect(app.button('Close and print')).toBeHidden();

  await cashier.newReceipt('Other');
  await expect(app.text('needs an Owner’s approval')).toBeVisible();
  await app.toggle('Enter for the next day').click();
  await cashier.save('30');
  await expect(app.row('+30.00')).toBeVisible();
  await expect.poll(till.held).toBe(4000);
  const {items} = await stall.read<{items: CashEntry[]}>('/cash-entries');
  expect(items[0]?.day).toBe(addDays((await closedThrough(stall))!, 1));

  await new SettlementPage(owner).open();
  await owner.row('Short by 90.00').click();
  await new RecordPage(owner).void('Typed 10 for 100', () =>
    expect(owner.dialog).toContainText('This reopens'),
  );
  await settlement.open();
  await expect(app.button('Close and print')).toBeVisible();
  await expect(settlement.account('Cash')).toContainText(
    'For the next day30.00Expected130.00',
  );
  expect(await closedThrough(stall)).toBeNull();
});

test('an Owner settles yesterday for a cashier, once, though the reply is lost, and sees a late record correct it', async ({
  owner,
  stall,
  server,
}) => {
  const till = await Till.of(stall);
  const {user} = await stall.hire('cashier');
  const occurredAt = new Date(Date.now() - dayMs).toISOString();
  const {day} = await till.takeIn(10_000, {occurredAt});
  await till.takeIn(500);
  const settlement = new SettlementPage(owner);

  await settlement.open();
  await owner.press('Cashier: me');
  await owner.row(user.displayName).click();
  await settlement.chooseDay(day);
  await owner.fill({'What Cash held when that day ended': '98'});
  await expect(settlement.account('Cash')).toContainText('Short by 2.00');
  server.switches.fail({
    with: 'lost-reply',
    method: 'POST',
    path: '/settlements',
  });
  await settlement.close();

  await expect(settlement.account('Cash')).toContainText('Short by 2.00');
  await expect(owner.screen).toContainText(user.displayName);
  await expect(owner.printed).toBeAttached();
  expect(await till.held()).toBe(10_300);

  await till.takeIn(300, {occurredAt});
  await expect(settlement.account('Cash')).toContainText(
    /Short by 2\.00.*3\.00 more had come in.*Short by 5\.00/,
  );
  await owner.expectAccessible();
});
