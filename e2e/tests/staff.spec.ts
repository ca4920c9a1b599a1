import {randomUUID} from 'node:crypto';
import {ok} from '@steelyard/dev';
import {StaffPage} from '../pages/StaffPage';
import {expect, test} from '../support/fixtures';

test('an Owner invites a clerk, and is asked about contacts at the first invite only', async ({
  owner,
  stall,
  server,
}) => {
  const staff = new StaffPage(owner);
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await staff.open();
  await expect(owner.text('It’s only you so far')).toBeVisible();
  await owner.expectAccessible();

  await staff.beginInvite(email);
  await owner.press('Send invite');
  await expect(owner.text('Not saved')).toBeVisible();
  await staff.role('Sales clerk').click();
  await owner.choose('May staff add contacts?', 'Staff too');
  await owner.expectAccessible();
  await owner.press('Send invite');

  await expect(owner.row(email)).toContainText(/Sales clerk.*Invited/);
  expect(server.mail.to(email)[0].subject).toBe(
    'Join North Stall on Steelyard',
  );
  expect(await stall.read('')).toMatchObject({staffAddContacts: true});

  await staff.beginInvite(email, 'Cashier');
  await owner.press('Send invite');
  await expect(owner.text(/^This email is already on the staff/)).toBeVisible();
  await expect(owner.text('May staff add contacts?')).toHaveCount(0);
});

test('new roles and a removal reach the clerk’s device at once', async ({
  owner,
  stall,
  deviceOf,
}) => {
  const staff = new StaffPage(owner);
  const hired = await stall.hire('sales');
  const clerk = await deviceOf(hired);
  await staff.open();

  await owner.row(hired.user.email).click();
  await staff.role('Owner').click();
  await owner.press('Save');
  await expect(owner.dialog).toContainText('sees your profit');
  await owner.press('Cancel');
  await staff.role('Owner').click();
  await staff.role('Sales clerk').click();
  await staff.role('Cashier').click();
  await owner.expectAccessible();
  await owner.press('Save');
  await expect(clerk.tabs).toHaveText([/Home/, /Cashier/, /Me/]);

  await owner.row(hired.user.email).click();
  await owner.press('Remove from stall');
  await owner.dialog.getByRole('button', {name: 'Remove from stall'}).click();
  await expect(owner.row(hired.user.email)).toContainText('Removed');
  await expect(clerk.text('No stall yet')).toBeVisible();
  await owner.expectAccessible();

  await owner.row(hired.user.email).click();
  await owner.press('Send invite');
  await expect(owner.row(hired.user.email)).toContainText('Invited');
  await clerk.press('Check for invites');
  await expect(clerk.row('North Stall')).toContainText('Cashier');
});

test('the activity list shows a clerk’s discount and void, by person and day', async ({
  owner,
  stall,
}) => {
  const clerk = await stall.hire('sales');
  await ok(clerk.patch('/me', {displayName: 'Xiao Zhao'}));
  const cabbage = await stall.create('/products', {
    name: 'Cabbage',
    unit: 'jin',
    defaultPriceCents: 200,
  });
  const lines = [{productId: cabbage.id, qty: '30', unitPriceCents: 200}];
  const ticket = await stall.create(
    '/tickets',
    {lines, discountCents: 500},
    clerk,
  );
  await stall.create(`/tickets/${ticket.id}/void`, {reason: 'Returned'}, clerk);
  await stall.change('', {commissionBps: 550, roundOffCents: 500});

  await owner.page.goto('/me/activity');
  await expect(owner.text('Round-off limit: 1.00 → 5.00')).toBeVisible();
  await expect(owner.text('Invited as Sales clerk')).toBeVisible();
  await owner.expectAccessible();

  await owner.press('Everyone');
  await owner.dialog.getByRole('button', {name: 'Xiao Zhao'}).click();
  await expect(owner.row('Ticket 1')).toHaveText([
    /Void.*Returned.*55\.00/,
    /Discount.*5\.00/,
  ]);
  await expect(owner.text('Round-off limit')).toHaveCount(0);

  await owner.press('All days');
  await owner.press('Yesterday');
  await expect(owner.text('Nothing to look over')).toBeVisible();
  await owner.press('Show all');
  await owner.row('Returned').click();
  await expect(owner.page).toHaveURL(new RegExp(ticket.id));
});
