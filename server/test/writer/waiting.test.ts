import {setTimeout} from 'node:timers/promises';
import {openStall} from '@steelyard/dev';
import {ok, testServer} from '../support';

const server = testServer();

afterEach(() => jest.restoreAllMocks());

test('a device that hangs up is no longer waited for, and nothing is read for it', async () => {
  const owner = await server.signIn();
  const {path} = await openStall(owner);
  const {seq} = await ok(owner.get(`${path}/changes`));
  const wait = jest.spyOn(server.services.writer.news, 'wait');
  const line = new AbortController();
  const asked = fetch(
    `${server.url}/api/v1${path}/changes?since=${seq}&waitMs=25000`,
    {headers: {authorization: `Bearer ${owner.token}`}, signal: line.signal},
  );
  while (wait.mock.calls.length === 0) {
    await setTimeout(10);
  }
  const client = await server.db.connect();
  const query = jest.spyOn(Object.getPrototypeOf(client), 'query');
  client.release();

  line.abort();
  await expect(asked).rejects.toThrow();
  const gaveUp = setTimeout(20_000, 'still waiting', {ref: false});
  expect(await Promise.race([wait.mock.results[0].value, gaveUp])).toBeFalsy();
  await ok(owner.get(path));
  expect(query).not.toHaveBeenCalledWith(expect.stringMatching(/^BEGIN/));
});
