import {readFile} from 'node:fs/promises';
import {importLimits} from '@steelyard/ledger';
import {CashierPage} from '../pages/CashierPage';
import {ContactsPage} from '../pages/ContactsPage';
import {csvOf, ImportPage} from '../pages/ImportPage';
import {SalesPage} from '../pages/SalesPage';
import {StatementPage} from '../pages/StatementPage';
import {expect, test} from '../support/fixtures';
import {sheetsOf} from '../support/spreadsheets';
import {sellingCabbage} from '../support/trade';

test('a stall imports 200 customers with debts, sells to one, receives a part and shares the statement', async ({
  stall,
  owner,
}) => {
  await sellingCabbage(stall);
  const customers = Array.from(
    {length: 200},
    (_, n) => `饭店${100 + n},${13800000100 + n},"1,${100 + n}.50"`,
  );
  const file = csvOf(
    '欠款名单',
    '',
    '姓名,电话,欠款',
    ...customers,
    '合计,,"240,000.00"',
  );
  const contacts = new ContactsPage(owner);
  const importing = new ImportPage(owner);

  await contacts.open();
  await owner.row('From a spreadsheet').click();
  await importing.choose(file);
  await expect(owner.text('240,000.00')).toBeVisible();
  expect(await stall.read('/contacts')).toMatchObject({items: []});
  await owner.press('Import 200 rows');
  await expect(owner.text('200 rows were imported.')).toBeVisible();
  await importing.choose(file);
  await expect(owner.text('This file has nothing to add.')).toBeVisible();
  await owner.press('Done');
  await expect(contacts.total).toContainText(/200 of 200\D*240,000\.00/);

  await new SalesPage(owner).sell({
    customer: '饭店234',
    lines: [{product: 'Cabbage', qty: '30'}],
  });
  await contacts.openStatement('饭店234');
  await owner.press('Receive');
  await new CashierPage(owner).save('500');

  const statement = new StatementPage(owner);
  await owner.press('Share');
  await expect(statement.sheet).toHaveAccessibleName(
    /Opening balance 1,234\.50 1,234\.50.*Ticket 1 60\.00 1,294\.50.*Receipt.*-500\.00 794\.50.*饭店234 owes North Stall 794\.50/,
  );
  await owner.expectAccessible();
  const image = await statement.saveImage();
  expect(image.suggestedFilename()).toBe('Statement 饭店234.png');
  expect((await readFile(await image.path())).toString('latin1', 1, 4)).toBe(
    'PNG',
  );
});

test('the preview names each bad row and file, and only good products come in', async ({
  stall,
  owner,
  page,
}) => {
  const importing = new ImportPage(owner);
  await page.goto('/me/import/products');
  const template = await sheetsOf(await owner.download('Get the template'));
  expect(template.Products?.[0]).toEqual(
    expect.arrayContaining(['Name', 'Price']),
  );
  await owner.expectAccessible();

  await importing.choose(csvOf('x'.repeat(importLimits.bytes + 1)));
  await expect(owner.text(/may have 20000 rows and 5 MB/)).toBeVisible();
  await importing.choose(csvOf('白菜,斤'));
  await expect(owner.text(/No row has the headers/)).toBeVisible();

  await importing.choose(
    csvOf(
      '品名,单位,单价,库存,进价,产地',
      '白菜,斤,¥2,100,1.2,寿光',
      '土豆,车,1,,,',
      '洋葱,斤,时价,,,',
    ),
  );
  await expect(
    owner.text('Unit “车”: Write jin, kg, box or piece.'),
  ).toBeVisible();
  await expect(owner.text(/Price “时价”: Enter a number/)).toBeVisible();
  await expect(owner.text('These columns are left out: 产地')).toBeVisible();
  await owner.expectAccessible();
  await owner.press('Import 1 row');
  await expect(owner.text('1 row was imported.')).toBeVisible();
  expect(await stall.read('/products')).toMatchObject({
    items: [{name: '白菜', defaultPriceCents: 200}],
  });
  expect(await stall.read('/stock')).toMatchObject({
    items: [{qty: '100', valueCents: 12_000}],
  });
});

test('a list in an unclear encoding is imported in the one that the Owner chooses', async ({
  stall,
  owner,
  page,
}) => {
  await page.goto('/me/import/contacts');
  await new ImportPage(owner).choose({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Name,Balance\r\nMüller,80', 'latin1'),
  });
  await expect(
    owner.text(/encoding of this file’s text is unclear/),
  ).toBeVisible();
  await page.getByRole('radio', {name: 'GBK'}).click();
  await expect(owner.text('M黮ler')).toBeVisible();
  await page.getByRole('radio', {name: 'Western'}).click();
  await expect(owner.text('Müller')).toBeVisible();
  await owner.expectAccessible();
  await owner.press('Import 1 row');
  await expect(owner.text('1 row was imported.')).toBeVisible();
  expect(await stall.read('/contacts')).toMatchObject({
    items: [{name: 'Müller', balanceCents: 8_000}],
  });
});

test('an Owner exports the books, where a name such as =1+1 stays text', async ({
  stall,
  owner,
  page,
}) => {
  const {sell} = await sellingCabbage(stall);
  await sell(
    await stall.create('/contacts', {kind: 'customer', name: '=1+1'}),
    '30',
  );
  await page.goto('/me/export');
  const books = await sheetsOf(await owner.download('Export spreadsheet'));
  expect(Object.keys(books)).toEqual([
    'Tickets',
    'Purchases',
    'Cash entries',
    'Contacts',
    'Stock',
  ]);
  expect(books.Tickets).toContainEqual(
    expect.arrayContaining(['=1+1', 'Cabbage', 30, 60]),
  );
  await owner.expectAccessible();

  const journal = await owner.download('Export journal');
  expect(await readFile(await journal.path(), 'utf8')).toMatch(
    /assets:customers:=1\+1 +60\.00/,
  );
});
