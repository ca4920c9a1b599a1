import {randomUUID} from 'node:crypto';
import type {Ticket} from '@steelyard/ledger';
import {SalesPage} from '../pages/SalesPage';
import {expect, test} from '../support/fixtures';
import {stockCabbage} from '../support/stockCabbage';
import type {TestStall} from '../support/TestStall';

const posted = (stall: TestStall) =>
  expect.poll(
    async () => (await stall.read<{items: Ticket[]}>('/tickets')).items,
  );

test('check 3: 30 jin at 2.00 on credit takes five taps, leaves 60.00 owed and 70 in stock', async ({
  stall,
  member,
}) => {
  const {books} = await stockCabbage(stall);
  const clerk = await member('sales');
  const sales = new SalesPage(clerk);
  await sales.open();
  const tapped = await clerk.page.evaluateHandle(() => {
    const texts: string[] = [];
    addEventListener(
      'click',
      ({target}) => texts.push((target as Element).textContent),
      true,
    );
    return texts;
  });

  await clerk.press('New ticket');
  await clerk.press('Buyer B');
  await sales.addLine({product: 'Cabbage', qty: '30', price: '2.00'});
  await sales.save();

  const taps = (await tapped.jsonValue()).filter(text => !/^[\d.]$/.test(text));
  expect(taps).toHaveLength(5);
  await expect(sales.saved).toContainText(/Ticket 1 saved.*Owes 60\.00/);
  await clerk.expectAccessible();
  await clerk.back();
  await expect(clerk.row('Ticket 1')).toContainText(/Buyer B.*60\.00Unpaid/);
  expect(await books()).toEqual({stock: '70', owedCents: 6000, cashCents: 0});
  await clerk.press('Stock');
  await expect(clerk.text('70 jin')).toBeVisible();
  await clerk.expectAccessible();
});

test.describe('with a keyboard', () => {
  test.use({hasTouch: false});

  test('a three-line ticket is written without the mouse', async ({
    stall,
    owner,
    page,
  }) => {
    await stall.create('/contacts', {kind: 'customer', name: '老李'});
    const wang = await stall.create('/contacts', {
      kind: 'customer',
      name: '老王',
    });
    for (const name of ['白菜', '菠菜', '土豆']) {
      await stall.create('/products', {
        name,
        unit: 'jin',
        defaultPriceCents: 200,
      });
    }
    const sales = new SalesPage(owner);
    const {keyboard} = page;
    await sales.open();

    await keyboard.press('F2');
    await expect(sales.tile('土豆')).toBeVisible();
    await keyboard.press('F2');
    await expect(owner.dialog.getByRole('searchbox')).toBeFocused();
    await keyboard.type('lw');
    await expect(owner.row('老李')).toBeHidden();
    await expect(owner.row('老王')).toBeVisible();
    await keyboard.type('\nbc\n30\n\nbc');
    await keyboard.press('ArrowRight');
    await keyboard.type('\n0.7\n0.45\ntd\n');
    await keyboard.press('F7');
    await keyboard.type('12\n486.5\n1.5\n1.38\n');
    await expect(sales.lines).toHaveText([
      /白菜.*60\.00/,
      /菠菜.*0\.32/,
      /土豆.*468\.5 jin.*646\.53/,
    ]);

    await keyboard.press('F4');
    await keyboard.type('6,85');
    await keyboard.press('Control+Enter');
    await expect(owner.text('This could mean two numbers')).toBeVisible();
    await keyboard.type('6.85');
    await keyboard.press('F8');
    await keyboard.press('Control+Enter');
    await posted(stall).toMatchObject([
      {customerId: wang.id, totalCents: 70_000, status: 'paid'},
    ]);
  });
});

test('a ticket put aside, and one that was being typed, both survive a reload', async ({
  stall,
  owner,
  page,
}) => {
  await stockCabbage(stall);
  const sales = new SalesPage(owner);
  await sales.newTicket();
  await sales.write({
    customer: 'Buyer B',
    lines: [{product: 'Cabbage', qty: '30'}],
  });
  await owner.press('Put aside');
  await expect(owner.row('60.00')).toContainText('Buyer B');
  await sales.addLine({product: 'Cabbage', qty: '7'});
  await owner.expectAccessible();

  await page.reload();
  await expect(owner.row('14.00')).toContainText('Walk-in');
  await owner.expectAccessible();
  await owner.row('60.00').click();
  await sales.save();
  await owner.back();
  await owner.row('14.00').click();
  await owner.press('Discard ticket');
  await owner.press('Discard');
  await expect(sales.total).toContainText('0 lines');
  await owner.back();
  await expect(owner.row('Ticket 1')).toContainText('60.00');
  await expect(owner.text('Put aside')).toBeHidden();
});

test('a weighed line from a truckload warns beyond stock, and is paid into two accounts', async ({
  stall,
  owner,
}) => {
  const {productId, cashId} = await stockCabbage(stall);
  const truckload = {id: randomUUID(), label: 'Truck 7'};
  const grower = await stall.create('/contacts', {
    kind: 'consignor',
    name: 'C',
  });
  await stall.create('/purchases', {
    type: 'consignment',
    contactId: grower.id,
    truckload,
    lines: [{productId, qty: '400'}],
  });
  const wallet = await stall.create('/fund-accounts', {
    name: 'Wallet',
    kind: 'wallet',
  });
  const sales = new SalesPage(owner);
  await sales.newTicket();
  await sales.tile('Cabbage', 'Truck 7').click();
  await owner.press('Save');
  await expect(owner.text('This is required.')).toBeVisible();
  await owner.screen.getByRole('checkbox', {name: 'Weigh'}).click();
  await sales.figures('12', '486.5', '1.5', '1.38');
  await expect(owner.text('Only 400 jin in stock').first()).toBeVisible();
  await owner.press('Discount');
  await owner.press('640.00');

  await owner.press('Split');
  await sales.digits('1000');
  await owner.press('Save');
  await expect(
    owner.text('The payments are more than the total.'),
  ).toBeVisible();
  await owner.expectAccessible();
  await sales.digits('100');
  await sales.figure('Wallet').click();
  await owner.press('Fill in the rest');
  await sales.save();
  await posted(stall).toMatchObject([
    {
      lines: [
        {truckloadId: truckload.id, qty: '468.5', weighing: {packages: 12}},
      ],
      discountCents: 653,
      payments: [
        {accountId: cashId, cents: 10_000},
        {accountId: wallet.id, cents: 54_000},
      ],
    },
  ]);
});

test('the open line shows its total, with the keypad and Save in view on a small phone', async ({
  stall,
  owner,
  page,
}) => {
  await stockCabbage(stall);
  await page.setViewportSize({width: 360, height: 640});
  const sales = new SalesPage(owner);
  await sales.newTicket();
  await sales.addLine({product: 'Cabbage', qty: '30', price: '2.5'});
  for (const part of [
    owner.text('Line total 75.00'),
    sales.keypad,
    owner.button('Save'),
  ]) {
    await expect(part).toBeInViewport({ratio: 1});
  }
});

test("the price starts at the customer's last, else at the lot's last", async ({
  stall,
  owner,
}) => {
  const {productId, sell} = await stockCabbage(stall);
  const at = (unitPriceCents: number) => [
    {productId, qty: '1', unitPriceCents},
  ];
  await sell(0, {lines: at(180)});
  await sell(0, {lines: at(230), customerId: null});
  const sales = new SalesPage(owner);
  await sales.open();
  await expect(owner.row('Ticket 2')).toBeVisible();
  await owner.press('New ticket');
  await sales.addLine({product: 'Cabbage', qty: '10'});
  await expect(sales.total).toContainText('23.00');
  await owner.press('Buyer B');
  await expect(sales.total).toContainText('18.00');
  await expect(owner.text('Owes 1.80')).toBeVisible();
});

test('a new customer and a new product are added inside the ticket, with no signal', async ({
  stall,
  owner,
  context,
}) => {
  const sales = new SalesPage(owner);
  await sales.newTicket();
  await owner.row('Customer:').click();
  await context.setOffline(true);
  await owner.dialog.getByRole('searchbox').fill('Mrs Zhao');
  await owner.press('Add a customer');
  await owner.press('Save');
  await expect(owner.button('Customer: Mrs Zhao')).toBeVisible();
  await owner.screen.getByRole('searchbox').fill('Leek');
  await owner.press('Add a product');
  await owner.fill({'Default price': '3'});
  await owner.press('Save');
  await sales.digits('5');
  await sales.save();
  await expect(sales.saved).toContainText(/Slip \w{6} saved.*Pending sync/);

  await context.setOffline(false);
  await expect(sales.saved).toContainText(/Ticket 1 savedMrs Zhao/);
  await posted(stall).toMatchObject([{totalCents: 1500}]);
});

test('a removed line can be put back, and a paper slip offers its time to the next', async ({
  stall,
  owner,
}) => {
  await stockCabbage(stall);
  const sales = new SalesPage(owner);
  await sales.newTicket();
  await owner.press('When: now');
  await owner.fill({Time: '00:00'});
  await owner.press('Done');
  await sales.addLine({product: 'Cabbage', qty: '30'});
  await owner.press('Remove line');
  await expect(sales.total).toContainText('0 lines');
  await owner.press('Put Cabbage back');
  await sales.save();
  await owner.press(/^Another for/);
  await sales.addLine({product: 'Cabbage', qty: '1'});
  await sales.save();

  const occurredAt = expect.stringContaining('T16:00:00');
  await posted(stall).toMatchObject([
    {totalCents: 200, occurredAt},
    {totalCents: 6000, occurredAt},
  ]);
});
