import {randomUUID} from 'node:crypto';
import {CashierPage} from '../pages/CashierPage';
import {ContactsPage} from '../pages/ContactsPage';
import {PurchasingPage} from '../pages/PurchasingPage';
import {SalesPage} from '../pages/SalesPage';
import {SignInPage} from '../pages/SignInPage';
import {StockPage} from '../pages/StockPage';
import {SyncPage} from '../pages/SyncPage';
import {expect, test} from '../support/fixtures';

test('a new user opens a stall, buys, sells and receives, and the books agree', async ({
  app,
  page,
  server,
}) => {
  const signIn = new SignInPage(app, server);
  const [contacts, stock] = [new ContactsPage(app), new StockPage(app)];
  const [sales, cashier] = [new SalesPage(app), new CashierPage(app)];
  await page.goto('/');
  await signIn.signIn(`${randomUUID().slice(0, 8)}@example.com`);
  await signIn.createStall('North Stall', '');

  await stock.open('Products');
  await app.press('Add a product');
  await app.fill({Name: 'Cabbage'});
  await app.press('Save');
  await expect(app.row('Cabbage')).toBeVisible();
  await contacts.add('Suppliers', {Name: 'Anhui Farm'});
  await contacts.add('Customers', {Name: 'Bao'});

  const product = 'Cabbage';
  await new PurchasingPage(app).buy({
    supplier: 'Anhui Farm',
    lines: [{product, qty: '100', cost: '1.20'}],
  });
  await sales.sell({
    customer: 'Bao',
    lines: [{product, qty: '30', price: '2'}],
  });
  await sales.sell({
    lines: [{product, qty: '10', price: '2'}],
    paidInto: 'Cash',
  });
  await cashier.receive('Bao', '50');
  await new SyncPage(app).expectState('All synced');
  await page.reload();
  await app.tabs.first().waitFor();

  await stock.expectOnHand(product, '60 jin');
  await contacts.open('Customers');
  await expect(app.row('Bao')).toContainText(/(?<!\d)10\.00Owes us/);
  await contacts.open('Suppliers');
  await expect(app.row('Anhui Farm')).toContainText('120.00We owe');
  await cashier.open('Transfers');
  await expect(cashier.account('Cash')).toContainText('Cash70.00');
});
