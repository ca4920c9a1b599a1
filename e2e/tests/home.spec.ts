import {SalesPage} from '../pages/SalesPage';
import {expect, test} from '../support/fixtures';
import {stockCabbage} from '../support/stockCabbage';

const sales = /Today’s sales\s*120\.00\s*2 tickets/;
const receivables =
  /Outstanding receivables\s*40\.00\s*1 customer · walk-ins owe 60\.00 more/;
const funds = /Money on hand\s*20\.00/;
const stock = /In stock\s*1 product/;

const homes = [
  {
    role: 'sales',
    tiles: [sales, receivables],
    action: 'New ticket',
    opens: /ticket-editor/,
  },
  {
    role: 'cashier',
    tiles: [sales, receivables, funds],
    action: 'Receive money',
    opens: /receipt-form/,
  },
  {
    role: 'stock',
    tiles: [stock],
    action: 'New purchase',
    opens: /purchase-form/,
  },
  {
    role: 'owner',
    tiles: [sales, receivables, funds, stock],
    action: 'New ticket',
    opens: /ticket-editor/,
  },
] as const;

for (const {role, tiles, action, opens} of homes) {
  test(`Home gives the ${role} role its figures and its main action`, async ({
    stall,
    member,
  }) => {
    const {sell} = await stockCabbage(stall);
    await sell(2000);
    await sell(0, {customerId: null});
    const app = await member(role);
    const shown = app.row(
      /^(Today’s sales|Outstanding|Money on hand|In stock)/,
    );
    await expect(shown).toHaveText([...tiles]);
    await expect(app.row(/^(New|Receive) /)).toHaveCount(
      role === 'owner' ? 3 : 1,
    );
    await app.expectAccessible();

    for (const tile of tiles) {
      await app.row(tile).click();
      await expect(shown).toHaveCount(0);
      await expect(app.text(/Buyer B|Cabbage|Cash/).first()).toBeVisible();
      await app.openTab('Home');
    }
    await app.press(action);
    await expect(app.page).toHaveURL(opens);
    await expect(app.button('Save')).toBeVisible();
  });
}

test('an empty stall is guided through its first steps, until goods arrive', async ({
  stall,
  owner,
  member,
}) => {
  const clerk = await member('sales');
  await expect(clerk.text('Ask an Owner or a stock keeper')).toBeVisible();
  await expect(owner.row('Create a fund account')).toContainText(
    'Cash is ready',
  );
  await owner.expectAccessible();

  for (const [step, Name] of [
    ['Add a product', 'Leeks'],
    ['Add a customer', 'Auntie Qiu'],
  ]) {
    await owner.row(step).click();
    await owner.fill({Name});
    await owner.press('Save');
    await expect(owner.field('Name')).toBeHidden();
    await owner.openTab('Home');
    await expect(owner.row(step)).toContainText('Done');
  }
  await owner.row('Create a fund account').click();
  await expect(owner.page).toHaveURL(/fund-account-form/);
  await owner.back();
  await expect(owner.text('Set up your stall')).toBeVisible();

  await stockCabbage(stall);
  await expect(owner.text('Set up your stall')).toBeHidden();
});

test('Home counts no customer in credit among those who owe', async ({
  stall,
  owner,
}) => {
  const {sell} = await stockCabbage(stall);
  await sell();
  const {id} = await stall.create('/contacts', {
    kind: 'customer',
    name: 'Zhao',
  });
  await stall.create('/openings', {contactId: id, amountCents: -2500});
  await expect(owner.row('Outstanding receivables')).toContainText(
    /35\.00\s*1 customer · .*25\.00/,
  );
});

test('Home counts a ticket that was written with no signal', async ({
  stall,
  owner,
  context,
}) => {
  await stockCabbage(stall);
  const till = new SalesPage(owner);
  await till.newTicket();
  await till.write({
    customer: 'Buyer B',
    lines: [{product: 'Cabbage', qty: '30'}],
  });
  await context.setOffline(true);
  await till.save();
  await owner.openTab('Home');
  await expect(owner.row('Today’s sales')).toContainText('60.00');
  await expect(owner.row('Outstanding receivables')).toContainText('60.00');
});

test('with room for them, Home’s tiles list what is behind each figure', async ({
  stall,
  owner,
  page,
}) => {
  const {sell} = await stockCabbage(stall);
  await sell(2000);
  await stall.create(`/tickets/${await sell()}/void`, {reason: 'Twice'});
  const rowsOf = (name: string) =>
    owner.screen.getByRole('group', {name}).getByRole('button');
  await page.setViewportSize({width: 390, height: 800});
  await expect(owner.row('In stock')).toContainText('1 product');
  await expect(rowsOf('On hand')).toHaveCount(0);

  await page.setViewportSize({width: 820, height: 1100});
  for (const [list, row, opens] of [
    ['Latest tickets', /^Buyer B · Ticket 1.*60\.00$/, /tickets\//],
    ['Largest debts', /^Buyer B40\.00$/, /contacts\//],
    ['Largest balances', /^Cash20\.00$/, /fund-accounts\//],
    ['On hand', /^Cabbage · Own70 jin$/, /stock-log/],
  ] as const) {
    await expect(rowsOf(list)).toHaveText([row]);
    await rowsOf(list).click();
    await expect(page).toHaveURL(opens);
    await owner.back();
  }
});
