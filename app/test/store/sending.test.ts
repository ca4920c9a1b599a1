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
  expect(await stall.postedTickets()).toHaveLength(1);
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
  phone.link.fate = () => (phone.batches.length < 4 ? 'loseReply' : 'pass');
  await phone.sent();

  expect([...shown]).toEqual([6000]);
  expect(phone.tickets).toHaveLength(1);
  expect(await stall.postedTickets()).toHaveLength(1);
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
    expect([phone.phase, phone.syncStates]).toEqual(['ready', 'pending']);

    // No hint of a connection: the backoff alone brings it.
    phone.link.fate = () => 'pass';
    await phone.sent();
    expect(await stall.postedTickets()).toHaveLength(1);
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
