import {randomUUID} from 'node:crypto';
import {dayMs} from '@steelyard/ledger';
import {CashierPage} from '../pages/CashierPage';
import {ContactsPage} from '../pages/ContactsPage';
import {RecordPage} from '../pages/RecordPage';
import {SalesPage} from '../pages/SalesPage';
import {StatementPage} from '../pages/StatementPage';
import {expect, test} from '../support/fixtures';
import {sheetsOf} from '../support/spreadsheets';
import {sellingCabbage} from '../support/trade';

test('a customer’s statement runs its balance, keeps voids in sight and ages the debt', async ({
  stall,
  owner,
}) => {
  const {sell} = await sellingCabbage(stall);
  const wang = await stall.create('/contacts', {
    kind: 'customer',
    name: 'Wang',
  });
  await sell(wang, '5', {daysAgo: 61});
  await sell(wang, '10', {daysAgo: 31});
  await sell(wang, '15', {daysAgo: 8});
  await sell(wang, '20');
  const slip = await sell(wang, '99');
  await stall.create(`/tickets/${slip.id}/void`, {reason: 'Wrong buyer'});

  const statement = new StatementPage(owner);
  await new ContactsPage(owner).openStatement('Wang');
  await expect(statement.lines).toHaveText([
    /Void: Ticket 2.*-198\.00Balance 100\.00.*Wrong buyer/s,
    /Ticket 2Voided.*\+198\.00Balance 298\.00/,
    /\+40\.00Balance 100\.00Cabbage 20 jin × 2\.00 = 40\.00/,
    /\+30\.00Balance 60\.00/,
    /\+20\.00Balance 30\.00/,
    /\+10\.00Balance 10\.00/,
  ]);
  await expect(
    owner.screen.getByRole('group', {name: 'Debt by age'}),
  ).toHaveText(/7 days40\.00.*30 days30\.00.*60 days20\.00Older.*10\.00/);
  await owner.expectAccessible();

  await statement.showDays('Last 30 days');
  await expect(statement.lines).toHaveCount(4);
  const facts = new RecordPage(owner);
  await expect(facts.fact('Brought forward')).toHaveText('30.00');
  await expect(facts.fact('Closing balance')).toHaveText('100.00');
  const {Statement: rows} = await sheetsOf(await statement.saveSpreadsheet());
  expect(rows).toContainEqual(expect.arrayContaining(['Brought forward', 30]));

  await owner.row('Void: Ticket 2').click();
  await expect(
    owner.screen.getByRole('heading', {name: 'Ticket 2'}),
  ).toBeVisible();
});

test('with no signal a statement shows what the device holds, and marks what is pending', async ({
  stall,
  owner,
  server,
}) => {
  const {sell} = await sellingCabbage(stall);
  await sell(
    await stall.create('/contacts', {kind: 'customer', name: 'Wang'}),
    '30',
  );
  const contacts = new ContactsPage(owner);
  const statement = new StatementPage(owner);
  await contacts.open();
  await expect(contacts.total).toContainText('60.00');

  const api = `${server.url}/api/**`;
  await owner.page.route(api, route => route.abort());
  await contacts.add('Customers', {Name: 'Liu'});
  await expect(owner.text('Pending sync')).toBeVisible();
  await new SalesPage(owner).sell({
    customer: 'Wang',
    lines: [{product: 'Cabbage', qty: '10'}],
  });
  await contacts.open();
  await expect(owner.row('Wang')).toContainText('80.00');
  await owner.row('Wang').click();
  await expect(owner.text(/Only what this device holds/)).toBeVisible();
  await expect(statement.lines).toHaveText([
    /Pending sync.*\+20\.00Cabbage 10 jin/,
    /Ticket 1.*\+60\.00/,
  ]);
  await owner.expectAccessible();

  await owner.page.unroute(api);
  await owner.press('Share');
  await expect(statement.sheet).toHaveAccessibleName(
    /Ticket 2.*Wang owes North Stall 80\.00/,
  );
  await owner.press('Close');
  await expect(owner.row('Ticket 2')).toContainText('Balance 80.00');
  await expect(statement.lines).toHaveCount(2);
});

test('a statement owns up to an unsent record from before its first day', async ({
  stall,
  owner,
  server,
  page,
}) => {
  await sellingCabbage(stall);
  await stall.create('/contacts', {kind: 'customer', name: 'Wang'});
  await page.route('**/batch', route => route.abort());
  await new SalesPage(owner).sell({
    customer: 'Wang',
    lines: [{product: 'Cabbage', qty: '10'}],
  });
  server.clock.advance(dayMs);
  await page.reload();

  const statement = new StatementPage(owner);
  await new ContactsPage(owner).openStatement('Wang');
  await expect(statement.lines).toHaveText([/Pending sync.*Yesterday/]);
  await statement.showDays('Today');
  await expect(statement.lines).toHaveCount(0);
  await owner.press('Share');
  await expect(statement.sheet).toHaveAccessibleName(/still wait to be sent/);
});

test('a truckload’s account of sales names no buyers, and paying it settles the truckload', async ({
  stall,
  owner,
}) => {
  const {productId, sell} = await sellingCabbage(stall);
  await stall.change('', {commissionBps: 500});
  const {id: contactId} = await stall.create('/contacts', {
    kind: 'consignor',
    name: 'Grower',
  });
  const truckloadId = randomUUID();
  await stall.create('/purchases', {
    type: 'consignment',
    contactId,
    truckload: {id: truckloadId, label: 'Truck 7'},
    lines: [{productId, qty: '300'}],
  });
  await sell(
    await stall.create('/contacts', {kind: 'customer', name: 'Wang'}),
    '250',
    {truckloadId},
  );
  await stall.create('/stocktakes', {
    lines: [{productId, truckloadId, countedQty: '45'}],
  });
  const cash = {fromAccountId: await stall.cashId(), truckloadId};
  await stall.create('/cash-entries', {
    ...cash,
    category: 'truckload',
    amountCents: 5000,
    note: 'Freight',
  });
  await stall.create('/cash-entries', {
    ...cash,
    category: 'consignor',
    contactId,
    amountCents: 10_000,
  });

  const statement = new StatementPage(owner);
  await new ContactsPage(owner).openStatement('Grower', 'Consignors');
  await expect(owner.row('Commission')).toContainText('-25.00');
  await owner.choose('Show', 'By truckload');
  await expect(owner.row('Truck 7')).toContainText('325.00Open');
  await owner.expectAccessible();
  await owner.row('Truck 7').click();
  const facts = new RecordPage(owner);
  await expect(facts.fact('Due to consignor')).toHaveText('425.00');
  await expect(facts.fact('Lost')).toHaveText('5 jin');
  await expect(owner.row('Freight')).toContainText('50.00');
  await owner.expectAccessible();

  const cells = Object.values(
    await sheetsOf(await statement.saveSpreadsheet()),
  ).flat(2);
  expect(cells).toEqual(expect.arrayContaining([425, 325]));
  await owner.press('Share');
  await expect(statement.sheet).toHaveAccessibleName(
    /Received 300 jin.*Cabbage 250 jin 2\.00 500\.00.*Freight 50\.00.*Commission 5% -25\.00.*Left to pay 325\.00/,
  );
  await expect(statement.sheet).not.toHaveAccessibleName(/Wang/);
  await owner.press('Close');

  await owner.press('Statement');
  await expect(owner.text('Only truckload Truck 7')).toBeVisible();
  await owner.press('Pay');
  await new CashierPage(owner).save();
  await expect(statement.lines.first()).toContainText('-325.00Balance 0.00');
  await owner.back();
  await expect(facts.fact('Left to pay')).toHaveText('0.00');
  await owner.back();
  await expect(owner.row('Truck 7')).toContainText('Settled');
});
