import {randomUUID} from 'node:crypto';
import {ok, startStandIn} from '@steelyard/dev';
import {SignInPage} from '../pages/SignInPage';
import {webDir} from '../support/browser';
import {firstScreenBytes} from '../support/firstScreen';
import {expect, test} from '../support/fixtures';

const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

test('check 1: a new email signs in by code, finds no stall, and becomes Owner of North Stall', async ({
  app,
  page,
  server,
}) => {
  const signIn = new SignInPage(app, server);
  await page.goto('/');
  const code = await signIn.askForCode(newEmail());
  await app.expectAccessible();
  await signIn.codeBoxes.fill(code);

  await expect(app.text('No stall yet')).toBeVisible();
  await app.expectAccessible();
  await signIn.createStall('North Stall', 'Beijing');

  await expect(app.tabs).toHaveText([
    /Home/,
    /Contacts/,
    /Selling/,
    /Cashier/,
    /Me/,
  ]);
  await page.reload();
  await app.press('North Stall, switch stall');
  await expect(app.row('North Stall')).toContainText('Beijing · Owner');
  await app.expectAccessible();
});

test('a wrong code, no signal and an expired code each have their own message, and a new code waits a minute', async ({
  app,
  page,
  context,
  server,
}) => {
  const signIn = new SignInPage(app, server);
  const email = newEmail();
  await page.clock.install();
  await page.goto('/');
  const code = await signIn.askForCode(email);
  await expect(app.button('Send a new code')).toBeDisabled();

  await signIn.codeBoxes.fill(code === '000000' ? '000001' : '000000');
  await expect(app.text('That code is wrong')).toBeVisible();

  await context.setOffline(true);
  await signIn.codeBoxes.fill(code);
  await expect(app.text('No connection to the server')).toBeVisible();
  await context.setOffline(false);

  server.clock.advance(601_000);
  await page.clock.fastForward(601_000);
  await app.press('Sign in');
  await expect(app.text('That code has expired')).toBeVisible();

  await app.press('Send a new code');
  await expect(page.getByRole('timer')).toBeVisible();
  await signIn.codeBoxes.fill(signIn.mailedCode(email));
  await expect(app.text('No stall yet')).toBeVisible();
});

test('a password signs in instead of a code, and a wrong one says so', async ({
  app,
  page,
  stall,
}) => {
  const password = 'forty crates of leeks';
  await ok(stall.owner.put('/me/password', {password}));
  await page.goto('/');
  await app.press('Use a password instead');
  await app.fill({Email: stall.owner.user.email, Password: 'not this one'});
  await app.press('Sign in');
  await expect(app.text('The email or the password is wrong')).toBeVisible();

  await app.fill({Password: password});
  await page.keyboard.press('Enter');
  await expect(app.row('North Stall')).toBeVisible();
});

test('a server that sends no mail says so, and asks for a password', async ({
  app,
  page,
}) => {
  const server = await startStandIn({webDir, mail: null});
  try {
    await page.goto(server.url);
    await expect(app.text('This server sends no mail')).toBeVisible();
    await expect(app.field('Password')).toBeVisible();
    await expect(app.row('code')).toHaveCount(0);
  } finally {
    await server.stop();
  }
});

test('the first screen needs under 500 kB of gzipped script', async ({app}) => {
  const bytes = await firstScreenBytes(app, '/');
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(500_000);
});
