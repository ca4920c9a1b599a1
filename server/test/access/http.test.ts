import {once} from 'node:events';
import {request} from 'node:http';
import {gzipSync} from 'node:zlib';
import {keptLog, openStall, outcome} from '../accounts/support';
import {describeOnPostgres, postgresUrl, testServer} from '../support';
import pg from 'pg';

const {log, lines} = keptLog();
const server = testServer({log});
let owner;
let path;

beforeAll(async () => {
  ({owner, path} = await openStall(server));
});

const twoMb = 2 * 1024 * 1024;
const padded = bytes => '{"city": "Linyi"}'.padEnd(bytes);
const cabbageInGbk = Buffer.from('{"city": "\xb0\xd7\xb2\xcb"}', 'latin1');

const patch = (body, headers) =>
  owner.send('PATCH', path, body && Buffer.from(body), {
    'content-type': 'application/json',
    ...headers,
  });

test('a body of exactly 2 MB is read', async () => {
  expect(outcome(await patch(padded(twoMb)))).toBe('200');
});

test.each([
  ['over 2 MB', padded(twoMb + 1), {}, 413, /over 2 MB/],
  [
    'that unpacks to over 2 MB',
    gzipSync(padded(twoMb + 1)),
    {'content-encoding': 'gzip'},
    413,
    /over 2 MB/,
  ],
  ['of bad JSON', '{"city": ', {}, 400, /well-formed JSON/],
  ['in GBK', cabbageInGbk, {}, 400, /not UTF-8/],
  [
    'said to be in GBK',
    '{}',
    {'content-type': 'application/json; charset=gbk'},
    400,
    /not UTF-8/,
  ],
  [
    'that is not the gzip it claims',
    '{}',
    {'content-encoding': 'gzip'},
    400,
    /Content-Encoding/,
  ],
  [
    'in an unknown encoding',
    '{}',
    {'content-encoding': 'rar'},
    400,
    /Content-Encoding/,
  ],
  [
    'from a web form',
    '{}',
    {'content-type': 'text/plain'},
    400,
    /application\/json/,
  ],
])(
  'a body %s is refused with its cause',
  async (_kind, body, headers, status, cause) => {
    const reply = await patch(body, headers);
    expect(reply.body).toMatchObject({
      status,
      detail: expect.stringMatching(cause),
    });
    expect(reply.status).toBe(status);
    expect(reply.headers.get('content-type')).toBe(
      'application/problem+json; charset=utf-8',
    );
  },
);

test('a missing body is named as the cause', async () => {
  expect((await owner.post('/stalls')).body.detail).toMatch(/Send a JSON body/);
});

test.each([
  ['/members/7', '400 invalid id malformed'],
  ['/members/%E7%99', '400 invalid malformed'],
  ['/members?cursor=abc', '400 invalid cursor malformed'],
  ['/members?limit=501', '400 invalid limit too_big'],
  ['/activity?from=2027-02-30', '400 invalid from malformed'],
  ['/nothing', '404 not_found'],
])('the address %s is refused by name', async (rest, expected) => {
  expect(outcome(await owner.get(path + rest))).toBe(expected);
});

test('a caller with no token is turned away before their body is read', async () => {
  const upload = request(`${server.url}/api/v1/stalls`, {
    method: 'POST',
    headers: {'content-type': 'application/json', 'content-length': 1_000},
  });
  upload.write('{');
  const [{statusCode, headers}] = await once(upload, 'response');
  upload.destroy();
  expect([statusCode, headers['www-authenticate']]).toEqual([401, 'Bearer']);
});

test('no reply may be cached, or read by another site', async () => {
  for (const to of [path, '/nothing']) {
    const {headers} = await owner.send('GET', to, undefined, {
      origin: 'https://rival.example',
    });
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('access-control-allow-origin')).toBeNull();
  }
});

test('a failure is logged by its route, without the text that was sent', async () => {
  await server.db.query(
    "ALTER TABLE stalls ADD CHECK (city <> 'Qingdao' OR city::int > 0)",
  );
  expect(outcome(await owner.patch(path, {city: 'Qingdao'}))).toBe(
    '500 internal',
  );

  expect(JSON.parse(lines.at(-1))).toMatchObject({
    route: '/stalls/:stallId',
    failure: {code: '22P02'},
  });
  expect(lines.join('')).not.toContain('Qingdao');
});

describeOnPostgres('while the database is out of reach', () => {
  test('calls are told to come back, and succeed once it is back', async () => {
    const name = new URL(server.database.url).pathname.slice(1);
    const admin = new pg.Client(postgresUrl);
    await admin.connect();
    await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await admin.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [name],
    );
    const [call, health] = [await owner.get(path), await owner.get('/health')];
    await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await admin.end();

    expect([outcome(call), outcome(health)]).toEqual([
      '503 unavailable',
      '503 unavailable',
    ]);
    expect(call.headers.get('retry-after')).toBe('5');
    expect(outcome(await owner.get(path))).toBe('200');
  });
});
