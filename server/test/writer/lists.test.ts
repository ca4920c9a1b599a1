import {randomUUID} from 'node:crypto';
import {openStall} from '@steelyard/dev';
import {ok, testServer} from '../support';

const server = testServer();
let stall, owner, tickets, ids;

const post = (path, fields) =>
  ok(owner.post(stall.path + path, {...fields, id: randomUUID()}));

/** Reads a list one row a page, so that every filter meets the cursor too. */
async function listed(path, field) {
  const values = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(
      owner.get(`${stall.path}${path}&limit=1&cursor=${cursor}`),
    );
    values.push(...page.items.map(item => item[field]));
    cursor = page.next;
  }
  return values;
}

beforeAll(async () => {
  owner = await server.signIn();
  stall = await openStall(owner);
  const [cash] = (await ok(owner.get(`${stall.path}/fund-accounts`))).items;
  const {customerId, lines} = stall.ticket();
  const [{productId}] = lines;
  const paying = cents => ({payments: [{accountId: cash.id, cents}]});
  const free = {discountCents: 6000};
  tickets = [];
  for (const fields of [
    ...[{}, paying(1000), paying(6000), paying(6000)],
    ...[free, free, {customerId: null}],
  ]) {
    tickets.push(await post('/tickets', {...stall.ticket(), ...fields}));
  }
  for (const {id} of [tickets[3], tickets[5]]) {
    await post(`/tickets/${id}/void`, {reason: 'Wrong customer'});
  }

  const supplier = await post('/contacts', {kind: 'supplier', name: 'A'});
  const leek = await post('/products', {
    name: 'Leek',
    unit: 'kg',
    defaultPriceCents: 1,
  });
  for (const bought of [[productId, productId, leek.id], [leek.id]]) {
    await post('/purchases', {
      type: 'own',
      contactId: supplier.id,
      lines: bought.map(id => ({productId: id, qty: '1', unitCostCents: 100})),
    });
  }
  const expense = {category: 'daily', amountCents: 5, fromAccountId: cash.id};
  await post('/cash-entries', expense);
  ids = {customerId, productId, leekId: leek.id};
});

test.each([
  ['status=unpaid', [7, 1]],
  ['status=partial', [2]],
  ['status=owing', [7, 2, 1]],
  ['status=paid', [5, 3]],
  ['status=void', [6, 4]],
  ['q=王', [6, 5, 4, 3, 2, 1]],
  ['q=王&status=owing', [2, 1]],
  ['q=7', [7]],
  ['q=7&status=paid', []],
  ['q=nobody', []],
  ['status=owing&to=2001-01-01', []],
])('the tickets with %s are %j', async (query, numbers) => {
  expect(await listed(`/tickets?${query}`, 'number')).toEqual(numbers);
});

test('a range that runs backward is refused', async () => {
  const path = `${stall.path}/tickets?from=2027-01-07&to=2027-01-06`;
  expect((await owner.get(path)).body.code).toBe('invalid');
});

test('a ticket is found by its slip code, and among its customer’s debts', async () => {
  const code = tickets[1].slipCode.toLowerCase();
  expect(await listed(`/tickets?q=${code}`, 'number')).toEqual([2]);
  const debts = `/tickets?customerId=${ids.customerId}&status=owing`;
  expect(await listed(debts, 'number')).toEqual([2, 1]);
});

test('a purchase is listed once for each product that it brought', async () => {
  const totals = query => listed(`/purchases?${query}`, 'totalCents');
  expect(await totals(`productId=${ids.productId}`)).toEqual([300]);
  expect(await totals(`productId=${ids.leekId}&type=own`)).toEqual([100, 300]);
  expect(await totals('type=consignment')).toEqual([]);
});

test('an expense is found among the receipts', async () => {
  const amounts = query => listed(`/cash-entries?${query}`, 'amountCents');
  expect(await amounts('kind=payment')).toEqual([5]);
  expect(await amounts('category=daily')).toEqual([5]);
  expect(await amounts('kind=receipt')).toEqual([6000, 6000, 1000]);
});

test('a search that fits several customers lists all their tickets, newest first', async () => {
  const namesakes = [];
  for (const name of ['Li one', 'Li two', 'Li three']) {
    namesakes.push(await post('/contacts', {kind: 'customer', name}));
  }
  const sold = [];
  for (const [index, who] of [1, 2, 1, 0, 2, 0, 0, 0, 0].entries()) {
    const {id} = await post('/tickets', {
      ...stall.ticket(),
      customerId: namesakes[who].id,
      occurredAt: `2026-03-${10 + index}T05:00:00+08:00`,
    });
    sold.unshift(id);
  }
  expect(await listed('/tickets?q=li', 'id')).toEqual(sold);
});
