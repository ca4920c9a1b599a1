import {address, characteristic, phoneWithPrinter} from './fakeRadio';

beforeEach(() => jest.useFakeTimers());

const bytes = (length, from = 0) =>
  Uint8Array.from({length}, (_, index) => (from + index) % 251);
const received = world => world.writes.flatMap(({data}) => data);

/** Lets time pass until the call ends, and gives its fault or 'done'. */
async function outcome(call) {
  let result;
  call.then(
    () => (result = 'done'),
    error => (result = error.fault ?? error),
  );
  while (!result) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return result;
}

describe.each(['android', 'ios'])('on %s', os => {
  test('3,000 bytes over a link that takes 20 at a time are 150 writes, in order, each awaited', async () => {
    const {world, driver} = phoneWithPrinter({os});
    expect(await outcome(driver.print(address, bytes(3000)))).toBe('done');
    expect(world.writes).toHaveLength(150);
    expect(received(world)).toEqual([...bytes(3000)]);
  });

  test('a link that takes larger packets gets fewer writes', async () => {
    const {world, driver} = phoneWithPrinter({os, packetBytes: 512});
    await outcome(driver.print(address, bytes(3000)));
    expect(world.writes).toHaveLength(17);
    expect(received(world)).toEqual([...bytes(3000)]);
  });

  test('a printer that is off is reported, and prints once it is on again', async () => {
    const {world, driver} = phoneWithPrinter({os, switchedOn: false});
    expect(await outcome(driver.print(address, bytes(50)))).toBe('unreachable');
    world.switchedOn = true;
    expect(await outcome(driver.print(address, bytes(50)))).toBe('done');
    expect(received(world)).toEqual([...bytes(50)]);
  });
});

test('two tickets printed at once come out one after the other, on one connection', async () => {
  const {world, driver} = phoneWithPrinter();
  const tickets = [bytes(90), bytes(70, 100)];
  await outcome(Promise.all(tickets.map(each => driver.print(address, each))));
  expect(received(world)).toEqual(tickets.flatMap(each => [...each]));
  expect(world.connections).toBe(1);
});

test('a printer that dropped the link between tickets is reconnected', async () => {
  const {world, driver} = phoneWithPrinter();
  await outcome(driver.pair(address));
  world.connected = false;
  expect(await outcome(driver.print(address, bytes(30)))).toBe('done');
  expect(world.connections).toBe(2);
});

test("an idle printer is left free for another clerk's phone", async () => {
  const {world, driver} = phoneWithPrinter();
  await outcome(driver.print(address, bytes(30)));
  expect(world.connected).toBe(true);
  await jest.advanceTimersByTimeAsync(3000);
  expect(world.connected).toBe(false);
});

test('a ticket that breaks off is reported, and not sent a second time', async () => {
  const {world, driver} = phoneWithPrinter({writesUntilOff: 3});
  expect(await outcome(driver.print(address, bytes(200)))).toBe('interrupted');
  expect(received(world)).toEqual([...bytes(60)]);
  expect(world.connections).toBe(1);
});

test('a known inlet is preferred however its id is spelt, also if it confirms nothing', async () => {
  const id = '0000FF02-0000-1000-8000-00805F9B34FB';
  const {world, driver} = phoneWithPrinter({
    characteristics: [
      characteristic('fee7', 'fec7', 'Write'),
      characteristic('FF00', id, 'WriteWithoutResponse'),
    ],
  });
  await outcome(driver.print(address, bytes(5)));
  expect(world.writes).toEqual([{id, data: [...bytes(5)]}]);
});

test('a device that takes no bytes is not paired', async () => {
  const {world, driver} = phoneWithPrinter({
    characteristics: [characteristic('1800', '2a00', 'Write')],
  });
  expect(await outcome(driver.pair(address))).toBe('notAPrinter');
  expect(world.connected).toBe(false);
});

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('Android API %i asks for %j', async (version, permissions) => {
  const {world, driver} = phoneWithPrinter({version, answer: 'denied'});
  expect(await outcome(driver.pair(address))).toBe('permission');
  expect(world.asked).toEqual(permissions);
});

test.each([
  ['on', 'done'],
  ['off', 'bluetoothOff'],
  ['unauthorized', 'permission'],
  ['unsupported', 'unsupported'],
])("when an iPhone's radio turns out %s: %s", async (state, expected) => {
  const {world, driver} = phoneWithPrinter({os: 'ios', state: 'unknown'});
  setTimeout(() => world.states.emit({state}), 20_000);
  expect(await outcome(driver.pair(address))).toBe(expected);
});

test('a search lists named devices, marks likely printers, and ends when the screen is left', async () => {
  const {world, driver} = phoneWithPrinter();
  const found = [];
  const screen = new AbortController();
  const search = driver.scan(device => found.push(device), screen.signal);
  await jest.advanceTimersByTimeAsync(100);
  [
    {id: 'a', advertising: {localName: 'MPT-II', serviceUUIDs: ['18F0']}},
    {id: 'b', name: 'Watch', advertising: {}},
    {id: 'c', advertising: {}},
  ].forEach(world.discoveries.emit);
  screen.abort();
  await search;
  expect(found).toEqual([
    {address: 'a', name: 'MPT-II', likelyPrinter: true},
    {address: 'b', name: 'Watch', likelyPrinter: false},
  ]);
  expect(world.scanning).toBe(false);
  expect(world.discoveries.listeners.size).toBe(0);
});
