import type {Locator} from '@playwright/test';
import {PurchasingPage} from '../pages/PurchasingPage';
import {SalesPage} from '../pages/SalesPage';
import {expect, test} from '../support/fixtures';
import {stockCabbage} from '../support/stockCabbage';

/** The second tap lands once `result` shows, as it does on a quick device. */
async function doubleTap(control: Locator, result: Locator) {
  const {mouse} = control.page();
  await control.click();
  await result.waitFor();
  await mouse.down({clickCount: 2});
  await mouse.up({clickCount: 2});
}

test('a double tap types a digit twice, but leaves the saved ticket in sight', async ({
  stall,
  owner,
}) => {
  await stockCabbage(stall);
  const sales = new SalesPage(owner);
  await sales.newTicket();
  await sales.tile('Cabbage').click();
  await sales.keypad.getByRole('button', {name: '3', exact: true}).dblclick();
  await doubleTap(owner.button('Save'), owner.button('Next ticket'));
  await expect(sales.saved).toContainText(/Ticket 1 saved.*66\.00/);
});

test('a double tap that opens the picker picks nobody', async ({
  stall,
  owner,
}) => {
  for (let number = 0; number < 9; number++) {
    await stall.create('/products', {
      name: `Leek ${number}`,
      unit: 'jin',
      defaultPriceCents: 100,
    });
  }
  await new PurchasingPage(owner).newPurchase();
  await doubleTap(owner.row('Product:'), owner.row('Leek 5'));
  await expect(owner.dialog).toBeVisible();
});

test('a double tap on a purchase’s Save does not reach Void', async ({
  stall,
  member,
}) => {
  await stockCabbage(stall);
  const keeper = await member('stock');
  const purchasing = new PurchasingPage(keeper);
  await purchasing.newPurchase();
  await purchasing.write({
    supplier: 'Supplier A',
    lines: [{product: 'Cabbage', qty: '10', cost: '1'}],
  });
  await doubleTap(keeper.button('Save'), keeper.button('Void'));
  await expect(keeper.text('Written by')).toBeVisible();
  await expect(keeper.dialog).toBeHidden();
});
