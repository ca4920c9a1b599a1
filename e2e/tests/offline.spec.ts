import type {Ticket} from '@steelyard/ledger';
import {App} from '../pages/App';
import {SalesPage} from '../pages/SalesPage';
import {SyncPage} from '../pages/SyncPage';
import {expect, test} from '../support/fixtures';
import type {TestStall} from '../support/TestStall';

const cabbage = (qty: string) => ({
  customer: 'Bao',
  lines: [{product: 'Cabbage', qty}],
});

const posted = async (stall: TestStall) =>
  (await stall.read<{items: Ticket[]}>('/tickets')).items.map(ticket => [
    ticket.number,
    ticket.totalCents,
  ]);

test.beforeEach(async ({stall}) => {
  await stall.create('/products', {
    name: 'Cabbage',
    unit: 'jin',
    defaultPriceCents: 200,
  });
  await stall.create('/contacts', {kind: 'customer', name: 'Bao'});
});

test.describe('kept by its service worker', () => {
  test.use({serviceWorkers: 'allow'});

  test('check 10: a ticket written offline is pending, outlasts a reload, and gets its number on reconnecting', async ({
    owner,
    stall,
    page,
    context,
  }) => {
    const [sales, sync] = [new SalesPage(owner), new SyncPage(owner)];
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await context.setOffline(true);
    await sync.expectState('Offline');
    await sales.sell(cabbage('30'));
    await page.reload();

    await expect(owner.row(/Slip \w{6}/)).toContainText('60.00');
    await expect(owner.text('Pending sync')).toBeVisible();
    await sync.open('1 pending');
    await expect(owner.row(/Slip \w{6} · Bao/)).toContainText(
      'Cabbage 30 jin × 2.00',
    );
    await owner.expectAccessible();
    await owner.back();
    expect(await posted(stall)).toEqual([]);

    await context.setOffline(false);
    await expect(owner.row('Ticket 1')).toContainText('60.00');
    await expect(owner.text('Pending sync')).toHaveCount(0);
    expect(await posted(stall)).toEqual([[1, 6000]]);
  });
});

test("two tabs lose nothing of each other's", async ({
  owner,
  stall,
  server,
  context,
}) => {
  server.switches.fail({with: 'timeout', path: `${stall.id}/batch`});
  await new SalesPage(owner).sell(cabbage('1'));

  const second = new App(await context.newPage());
  await second.page.goto('/');
  await second.press('Use here');
  await expect(owner.text('Steelyard is open in another tab')).toBeVisible();
  await owner.expectAccessible();
  await new SalesPage(second).sell(cabbage('2'));
  await new SyncPage(second).expectState('2 pending');

  await second.page.close();
  await new SyncPage(owner).expectState('2 pending');
  server.switches.clear();
  await new SyncPage(owner).expectState('All synced');
  expect(await posted(stall)).toEqual([
    [2, 400],
    [1, 200],
  ]);
});

test('a ticket that the storage cannot take stays in the editor, which says so', async ({
  owner,
  stall,
  page,
}) => {
  const sales = new SalesPage(owner);
  await sales.newTicket();
  await sales.write(cabbage('30'));
  const mend = await page.evaluateHandle(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await owner.press('Save');
  await expect(owner.text('This device could not store it')).toBeVisible();
  await expect(sales.total).toContainText('60.00');

  await mend.evaluate(restore => Boolean(restore()));
  await sales.save();
  await expect.poll(() => posted(stall)).toEqual([[1, 6000]]);
});

test('refused tickets wait in Pending sync: one is corrected, and one knowingly discarded', async ({
  owner,
  stall,
  server,
}) => {
  const [sales, sync] = [new SalesPage(owner), new SyncPage(owner)];
  server.switches.fail({with: 403, path: `${stall.id}/batch`});
  await sales.sell(cabbage('30'));
  await sales.sell(cabbage('40'));
  await sync.open('2 refused');
  server.switches.clear();

  await expect(owner.row('80.00')).toContainText('No permission');
  await owner.row('80.00').click();
  await owner.press('Discard');
  await expect(owner.text('will never be in the books')).toBeVisible();
  await owner.expectAccessible();
  await owner.press('Discard');

  await owner.row('60.00').click();
  await owner.press('Correct');
  await sales.addLine({product: 'Cabbage', qty: '5'});
  await owner.press('Save');
  await expect.poll(() => posted(stall)).toEqual([[1, 7000]]);
  await sales.open();
  await sync.expectState('All synced');
});

test('after the close, one ticket waits for the Owner, and one goes to the next day', async ({
  owner,
  member,
  stall,
}) => {
  const clerk = await member('sales');
  const sales = new SalesPage(clerk);
  const {day} = await stall.read<{day: string}>('/settlements/preview');
  await stall.create('/settlements', {day, lines: []});
  await sales.newTicket();
  await sales.write(cabbage('30'));
  await sales.save();
  await expect(sales.saved).toContainText('Waiting for an Owner');

  await clerk.toggle('Enter for the next day').click();
  await sales.write(cabbage('5'));
  await sales.save();
  await expect.poll(() => posted(stall)).toEqual([[1, 1000]]);
  await sales.open();
  await expect(clerk.row(/Ticket 1 · for \d/)).toBeVisible();
  await expect(clerk.text('Waiting for an Owner')).toBeVisible();

  await owner.row('1 record needs your approval').click();
  await expect(owner.text('Cabbage 30 jin × 2.00')).toBeVisible();
  await owner.expectAccessible();
  await owner.press('Approve');
  await expect(owner.text('Nothing waits for approval')).toBeVisible();
  await new SyncPage(clerk).expectState('All synced');
  expect(await posted(stall)).toEqual([
    [1, 1000],
    [1, 6000],
  ]);
});
