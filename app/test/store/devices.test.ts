import {fork} from 'node:child_process';
import {randomUUID as id} from 'node:crypto';
import {once} from 'node:events';
import {describeOnPostgres} from '../../../server/test/support';
import {selectToday} from '../../src/store/selectors/session';
import {testMarket, type TestStall} from './support/market';

const market = testMarket();
const {server} = market;
const dayMs = 86_400_000;
let stall: TestStall;

beforeEach(async () => {
  stall = await market.newStall();
});

afterEach(() => jest.restoreAllMocks());

/** The cashier's wait for changes never runs out here, so it is woken or else gives up. */
async function cashierAfterSalesAt(clerksServerUrl: string) {
  const {news} = server.services.writer;
  const wait = news.wait.bind(news);
  let gaveUp = false;
  jest.spyOn(news, 'wait').mockImplementation((stallId, since, _ms, reply) =>
    wait(stallId, since, dayMs, reply).then(() => {
      gaveUp ||= reply.closed;
    }),
  );
  const clerk = await stall.phoneOf(['sales'], {url: clerksServerUrl});
  const cashier = await stall.phoneOf(['cashier']);
  for (const number of [1, 2, 3]) {
    await clerk.do.save('ticket', stall.ticket());
    await cashier.until(() => cashier.tickets[0]?.number === number);
  }
  return {gaveUp, balanceCents: cashier.balanceOf(stall.customerId)};
}

test("a clerk's ticket wakes the cashier's phone", async () => {
  expect(await cashierAfterSalesAt(server.url)).toEqual({
    gaveUp: false,
    balanceCents: 18000,
  });
});

describeOnPostgres('with two server processes', () => {
  test('a ticket sent to one wakes a phone served by the other', async () => {
    server.clock.reset();
    const second = fork(
      require.resolve('./support/secondServer.ts'),
      [JSON.stringify(server.database)],
      {execArgv: ['--import', 'tsx']},
    );
    try {
      const [url] = await once(second, 'message');
      expect(await cashierAfterSalesAt(url)).toEqual({
        gaveUp: false,
        balanceCents: 18000,
      });
    } finally {
      second.disconnect();
      await once(second, 'exit');
    }
  });
});

test('catching up on one ticket costs as little with 2,000 customers as with one', async () => {
  const phone = await stall.phoneOf(['owner']);
  async function costOfOneTicket() {
    await phone.do.sendNow();
    phone.goOffline();
    await phone.restart();
    await stall.post('/tickets', stall.ticket());
    const [bytes, before] = [
      phone.link.bytesReceived,
      new Map(phone.device.values),
    ];
    phone.goOnline();
    await phone.do.sendNow();
    const written = [...phone.device.values].filter(
      ([key, text]) => key.includes('mirror') && before.get(key) !== text,
    );
    return {
      bytes: phone.link.bytesReceived - bytes,
      keysWritten: written.length,
    };
  }

  const small = await costOfOneTicket();
  for (let batch = 0; batch < 4; batch++) {
    const items = Array.from({length: 500}, () => ({
      path: '/contacts',
      body: {id: id(), kind: 'customer', name: id()},
    }));
    await stall.post('/batch', {items});
  }
  const big = await costOfOneTicket();
  expect(big.keysWritten).toBe(small.keysWritten);
  expect(big.bytes).toBeLessThan(4 * small.bytes);
});

test("when the day turns, a phone keeps yesterday's unpaid tickets and lets the paid ones go", async () => {
  const phone = await stall.phoneOf(['owner']);
  const unpaid = stall.ticket();
  const paid = stall.ticket('1', {
    customerId: null,
    payments: [{accountId: stall.cashId, cents: 200}],
  });
  await phone.do.save('ticket', unpaid);
  await phone.do.save('ticket', paid);
  await phone.sent();
  server.clock.advance(dayMs);
  await phone.do.sendNow();

  expect([...phone.rows.records.keys()]).toEqual([unpaid.id]);
  expect(phone.storedText).not.toContain(paid.id);
});

test("a phone whose clock is nine days slow dates its tickets by the server's, offline too", async () => {
  const phone = await stall.phoneOf(['sales']);
  const today = selectToday(phone.state);
  phone.device.skewMs = -9 * dayMs;
  await phone.do.sendNow();
  await phone.engine.storeSettings();
  phone.goOffline();
  await phone.restart();
  await phone.do.save('ticket', stall.ticket());
  phone.goOnline();
  await phone.sent();

  expect(phone.tickets).toMatchObject([{day: today, number: 1}]);
});

test('a ticket saved while the stall is being loaded afresh counts once', async () => {
  const clerk = await stall.phoneOf(['sales']);
  const shown = new Set();
  clerk.onChange = () => shown.add(clerk.balanceOf(stall.customerId));
  const saved = new Promise<void>(resolve => {
    clerk.link.fate = async ({method, path}) => {
      if (method === 'POST' && path.endsWith('/changes')) {
        clerk.link.fate = () => 'pass';
        await clerk.do.save('ticket', stall.ticket('30'));
        resolve();
        return 'delayRequest';
      }
      return 'pass';
    };
  });
  clerk.link.delayMs = () => 400;
  await stall.patch(`/members/${clerk.memberId}`, {roles: ['sales', 'stock']});
  await saved;
  await clerk.sent();

  expect([...shown].filter(Boolean)).toEqual([6000]);
});
