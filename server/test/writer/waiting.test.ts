import {setTimeout} from 'node:timers/promises';
import {openStall} from '@steelyard/dev';
import {pino} from 'pino';
import {ok, startTestServer, testServer} from '../support';

const server = testServer();

afterEach(() => jest.restoreAllMocks());

/** Resolves once the server holds a device's request for changes. */
async function waitingDevice({signIn, services, url}) {
  const owner = await signIn();
  const {path} = await openStall(owner);
  const {seq} = await ok(owner.get(`${path}/changes`));
  const wait = jest.spyOn(services.writer.news, 'wait');
  const line = new AbortController();
  const asked = fetch(
    `${url}/api/v1${path}/changes?since=${seq}&waitMs=25000`,
    {headers: {authorization: `Bearer ${owner.token}`}, signal: line.signal},
  );
  while (wait.mock.calls.length === 0) {
    await setTimeout(10);
  }
  const hangUp = () => {
    line.abort();
    return expect(asked).rejects.toThrow();
  };
  return {owner, path, wait, hangUp};
}

test('a device that hangs up is no longer waited for, and nothing is read for it', async () => {
  const {owner, path, wait, hangUp} = await waitingDevice(server);
  const client = await server.db.connect();
  const query = jest.spyOn(Object.getPrototypeOf(client), 'query');
  client.release();

  await hangUp();
  const gaveUp = setTimeout(20_000, 'still waiting', {ref: false});
  expect(await Promise.race([wait.mock.results[0].value, gaveUp])).toBeFalsy();
  await ok(owner.get(path));
  expect(query).not.toHaveBeenCalledWith(expect.stringMatching(/^BEGIN/));
});

test('a device that hangs up while the server stops leaves no error in the log', async () => {
  const write = jest.fn();
  const leaving = await startTestServer({log: pino({level: 'error'}, {write})});
  const {hangUp} = await waitingDevice(leaving);
  const connect = leaving.db.connect.bind(leaving.db);
  const busy = setTimeout(500);
  jest
    .spyOn(leaving.db, 'connect')
    .mockImplementation((...done) => busy.then(() => connect(...done)));

  await Promise.all([leaving.stop(), hangUp(), busy]);
  await setTimeout(50);
  expect(write).not.toHaveBeenCalled();
});
