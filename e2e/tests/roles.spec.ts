import {ok} from '@steelyard/dev';
import {SignInPage} from '../pages/SignInPage';
import {expect, test} from '../support/fixtures';
import {storedIn} from '../support/storedIn';

test('check 9: a user with only the sales role sees no Cashier tab and no reports', async ({
  owner,
  member,
}) => {
  const ownersOnly = /^(Reports|Profit and loss|Daily sales|Activity)$/;
  await owner.openTab('Me');
  await expect(owner.text(ownersOnly)).toHaveCount(4);

  const clerk = await member('sales');
  await expect(clerk.tabs).toHaveText([/Home/, /Contacts/, /Selling/, /Me/]);

  await clerk.openTab('Me');
  await expect(clerk.row('Sign out')).toBeVisible();
  await expect(clerk.text(ownersOnly)).toHaveCount(0);

  await clerk.openTab('Contacts');
  await expect(clerk.screen.getByRole('tab')).toHaveText([
    'Customers',
    'Consignors',
    'Suppliers',
  ]);
  for (const path of [
    '/cashier',
    '/me/activity',
    '/me/reports/profit-and-loss',
    '/me/stall-settings',
  ]) {
    await clerk.page.goto(path);
    await expect(clerk.text('No permission')).toBeVisible();
  }
});

test('what a role showed leaves the device with the role, and the rest on removal', async ({
  stall,
  member,
}) => {
  await stall.create('/products', {
    name: 'Cabbage',
    unit: 'jin',
    defaultPriceCents: 200,
  });
  await stall.create('/contacts', {kind: 'customer', name: 'Auntie Qiu'});
  await stall.create('/openings', {
    accountId: await stall.cashId(),
    amountCents: 551_234_567,
  });
  const {page, tabs} = await member('cashier');
  const {items} = await stall.read<{items: {id: string}[]}>('/members');
  const change = (body: object) =>
    stall.change(`/members/${items[1].id}`, body);
  const kept = async () => {
    const stored = await storedIn(page);
    return ['Cabbage', 'Auntie Qiu', '551234567'].filter(text =>
      stored.includes(text),
    );
  };
  await expect.poll(kept).toEqual(['Cabbage', 'Auntie Qiu', '551234567']);

  await tabs.filter({hasText: 'Cashier'}).click();
  await change({roles: ['stock']});
  await expect(tabs).toHaveText([/Home/, /Selling/, /Me/]);
  await expect.poll(kept).toEqual(['Cabbage']);

  await change({status: 'removed'});
  await expect.poll(kept).toEqual([]);
});

test('no code, token or password reaches the console, and only the token is stored, once', async ({
  app,
  page,
  server,
  stall,
}) => {
  const password = 'forty crates of leeks';
  await ok(stall.owner.put('/me/password', {password}));
  const logged: string[] = [];
  page.on('console', message =>
    logged.push(message.text(), message.location().url),
  );
  await page.goto('/');
  const code = await new SignInPage(app, server).askForCode(
    stall.owner.user.email,
  );
  await app.press('Use a password instead');
  await app.fill({Password: `${password}?`});
  await app.press('Sign in');
  await expect(app.text('The email or the password is wrong')).toBeVisible();

  await app.fill({Password: password});
  const session = page.waitForResponse('**/auth/sessions');
  await app.press('Sign in');
  const {token} = await (await session).json();
  await app.row(stall.name).click();
  await app.tabs.first().waitFor();

  const countsIn = (text: string) =>
    [code, password, token].map(secret => text.split(secret).length - 1);
  expect(countsIn(logged.join())).toEqual([0, 0, 0]);
  expect(countsIn(await storedIn(page)).slice(1)).toEqual([0, 1]);
});
