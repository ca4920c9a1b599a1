import {randomUUID as id} from 'node:crypto';
import {derivedId} from '@steelyard/ledger';
import {testMarket, type TestStall} from './support/market';

const market = testMarket();
let stall: TestStall;
let phone;

beforeEach(async () => {
  stall = await market.newStall();
  phone = await stall.phoneOf(['owner']);
});

test('of two transfers of 300.00 out of 500.00, one posts and one is refused', async () => {
  await stall.post('/openings', {
    id: id(),
    accountId: stall.cashId,
    amountCents: 50000,
  });
  const phones = [phone, await stall.phoneOf(['cashier'])];
  await Promise.all(
    phones.map(each => each.do.save('cashEntry', stall.transfer(30000))),
  );
  await Promise.all(phones.map(each => each.do.sendNow()));
  await Promise.all(phones.map(each => each.do.sendNow()));

  expect(phones.flatMap(each => each.queue)).toMatchObject([
    {sync: 'refused', rejection: {problem: {code: 'insufficient_funds'}}},
  ]);
  expect(phones.map(each => each.balanceOf(stall.cashId))).toEqual([
    20000, 20000,
  ]);
});

test('the second of five is refused: four post, and it stays with its reason until corrected', async () => {
  const transfer = stall.transfer(99900);
  const paid = {payments: [{accountId: stall.cashId, cents: 200}]};
  phone.goOffline();
  await phone.do.save('ticket', stall.ticket('1', paid));
  await phone.do.save('cashEntry', transfer);
  for (const qty of ['2', '3', '4']) {
    await phone.do.save('ticket', stall.ticket(qty));
  }
  phone.goOnline();
  await phone.until(() => phone.syncStates === 'refused');
  await phone.restart();
  await phone.do.sendNow();

  expect(
    (await stall.postedTickets()).map(each => [each.number, each.lines[0].qty]),
  ).toEqual([
    [4, '4'],
    [3, '3'],
    [2, '2'],
    [1, '1'],
  ]);
  expect(phone.queue).toMatchObject([
    {id: transfer.id, rejection: {problem: {code: 'insufficient_funds'}}},
  ]);
  expect(phone.balanceOf(stall.bankId)).toBe(0);

  await phone.do.save('cashEntry', {...transfer, amountCents: 200});
  await phone.sent();
  expect(phone.balanceOf(stall.bankId)).toBe(200);
});

describe('a ticket for a new customer whom the clerk may not add', () => {
  let clerk, customer, ticket;

  beforeEach(async () => {
    clerk = await stall.phoneOf(['sales']);
    customer = {id: id(), kind: 'customer', name: 'Little Li'};
    ticket = stall.ticket('5', {customerId: customer.id});
    clerk.goOffline();
    await clerk.do.save('contact', customer);
    await clerk.do.save('ticket', ticket);
    await clerk.do.save('ticket', stall.ticket('7'));
    clerk.goOnline();
    await clerk.do.sendNow();
  });

  test('waits while the rest go on, and follows once the customer is let in', async () => {
    expect(clerk.queue.map(entry => entry.sync)).toEqual([
      'refused',
      'pending',
    ]);
    expect(await stall.postedTickets()).toHaveLength(1);

    await stall.patch('', {staffAddContacts: true});
    await clerk.do.retry([customer.id]);
    await clerk.sent();
    expect(clerk.balanceOf(customer.id)).toBe(1000);
  });

  test('is kept for correction when the customer is discarded', async () => {
    await clerk.do.discard(ticket.id);
    await clerk.do.discard(customer.id);
    expect(clerk.queue).toMatchObject([
      {id: ticket.id, rejection: {by: 'orphaned'}},
    ]);

    await clerk.do.save('ticket', {...ticket, customerId: stall.customerId});
    await clerk.sent();
    expect(clerk.balanceOf(stall.customerId)).toBe(2400);
  });
});

test('a rewritten ticket is not posted when the void before it is refused', async () => {
  const clerk = await stall.phoneOf(['sales']);
  await clerk.do.save('ticket', stall.ticket('30'));
  await clerk.sent();
  const [old] = clerk.tickets;
  clerk.goOffline();
  await clerk.do.saveTogether([
    {voids: old, request: {id: id(), reason: 'Wrong weight'}},
    {kind: 'ticket', request: stall.ticket('3')},
  ]);
  await stall.post('/cash-entries', {
    id: id(),
    category: 'ticket',
    ticketIds: [old.id],
    amountCents: 6000,
    toAccountId: stall.cashId,
  });
  clerk.goOnline();
  await clerk.do.sendNow();

  expect(clerk.queue.map(entry => entry.sync)).toEqual(['refused', 'pending']);
  expect(await stall.postedTickets()).toMatchObject([
    {id: old.id, status: 'paid'},
  ]);
});

test("a payment on a consignor's opening balance waits while that opening is refused", async () => {
  const contactId = id();
  await stall.post('/contacts', {
    id: contactId,
    kind: 'consignor',
    name: 'Grower',
  });
  await phone.do.sendNow();
  phone.goOffline();
  const opening = {id: id(), contactId, amountCents: 5000};
  await phone.do.save('opening', opening);
  await phone.do.save('cashEntry', {
    id: id(),
    category: 'consignor',
    truckloadId: derivedId(opening.id, 0),
    amountCents: 2000,
    fromAccountId: stall.cashId,
  });
  const other = await stall.post('/openings', {...opening, id: id()});
  phone.goOnline();
  await phone.do.sendNow();
  expect(phone.syncStates).toBe('refused,pending');

  await stall.post(`/openings/${other.id}/void`, {id: id(), reason: 'Twice'});
  await phone.do.retry([opening.id]);
  await phone.sent();
  expect(phone.balanceOf(contactId)).toBe(3000);
});
