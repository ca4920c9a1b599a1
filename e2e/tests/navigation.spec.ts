import {SignInPage} from '../pages/SignInPage';
import {expect, test} from '../support/fixtures';

test('a link leads to its screen through sign-in, and reload and Back keep their place', async ({
  app,
  page,
  server,
  stall,
}) => {
  const selected = page.getByRole('tab', {selected: true});
  await page.goto('/selling?segment=stock');
  await new SignInPage(app, server).signIn(stall.owner.user.email);
  await app.row(stall.name).click();
  await expect(selected.filter({hasText: 'Stock'})).toBeVisible();

  await app.openTab('Me');
  await page.reload();
  await expect(selected).toHaveText(/Me/);
  await page.goBack();
  await expect(selected.filter({hasText: 'Stock'})).toBeVisible();

  await page.goto('/me/devices');
  await app.back();
  await expect(page).toHaveURL('/me');

  await page.goto('/no/such/screen');
  await expect(selected).toHaveText(/Home/);
});

test('a stock keeper has only their tabs, and a link opens no more than a tap', async ({
  member,
}) => {
  const keeper = await member('stock');
  await expect(keeper.tabs).toHaveText([/Home/, /Selling/, /Me/]);
  await keeper.page.goto('/selling?segment=sales');
  await expect(keeper.screen.getByRole('tab')).toHaveText([
    'Purchasing',
    'Stock',
  ]);
  for (const path of ['/cashier', '/selling/ticket-editor']) {
    await keeper.page.goto(path);
    await expect(keeper.text('No permission')).toBeVisible();
  }
});

test('a second stall opens on its Home, and a half-typed one is not dropped unasked', async ({
  owner,
  page,
}) => {
  await owner.openTab('Cashier');
  await owner.press('North Stall, switch stall');
  await owner.press('New stall');
  await expect(owner.field('Stall name')).toBeFocused();
  await page.keyboard.type('South Stall');
  await page.keyboard.press('Escape');
  await owner.press('Keep editing');
  await owner.press('Create stall');
  await expect(page).toHaveURL('/home');

  await owner.press('South Stall, switch stall');
  await owner.row('North Stall').click();
  await expect(owner.button('North Stall, switch stall')).toBeVisible();
});

test.describe('kept by its service worker', () => {
  test.use({serviceWorkers: 'allow'});

  test('the computer version opens with no signal', async ({
    owner,
    page,
    context,
  }) => {
    await expect
      .poll(() =>
        page.evaluate(() => navigator.serviceWorker.controller?.state),
      )
      .toBe('activated');
    await context.setOffline(true);
    await page.goto('/selling');
    await expect(owner.screen.getByRole('tab', {name: 'Stock'})).toBeVisible();
  });
});
