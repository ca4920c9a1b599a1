import {randomUUID as id} from 'node:crypto';
import {lotKey, slipCode} from '@steelyard/ledger';
import {testMarket, type TestStall} from './support/market';

const market = testMarket();
let stall: TestStall;
let phone;

beforeEach(async () => {
  stall = await market.newStall();
  phone = await stall.phoneOf(['owner']);
});

const postedTickets = async () => (await stall.get('/tickets?limit=500')).items;
const batches = () =>
  phone.link.calls.filter(call => call.path.endsWith('/batch'));
const states = () => phone.queue.map(entry => entry.sync).join();
const failing = name => call => {
  if (call === name) {
    throw new Error('The disk is full');
  }
};

test('a ticket written offline is pending and counts, and gets its number on sync', async () => {
  const ticket = stall.ticket('30');
  const shown = () => ({
    ...phone.tickets[0],
    owes: phone.balanceOf(stall.customerId),
    stock: phone.rows.lots.get(lotKey({productId: stall.cabbageId})).qty,
  });
  const figures = {slipCode: slipCode(ticket.id), owes: 6000, stock: '70'};
  phone.goOffline();
  await phone.do.save('ticket', ticket);
  await phone.restart();
  expect(shown()).toMatchObject({...figures, number: null, sync: 'pending'});

  phone.goOnline();
  await phone.sent();
  expect(shown()).toMatchObject({...figures, number: 1});
  expect(shown().sync).toBeUndefined();
});

test('Save tapped twice makes one record, however late the second tap', async () => {
  const ticket = stall.ticket();
  await Promise.all([
    phone.do.save('ticket', ticket),
    phone.do.save('ticket', ticket),
  ]);
  await phone.sent();
  await phone.do.save('ticket', ticket);

  expect(phone.queue).toEqual([]);
  expect(phone.tickets).toHaveLength(1);
  expect(await postedTickets()).toHaveLength(1);
});

test('another ticket under a used id is refused at Save, not dropped in silence', async () => {
  const ticket = stall.ticket('30');
  await phone.do.save('ticket', ticket);
  await expect(
    phone.do.save('ticket', stall.ticket('5', {id: ticket.id})),
  ).rejects.toMatchObject({code: 'id_reused'});
});

test('a record whose reply is lost is sent again, and never counts twice', async () => {
  phone.goOffline();
  await phone.do.save('ticket', stall.ticket('30'));
  const shown = new Set();
  phone.onChange = () => shown.add(phone.balanceOf(stall.customerId));
  phone.goOnline();
  phone.link.fate = () => (batches().length < 4 ? 'loseReply' : 'pass');
  await phone.sent();

  expect([...shown]).toEqual([6000]);
  expect(phone.tickets).toHaveLength(1);
  expect(await postedTickets()).toHaveLength(1);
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
  await phone.until(() => states() === 'refused');
  await phone.restart();
  await phone.do.sendNow();

  expect(
    (await postedTickets()).map(each => [each.number, each.lines[0].qty]),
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
    expect(await postedTickets()).toHaveLength(1);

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
  expect(await postedTickets()).toMatchObject([{id: old.id, status: 'paid'}]);
});

test.each([
  'loginPage',
  'firewall',
  'proxyLogin',
  'badGateway',
  'tooMany',
  'unavailable',
])(
  'an answer such as %s leaves a record pending, and it is sent later',
  async fate => {
    phone.link.fate = () => fate;
    await phone.do.save('ticket', stall.ticket());
    await expect(phone.engine.openStall.sender.flush()).rejects.toThrow();
    expect([phone.phase, states()]).toEqual(['ready', 'pending']);

    // No hint of a connection: the backoff alone brings it.
    phone.link.fate = () => 'pass';
    await phone.sent();
    expect(await postedTickets()).toHaveLength(1);
  },
);

test('a morning of 1,200 tickets is posted in order', async () => {
  const tickets = Array.from({length: 1200}, () => stall.ticket('1'));
  phone.goOffline();
  for (const ticket of tickets) {
    await phone.do.save('ticket', ticket);
    expect(phone.tickets[0].id).toBe(ticket.id);
  }
  expect(phone.tickets).toHaveLength(1200);
  await phone.restart();
  phone.goOnline();
  await phone.sent();

  const numbers = tickets.map(
    ticket => phone.rows.records.get(ticket.id).number,
  );
  expect(numbers).toEqual(tickets.map((_, index) => index + 1));
  expect(phone.balanceOf(stall.customerId)).toBe(240000);
});

test('a settlement refuses offline, and online first sends the queue', async () => {
  phone.goOffline();
  await phone.do.save(
    'ticket',
    stall.ticket('10', {payments: [{accountId: stall.cashId, cents: 2000}]}),
  );
  const lines = [
    {accountId: stall.cashId, expectedCents: 2000, countedCents: 1900},
  ];
  const body = {id: id(), day: phone.tickets[0].day, lines};
  await expect(phone.do.call('createSettlement', {body})).rejects.toMatchObject(
    {code: 'offline'},
  );

  phone.link.down = false;
  await phone.do.call('createSettlement', {body});
  expect(phone.balanceOf(stall.cashId)).toBe(1900);
  expect(phone.mirror.head.stall.closedThrough).toBe(body.day);
});

describe("when the device's storage", () => {
  test('fails on a write, Save says so, shows nothing and can be tapped again', async () => {
    const ticket = stall.ticket();
    phone.device.beforeStorage = failing('setMany');
    await expect(phone.do.save('ticket', ticket)).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect([phone.tickets, batches()]).toEqual([[], []]);

    phone.device.beforeStorage = () => {};
    await phone.do.save('ticket', ticket);
    await phone.sent();
    expect(await postedTickets()).toHaveLength(1);
  });

  test('fails just as a record is posted, it counts once after a restart', async () => {
    phone.goOffline();
    await phone.do.save('ticket', stall.ticket('30'));
    phone.device.beforeStorage = failing('setMany');
    phone.goOnline();
    await phone.sent();
    phone.goOffline();
    await phone.restart();
    expect([states(), phone.balanceOf(stall.customerId)]).toEqual([
      'pending',
      6000,
    ]);

    phone.goOnline();
    await phone.sent();
    expect(phone.balanceOf(stall.customerId)).toBe(6000);
  });

  test.each(['getMany', 'getAllKeys'])(
    'fails on %s at the start, nothing is overwritten',
    async call => {
      phone.goOffline();
      await phone.do.save('ticket', stall.ticket());
      await phone.kill();
      const stored = phone.storedText;
      phone.device.beforeStorage = failing(call);
      await phone.start();
      expect(phone.engine.mode).toBe('unreadable');
      await expect(phone.do.save('ticket', stall.ticket())).rejects.toThrow();
      await phone.engine.stop();
      expect(phone.storedText).toBe(stored);

      phone.device.beforeStorage = () => {};
      await phone.restart();
      expect(states()).toBe('pending');
    },
  );

  test('is slow on a read, the app waits however long it takes', async () => {
    phone.goOffline();
    await phone.do.save('ticket', stall.ticket());
    await phone.kill();
    const stored = phone.storedText;
    let answer;
    const slow = new Promise(resolve => (answer = resolve));
    phone.device.beforeStorage = call => call === 'getMany' && slow;

    jest.useFakeTimers({
      doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'],
    });
    const started = phone.start();
    jest.advanceTimersByTime(600_000);
    jest.useRealTimers();
    await phone.engine.storeSettings();
    expect(phone.storedText).toBe(stored);
    answer();
    await started;
    expect(states()).toBe('pending');
  });
});
