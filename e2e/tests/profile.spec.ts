import {ok, openSession} from '@steelyard/dev';
import {expect, test} from '../support/fixtures';

const password = 'forty crates of leeks';

test('a new name shows on the staff list', async ({owner}) => {
  await owner.page.goto('/me/name');
  await owner.fill({'Your name': '王丽'});
  await owner.expectAccessible();
  await owner.press('Save');
  await expect(owner.field('Your name')).toHaveCount(0);

  await owner.page.goto('/me/staff');
  await expect(owner.row('王丽')).toContainText('You');
});

test('long after signing in, a first password takes a mailed code', async ({
  owner,
  stall,
  server,
}) => {
  const {email} = stall.owner.user;
  server.clock.advance(601_000);
  await owner.page.goto('/me/password');
  await owner.fill({'New password': '12345678'});
  await owner.press('Save');
  await expect(owner.text(/^This password is too common/)).toBeVisible();

  await owner.fill({'New password': password});
  await owner.press('Save');
  await owner.field('Code').waitFor();
  await owner.fill({Code: server.mail.codeFor(email)});
  await owner.expectAccessible();
  await owner.press('Save');

  await expect(owner.toast).toContainText('Password saved');
  expect((await openSession(server.url, {email, password})).user.email).toBe(
    email,
  );
});

test('changing a password takes the current one, and signs the other device out', async ({
  stall,
  deviceOf,
}) => {
  await ok(stall.owner.put('/me/password', {password}));
  const phone = await deviceOf(stall.owner);
  await phone.page.goto('/me/password');
  await phone.fill({
    'Current password': 'not this one',
    'New password': 'nine sacks of garlic',
  });
  await phone.press('Save');
  await expect(phone.text('That is not your current password')).toBeVisible();
  await phone.expectAccessible();

  await phone.fill({'Current password': password});
  await phone.press('Save');
  await expect(phone.toast).toContainText('Password saved');
  expect((await stall.owner.get('/me')).status).toBe(401);
});

test('a lost phone is signed out from another device', async ({
  owner,
  stall,
  deviceOf,
}) => {
  const lost = await deviceOf(stall.owner);
  await owner.page.goto('/me/devices');
  await expect(owner.text('This device')).toBeVisible();
  await expect(owner.button('Sign out')).toHaveCount(2);
  await owner.expectAccessible();

  await owner.button('Sign out').first().click();
  await owner.dialog.getByRole('button', {name: 'Sign out'}).click();
  await expect(owner.toast).toContainText('is signed out');
  await expect(owner.button('Sign out')).toHaveCount(1);

  await stall.change('', {city: 'Tianjin'});
  await expect(lost.text('You have been signed out')).toBeVisible();
});
