export const address = 'DC:0D:30:00:00:01';

export const characteristic = (service, id, ...properties) => ({
  service,
  characteristic: id,
  properties: Object.fromEntries(properties.map(name => [name, name])),
});

const later = ms => new Promise(resolve => setTimeout(resolve, ms));

function emitter() {
  const listeners = new Set();
  return {
    listeners,
    emit: event => listeners.forEach(listener => listener(event)),
    on(listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
}

/** The real driver on a phone whose radio, and the printer in its reach, are faked. */
export function phoneWithPrinter(given = {}) {
  const world = {
    os: 'android',
    version: 34,
    answer: 'granted',
    state: 'on',
    switchedOn: true,
    packetBytes: 20,
    characteristics: [
      characteristic('1800', '2a00', 'Read', 'Write'),
      characteristic('18f0', '2af0', 'Notify'),
      characteristic('18f0', '2af1', 'Write', 'WriteWithoutResponse'),
    ],
    writesUntilOff: Infinity,
    asked: [],
    connected: false,
    connections: 0,
    scanning: false,
    writes: [],
    discoveries: emitter(),
    states: emitter(),
    ...given,
  };
  let started = false;
  let writing = false;

  // As the library does, this rejects with bare strings.
  const writer = property => async (_address, service, id, data, most) => {
    const inlet = world.characteristics.find(
      each => each.service === service && each.characteristic === id,
    );
    if (world.writes.length >= world.writesUntilOff) {
      world.connected = false;
    }
    const fits = data.length <= Math.min(most, world.packetBytes);
    if (!world.connected || writing || !fits || !inlet.properties[property]) {
      return Promise.reject('Write failed');
    }
    writing = true;
    await later(1);
    writing = false;
    world.writes.push({id, data});
  };

  const manager = {
    isStarted: async () => started,
    start: async () => (started = true),
    checkState: async () => (started ? world.state : 'unsupported'),
    onDidUpdateState: world.states.on,
    onDiscoverPeripheral: world.discoveries.on,
    scan: async () => (world.scanning = true),
    stopScan: async () => (world.scanning = false),
    async connect() {
      await (world.switchedOn ? later(1) : new Promise(() => {}));
      world.connected = true;
      world.connections += 1;
    },
    disconnect: async () => (world.connected = false),
    isPeripheralConnected: async () => world.connected,
    retrieveServices: async () => ({characteristics: world.characteristics}),
    requestMTU: async (_address, mtu) => Math.min(mtu, world.packetBytes + 3),
    getMaximumWriteValueLengthForWithoutResponse: async () => world.packetBytes,
    write: writer('Write'),
    writeWithoutResponse: writer('WriteWithoutResponse'),
  };

  jest.resetModules();
  jest.doMock('react-native-ble-manager', () => manager);
  jest.doMock('react-native', () => ({
    Platform: {OS: world.os, Version: world.version},
    PermissionsAndroid: {
      PERMISSIONS: new Proxy({}, {get: (_, name) => name}),
      RESULTS: {GRANTED: 'granted'},
      async requestMultiple(names) {
        world.asked = names;
        return Object.fromEntries(names.map(name => [name, world.answer]));
      },
    },
  }));
  return {world, driver: require('../src').printerDriver};
}
