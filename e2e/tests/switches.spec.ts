import {SalesPage} from '../pages/SalesPage';
import {SignInPage} from '../pages/SignInPage';
import {StaffPage} from '../pages/StaffPage';
import {expect, test} from '../support/fixtures';
import type {TestStall} from '../support/TestStall';

const sale = {lines: [{product: 'Cabbage', qty: '30'}]};

const postedTotals = async (stall: TestStall) =>
  (await stall.read<{items: {totalCents: number}[]}>('/tickets')).items.map(
    ticket => ticket.totalCents,
  );

test.beforeEach(({stall}) =>
  stall.create('/products', {
    name: 'Cabbage',
    unit: 'jin',
    defaultPriceCents: 200,
  }),
);

test('timeout: a ticket stays pending, and is sent again until it is posted, once', async ({
  owner,
  stall,
  server,
}) => {
  server.switches.fail({with: 'timeout', path: '/batch'});
  const timedOut = owner.page.waitForEvent('requestfailed', {
    predicate: request => request.url().endsWith('/batch'),
    timeout: 120_000,
  });
  await new SalesPage(owner).sell(sale);
  await timedOut;
  await expect(owner.row('Walk-in')).toBeVisible();
  await expect(owner.text('Pending sync')).toBeVisible();
  expect(await postedTotals(stall)).toEqual([]);

  server.switches.clear();
  await expect(owner.text('Pending sync')).toHaveCount(0);
  expect(await postedTotals(stall)).toEqual([6_000]);
});

test('401: the app returns to Sign-in, and the ticket is sent after it', async ({
  owner,
  stall,
  server,
}) => {
  const sales = new SalesPage(owner);
  server.switches.fail({with: 401, path: '/batch', times: 1});
  await sales.newTicket();
  await sales.write(sale);
  await owner.press('Save');
  await expect(owner.text('Unsent records are kept')).toBeVisible();
  expect(await postedTotals(stall)).toEqual([]);

  await owner.page.reload();
  await new SignInPage(owner, server).signIn(stall.owner.user.email);
  await expect.poll(() => postedTotals(stall)).toEqual([6_000]);
});

test('403: a ticket and an invite each show "no permission", and nothing changes', async ({
  owner,
  stall,
  server,
}) => {
  server.switches.fail({with: 403, method: 'POST'});
  await new SalesPage(owner).sell(sale);
  await owner.page.getByRole('button', {name: '1 refused'}).click();
  await expect(owner.text('No permission')).toBeVisible();
  expect(await postedTotals(stall)).toEqual([]);

  const staff = new StaffPage(owner);
  await staff.open();
  await staff.beginInvite('zhao@example.com', 'Cashier');
  await owner.press('Send invite');
  await expect(owner.text('No permission')).toBeVisible();
  await expect(owner.field('Their email')).toHaveValue('zhao@example.com');
  expect(await stall.read('/members')).toMatchObject({
    items: [{roles: ['owner']}],
  });
});
