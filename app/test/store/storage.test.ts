import {testMarket, type TestStall} from './support/market';

const market = testMarket();
let stall: TestStall;
let phone;

beforeEach(async () => {
  stall = await market.newStall();
  phone = await stall.phoneOf(['owner']);
});

const failing = name => call => {
  if (call === name) {
    throw new Error('The disk is full');
  }
};

describe("when the device's storage", () => {
  test('fails on a write, Save says so, shows nothing and can be tapped again', async () => {
    const ticket = stall.ticket();
    phone.device.beforeStorage = failing('setMany');
    await expect(phone.do.save('ticket', ticket)).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect([phone.tickets, phone.batches]).toEqual([[], []]);

    phone.device.beforeStorage = () => {};
    await phone.do.save('ticket', ticket);
    await phone.sent();
    expect(await stall.postedTickets()).toHaveLength(1);
  });

  test('fails just as a record is posted, it counts once after a restart', async () => {
    phone.goOffline();
    await phone.do.save('ticket', stall.ticket('30'));
    phone.device.beforeStorage = failing('setMany');
    phone.goOnline();
    await phone.sent();
    phone.goOffline();
    await phone.restart();
    expect([phone.syncStates, phone.balanceOf(stall.customerId)]).toEqual([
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
      expect(phone.syncStates).toBe('pending');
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
    expect(phone.syncStates).toBe('pending');
  });
});
