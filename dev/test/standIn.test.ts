import {ok, openStall, startStandIn} from '../src';

let standIn, owner, stall;
const sell = () => owner.post(`${stall.path}/tickets`, stall.ticket());
const ticketCount = async () =>
  (await ok(owner.get(`${stall.path}/tickets`))).items.length;
const control = (method, path, body) =>
  fetch(`${standIn.url}/stand-in${path}`, {
    method,
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });

beforeAll(async () => {
  standIn = await startStandIn();
  owner = await standIn.signIn('owner@example.com');
});
beforeEach(async () => {
  stall = await openStall(owner);
});
afterAll(() => standIn.stop());

test.each([
  [401, 'unauthenticated'],
  [403, 'forbidden'],
])(
  'a switch fails one sale with %i, and the next posts',
  async (status, code) => {
    await control('POST', '/failures', {
      with: status,
      path: '/tickets',
      times: 1,
    });
    await ok(owner.get('/me'));
    expect(await sell()).toMatchObject({status, body: {code}});
    expect(await sell()).toMatchObject({status: 201, body: {number: 1}});
  },
);

test('a call times out until its switch is turned off', async () => {
  standIn.switches.fail({with: 'timeout'});
  const call = fetch(`${standIn.url}/api/v1/health`, {
    signal: AbortSignal.timeout(300),
  });
  await expect(call).rejects.toMatchObject({name: 'TimeoutError'});
  await control('DELETE', '/failures');
  expect((await owner.get('/health')).status).toBe(200);
});

test('a sale whose reply is lost is posted all the same', async () => {
  standIn.switches.fail({with: 'lost-reply', method: 'POST', times: 1});
  await expect(sell()).rejects.toThrow();
  expect(await ticketCount()).toBe(1);
});

test('a browser test can read a code and move the clock past its life', async () => {
  const email = 'late@example.com';
  await ok(owner.post('/auth/codes', {email}));
  const {code} = await (await control('GET', `/mails/${email}`)).json();
  await control('POST', '/clock', {advanceMs: 11 * 60_000});
  expect((await owner.post('/auth/sessions', {email, code})).body.code).toBe(
    'code_expired',
  );
});
