import {mkdirSync, writeFileSync} from 'node:fs';
import {startTestServer, testFolder} from '../support';

const inFolder = testFolder();
const page = '<!doctype html><title>Steelyard</title>';
let server;
const get = path => fetch(server.url + path);

beforeAll(async () => {
  // A global install often lies under a hidden folder, such as .nvm.
  const webDir = inFolder('.nvm');
  mkdirSync(`${webDir}/assets`, {recursive: true});
  writeFileSync(`${webDir}/index.html`, page);
  writeFileSync(`${webDir}/assets/app-1a2b.js`, 'sell();'.repeat(1_000));
  writeFileSync(inFolder('private.txt'), 'Not for the web');
  server = await startTestServer({webDir});
});
afterAll(() => server.stop());

test.each(['/', '/selling/tickets/7'])(
  '%s gives the page, checked afresh at each visit',
  async path => {
    const reply = await get(path);
    expect(await reply.text()).toBe(page);
    expect(reply.headers.get('cache-control')).toBe('no-cache');
    expect(reply.headers.get('content-security-policy')).toContain(
      ";script-src 'self';",
    );
  },
);

test('a script is compressed and kept for good', async () => {
  const {headers} = await get('/assets/app-1a2b.js');
  expect(headers.get('content-encoding')).toMatch(/gzip|br/);
  expect(headers.get('cache-control')).toContain('immutable');
});

test.each([
  '/assets/app-old.js',
  '/api/v1/nothing',
  '/api/v2/stalls',
  '/..%2Fprivate.txt',
])('%s is not found', async path => {
  expect((await get(path)).status).toBe(404);
});

test('a small reply of the API is neither hashed nor compressed', async () => {
  const {headers} = await get('/api/v1/health');
  expect([headers.get('etag'), headers.get('content-encoding')]).toEqual([
    null,
    null,
  ]);
});
