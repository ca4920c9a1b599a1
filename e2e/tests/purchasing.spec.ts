import {CashierPage} from '../pages/CashierPage';
import {PurchasingPage} from '../pages/PurchasingPage';
import {RecordPage} from '../pages/RecordPage';
import {StockPage} from '../pages/StockPage';
import {expect, test} from '../support/fixtures';
import type {TestStall} from '../support/TestStall';

async function addCabbageFrom(stall: TestStall, kind: string, name: string) {
  const product = await stall.create('/products', {
    name: 'Cabbage',
    unit: 'jin',
    defaultPriceCents: 200,
  });
  const contact = await stall.create('/contacts', {kind, name});
  return {productId: product.id, contactId: contact.id};
}

test('check 2: an own purchase of 100 jin at 1.20 puts 100 jin in stock, and the supplier at 120.00', async ({
  stall,
  owner,
}) => {
  await addCabbageFrom(stall, 'supplier', 'Supplier A');
  const [purchasing, stock] = [new PurchasingPage(owner), new StockPage(owner)];
  await stock.expectOnHand('Cabbage', '0 jin');

  await purchasing.buy({
    supplier: 'Supplier A',
    lines: [{product: 'Cabbage', qty: '100', cost: '1.20'}],
  });
  await expect(new RecordPage(owner).fact('Total')).toHaveText('120.00');
  await owner.expectAccessible();

  await purchasing.open();
  await expect(owner.row('Supplier A')).toContainText('120.00');
  await owner.expectAccessible();
  await owner.choose('Type', 'Consignment');
  await expect(owner.text('No purchase matches')).toBeVisible();

  await stock.expectOnHand('Cabbage', '100 jin');
  await owner.openTab('Contacts', 'Suppliers');
  await expect(owner.row(/^Supplier A/)).toContainText('120.00');
});

test('a purchase names its faults, keeps what was typed, and takes a new supplier and product on the way', async ({
  stall,
  owner,
}) => {
  await addCabbageFrom(stall, 'supplier', 'Supplier A');
  const purchasing = new PurchasingPage(owner);
  await purchasing.newPurchase();
  await purchasing.write({
    lines: [
      {product: 'Cabbage', qty: '1.0005'},
      {product: 'Cabbage', qty: '７', cost: '2'},
    ],
  });
  await owner.press('Save');
  await expect(purchasing.line(1).getByRole('alert')).toHaveText([
    'This has too many decimals.',
    'This is required.',
  ]);
  await expect(purchasing.field(1, 'Quantity')).toHaveValue('1.0005');
  await owner.expectAccessible();

  await owner.press('Remove line 1');
  await owner.row('Supplier:').click();
  await owner.dialog.getByRole('searchbox').fill('Hill Farm');
  await owner.press('Add a supplier');
  await owner.press('Save');
  await expect(owner.button('Supplier: Hill Farm')).toBeVisible();
  await owner.row('Product:').click();
  await owner.dialog.getByRole('searchbox').fill('Leek');
  await owner.press('Add a product');
  await owner.choose('Unit', 'box');
  await owner.press('Save');
  await expect(owner.button('Product: Leek')).toBeVisible();
  await purchasing.save();

  await expect(owner.text('7 boxes × 2.00')).toBeVisible();
  await expect
    .poll(() => stall.read('/purchases'))
    .toMatchObject({items: [{totalCents: 1400, truckloadId: null}]});
});

test('a stock keeper who may not add a supplier is told that an Owner must', async ({
  member,
}) => {
  const keeper = await member('stock');
  await new PurchasingPage(keeper).newPurchase();
  await keeper.row('Supplier:').click();
  await keeper.dialog.getByRole('searchbox').fill('New farm');
  await expect(keeper.text('an Owner must add it')).toBeVisible();
  await expect(keeper.row('Add a supplier')).toBeHidden();
});

test('a weighed consignment is followed on its truckload’s page until it is settled', async ({
  stall,
  owner,
}) => {
  const {productId} = await addCabbageFrom(stall, 'consignor', 'Grower C');
  const [purchasing, record] = [
    new PurchasingPage(owner),
    new RecordPage(owner),
  ];
  await purchasing.buy({
    consignor: 'Grower C',
    truckload: 'Lorry T',
    lines: [
      {
        product: 'Cabbage',
        weighing: {packages: '12', gross: '486.5', tare: '1.5'},
      },
    ],
  });
  await purchasing.openTruckload('Lorry T');
  await expect(record.fact('Received')).toHaveText(/^468.5 jin.*12/);

  const truckloadId = (await stall.read<{items: [{id: string}]}>('/truckloads'))
    .items[0].id;
  await stall.create('/tickets', {
    lines: [
      {
        productId,
        truckloadId,
        qty: '250',
        unitPriceCents: 200,
        weighing: {packages: 5, grossQty: '255', tareQty: '1'},
      },
    ],
    payments: [{accountId: await stall.cashId(), cents: 50_000}],
  });
  await expect(record.fact('Sold')).toHaveText(/^250 jin.*5/);
  await owner.press('Count its goods');
  await new StockPage(owner).field('Cabbage').fill('200');
  await purchasing.save();
  await owner.back();
  await expect(record.fact('Lost')).toHaveText('18.5 jin');
  await expect(record.fact('Left')).toHaveText(/^200 jin/);

  await owner.press('Add an expense');
  await new CashierPage(owner).save('50');
  await owner.press('Change the commission');
  await owner.fill({Rate: '5'});
  await expect(
    owner.text('Commission becomes 25.00, and 425.00 is left'),
  ).toBeVisible();
  await owner.expectAccessible();
  await owner.press('Save');
  await expect(record.fact('Left to pay')).toHaveText('425.00');
  await owner.expectAccessible();

  await owner.press('Pay the consignor');
  await new CashierPage(owner).save('420');
  await owner.press('Write off what is left');
  await expect(owner.field('Amount')).toHaveValue('5.00');
  await owner.fill({Reason: 'Agreed'});
  await purchasing.save();
  await owner.back();
  await expect(record.fact('Left to pay')).toHaveText('0.00');
  await owner.back();
  await expect(owner.row('Lorry T')).toContainText('Settled');
  await owner.expectAccessible();
  await expect
    .poll(() => stall.read(`/truckloads/${truckloadId}`))
    .toMatchObject({status: 'settled', dueCents: 42_500, writtenOffCents: 500});

  const {items} = await stall.read<{items: [{id: string}]}>(
    '/commission-changes',
  );
  await owner.page.goto(`/selling/commission-changes/${items[0].id}`);
  await expect(record.fact('Rate')).toHaveText('5%');
  await owner.expectAccessible();
});

test('more goods can join a truckload, but not one that a void has left empty', async ({
  stall,
  member,
}) => {
  const {productId, contactId} = await addCabbageFrom(
    stall,
    'consignor',
    'Grower C',
  );
  await stall.create('/purchases', {
    type: 'consignment',
    contactId,
    truckload: {id: crypto.randomUUID(), label: 'Lorry T'},
    lines: [{productId, qty: '50'}],
  });
  const keeper = await member('stock');
  const [purchasing, record] = [
    new PurchasingPage(keeper),
    new RecordPage(keeper),
  ];
  const consignment = {
    consignor: 'Grower C',
    lines: [{product: 'Cabbage', qty: '10'}],
  };
  await purchasing.buy({...consignment, truckload: 'Lorry X'});
  await record.void('Same lorry');

  await purchasing.newPurchase();
  await purchasing.write(consignment);
  await keeper.row('Truckload:').click();
  await expect(keeper.row('Lorry')).toHaveText(/^Lorry T/);
  await keeper.row('Lorry').click();
  await purchasing.save();
  await keeper.row('Lorry T').click();
  await expect(record.fact('Received')).toHaveText('60 jin');
  await expect(keeper.text(/Net sales|Pay the consignor/)).toHaveCount(0);
});

test('voiding a purchase offers to void the write-off that followed, and leaves its payment as an advance', async ({
  stall,
  owner,
}) => {
  const {productId, contactId} = await addCabbageFrom(
    stall,
    'supplier',
    'Supplier A',
  );
  const buyAndPay = async (
    qty: string,
    paidCents: number,
    oddCents: number,
  ) => {
    await stall.create('/purchases', {
      type: 'own',
      contactId,
      lines: [{productId, qty, unitCostCents: 100}],
    });
    await stall.create('/cash-entries', {
      category: 'purchase',
      contactId,
      amountCents: paidCents,
      fromAccountId: await stall.cashId(),
    });
    await stall.create('/write-offs', {
      contactId,
      amountCents: oddCents,
      reason: 'Odd cents',
    });
  };
  await buyAndPay('10.2', 1000, 20);
  await buyAndPay('120.5', 12_000, 50);

  await new PurchasingPage(owner).open();
  await owner.row('120.50').click();
  await new RecordPage(owner).void('Sent back', async () => {
    const offer = owner.dialog.getByRole('checkbox');
    await expect(offer).toContainText('Also void the write-off of 0.50');
    await offer.click();
    await owner.expectAccessible();
  });
  await expect
    .poll(() => stall.read(`/contacts/${contactId}`))
    .toMatchObject({balanceCents: -12_000});
  await new StockPage(owner).expectOnHand('Cabbage', '10.2 jin');
});

test('purchases are looked up by product, supplier and date', async ({
  stall,
  owner,
}) => {
  const {productId, contactId} = await addCabbageFrom(
    stall,
    'supplier',
    'Supplier A',
  );
  const leek = await stall.create('/products', {
    name: 'Leek',
    unit: 'box',
    defaultPriceCents: 900,
  });
  const farm = await stall.create('/contacts', {
    kind: 'supplier',
    name: 'Hill Farm',
  });
  const buy = (from: string, what: string, qty: string, daysAgo = 0) =>
    stall.create('/purchases', {
      type: 'own',
      contactId: from,
      lines: [{productId: what, qty, unitCostCents: 150}],
      occurredAt: new Date(Date.now() - daysAgo * 86_400_000).toISOString(),
    });
  await buy(contactId, productId, '1', 20);
  await buy(contactId, productId, '2');
  await buy(farm.id, productId, '3');
  await buy(contactId, leek.id, '4');

  await new StockPage(owner).open('Purchase lookup');
  const found = owner.row(/\d (jin|box)/);
  await expect(found).toHaveCount(4);
  await owner.press('All products');
  await owner.row('Cabbage').click();
  await expect(found).toHaveCount(3);
  await owner.press('From anyone');
  await owner.row('Supplier A').click();
  await expect(found).toHaveCount(2);
  await owner.press('All days');
  await owner.press('Last 7 days');
  await expect(found).toHaveText([/Cabbage 2 jin × 1.50/]);
  await owner.expectAccessible();
});
