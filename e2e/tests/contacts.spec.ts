import {ContactsPage} from '../pages/ContactsPage';
import {windowOf} from '../support/browser';
import {expect, test} from '../support/fixtures';
import {sellingCabbage} from '../support/trade';

test('customers say who owes what and for how long, and can be searched and sorted', async ({
  stall,
  owner,
}) => {
  const {sell} = await sellingCabbage(stall);
  const customer = (name: string, phone?: string) =>
    stall.create('/contacts', {kind: 'customer', name, phone});
  await sell(await customer('张记饭店'), '30', {daysAgo: 12});
  await sell(await customer('老王', '138 0013 8000'), '100', {daysAgo: 1});
  await stall.create('/openings', {
    contactId: (await customer('陈姐')).id,
    amountCents: -1000,
  });

  const contacts = new ContactsPage(owner);
  await contacts.open();
  await expect(contacts.rows).toHaveText([
    /陈姐.*-10\.00Paid ahead/,
    /老王.*200\.00Owes us · 1 day/,
    /张记饭店.*60\.00Owes us · 12 days/,
  ]);
  await expect(contacts.total).toContainText(/Total owed to us.*\D250\.00/);
  await owner.expectAccessible();

  await owner.choose('Sort by', 'Balance');
  await expect(contacts.rows).toHaveText([/老王/, /张记/, /陈姐/]);
  await owner.choose('Sort by', 'Oldest debt');
  await expect(contacts.rows).toHaveText([/张记/, /老王/, /陈姐/]);

  await contacts.search('zjfd');
  await expect(contacts.rows).toHaveText([/张记饭店/]);
  await contacts.search('00138');
  await expect(contacts.rows).toHaveText([/老王/]);
  await contacts.search('小刘');
  await owner.press('Add a customer');
  await expect(owner.field('Name')).toHaveValue('小刘');

  await contacts.open('Staff');
  await expect(owner.row('Owner')).toContainText('You');
});

test('a debt from the old books has no age and counts as the oldest, until it is paid', async ({
  stall,
  owner,
}) => {
  const {sell} = await sellingCabbage(stall);
  const customer = (name: string) =>
    stall.create('/contacts', {kind: 'customer', name});
  await sell(await customer('Chen'), '30', {daysAgo: 90});
  const wang = await customer('Wang');
  await sell(wang, '10', {daysAgo: 3});
  await stall.create('/openings', {contactId: wang.id, amountCents: 5000});

  const contacts = new ContactsPage(owner);
  await contacts.open();
  await owner.choose('Sort by', 'Oldest debt');
  await expect(contacts.rows).toHaveText([
    /Wang.*Owes us · from old books/,
    /Chen.*Owes us · 90 days/,
  ]);

  await stall.create('/cash-entries', {
    category: 'total_debt',
    contactId: wang.id,
    toAccountId: await stall.cashId(),
    amountCents: 5000,
  });
  await expect(contacts.rows).toHaveText([/Chen/, /Wang.*Owes us · 3 days/]);
});

test('a second 老王 gets a warning, an opening balance and then a name of his own', async ({
  owner,
}) => {
  const contacts = new ContactsPage(owner);
  await contacts.open('Suppliers');
  await expect(owner.text('No suppliers yet')).toBeVisible();
  await owner.expectAccessible();
  await contacts.add('Suppliers', {Name: '老王', Phone: '13800138000'});

  await owner.press('Add');
  await owner.fill({Name: '老 王'});
  await expect(
    owner.text(/already in use: Supplier 老王 13800138000/),
  ).toBeVisible();
  await owner.expectAccessible();
  await owner.screen.getByRole('switch', {name: 'Opening balance'}).click();
  await owner.press('Save');
  await owner.fill({'We owed them': '80'});
  await owner.press('Save');
  await expect(contacts.total).toContainText(/Total we owe.*\D80\.00/);

  await owner.row('老 王').click();
  await owner.press('Edit');
  await expect(owner.row('Opening balance')).toContainText('80.00');
  await owner.fill({Name: '寿光老王'});
  await expect(owner.text(/already in use/)).toBeHidden();
  await owner.press('Save');
  await expect(
    owner.screen.getByRole('heading', {name: '寿光老王'}),
  ).toBeVisible();
  await contacts.open('Suppliers');
  await expect(owner.row('寿光老王')).toContainText(
    '80.00We owe · from old books',
  );
});

test('an archived customer leaves the list, stays in the total and can be brought back', async ({
  stall,
  owner,
  context,
}) => {
  const {sell} = await sellingCabbage(stall);
  await stall.create('/contacts', {kind: 'customer', name: 'Chen'});
  await sell(
    await stall.create('/contacts', {kind: 'customer', name: 'Wang'}),
    '30',
  );
  const contacts = new ContactsPage(owner);
  await contacts.open();
  await expect(contacts.total).toContainText('60.00');

  await contacts.actOn('Wang', 'Archive');
  await expect(contacts.rows).toHaveText([/Chen/]);
  await owner.toast.getByRole('button', {name: 'Undo'}).click();
  await expect(contacts.rows).toHaveText([/Chen/, /Wang/]);

  await contacts.actOn('Wang', 'Archive');
  await owner.screen.getByRole('checkbox', {name: 'Archived (1)'}).click();
  await expect(contacts.rows).toHaveText([/WangArchived60\.00/]);
  await expect(contacts.total).toContainText('60.00');
  await contacts.actOn('Wang', 'Restore');
  await expect(contacts.rows).toHaveText([/Chen/, /Wang60\.00/]);

  await context.setOffline(true);
  await contacts.actOn('Chen', 'Archive');
  await expect(owner.toast).toContainText('Not saved. No connection');
  await expect(contacts.rows).toHaveCount(2);
});

test.describe('on a touch screen', () => {
  test.use(windowOf(390));

  test('a swipe to the left uncovers Archive on that row alone, and opens nothing', async ({
    stall,
    owner,
  }) => {
    for (const name of ['Chen', 'Wang']) {
      await stall.create('/contacts', {kind: 'customer', name});
    }
    const contacts = new ContactsPage(owner);
    await contacts.open();
    await expect(contacts.rows).toHaveCount(2);
    await expect(owner.button('Archive')).toHaveCount(0);

    await contacts.swipeLeft(owner.row('Chen'));
    await expect(owner.button('Archive')).toHaveCount(1);
    await contacts.swipeLeft(owner.row('Wang'));
    await expect(owner.button('Archive')).toHaveCount(1);
    await owner.button('Archive').tap();
    await expect(owner.toast).toContainText('Wang is archived');
    await expect(contacts.rows).toHaveText([/Chen/]);
    await expect(owner.button('Archive')).toHaveCount(0);
  });
});

test('a clerk reads customers’ statements and sells to them, and sees no supplier’s balance', async ({
  stall,
  member,
}) => {
  const {sell} = await sellingCabbage(stall);
  await sell(
    await stall.create('/contacts', {
      kind: 'customer',
      name: 'Wang',
      phone: '13800138000',
    }),
    '30',
  );
  const farm = await stall.create('/contacts', {
    kind: 'supplier',
    name: 'Farm',
    phone: '0536-5221234',
  });
  await stall.create('/openings', {contactId: farm.id, amountCents: 8000});
  const clerk = await member('sales');
  const contacts = new ContactsPage(clerk);

  await contacts.openStatement('Wang');
  await expect(clerk.row('Ticket 1')).toContainText('Balance 60.00');
  await expect(clerk.button(/^(New ticket|Call)$/)).toHaveCount(2);
  await expect(clerk.button(/^(Receive|Write off|Edit|Archive)$/)).toHaveCount(
    0,
  );

  await contacts.open('Suppliers');
  await expect(clerk.row('Farm')).toHaveText('Farm0536-5221234');
  await expect(clerk.button(/^(Add|Archive)$/)).toHaveCount(0);
  await expect(clerk.screen.getByRole('tab', {name: 'Staff'})).toBeHidden();
  await clerk.row('Farm').click();
  await expect(clerk.button('Call')).toBeVisible();
  await expect(clerk.button('Share')).toBeHidden();
});
