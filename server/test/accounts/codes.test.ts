import {ok, testServer} from '../support';
import {atOnce, minuteMs, newEmail, outcome, tally} from './support';

const server = testServer();

const ask = (email, device = server.client()) =>
  device.post('/auth/codes', {email});
const enter = (email, code, device = server.client()) =>
  device.post('/auth/sessions', {email, code});
const otherThan = code => (code === '000000' ? '000001' : '000000');

async function mailedCode(email = newEmail()) {
  await ok(ask(email));
  return {email, code: server.mail.codeFor(email)};
}

test('a new email signs in with its code, whatever its case and outer spaces', async () => {
  expect(outcome(await ask('  Wang.Li@Example.com '))).toBe('202');
  const code = server.mail.codeFor('wang.li@example.com');
  const {status, body} = await enter('WANG.LI@example.com', code);

  expect(status).toBe(201);
  expect(body.user).toMatchObject({
    email: 'wang.li@example.com',
    displayName: 'wang.li',
    hasPassword: false,
  });
  expect(await ok(server.client(body.token).get('/me'))).toEqual(body.user);
});

test('the code is the only run of six digits in its mail, even to a QQ number', async () => {
  const {email, code} = await mailedCode('123456@qq.example.com');
  expect(server.mail.to(email)[0].text.match(/\d{6}/g)).toEqual([code]);
});

test('the mail is in the language that the user last used', async () => {
  const email = newEmail();
  await ok(server.client().post('/auth/codes', {email, language: 'zh'}));
  const {token} = await ok(enter(email, server.mail.codeFor(email)));
  await server.signIn(email);
  await ok(server.client(token).patch('/me', {language: 'en'}));
  await ok(ask(email));

  expect(server.mail.to(email).map(mail => mail.subject)).toEqual([
    '秤心登录验证码',
    '秤心登录验证码',
    'Your Steelyard sign-in code',
  ]);
});

test('a code is good once, even when it is sent several times at once', async () => {
  const {email, code} = await mailedCode();
  expect(tally(await atOnce(4, () => enter(email, code)))).toEqual({
    '201': 1,
    '400 code_wrong': 3,
  });
});

test('a code opens no other address', async () => {
  const {code} = await mailedCode();
  expect(outcome(await enter(newEmail(), code))).toBe('400 code_wrong');
});

test('a code is good for 10 minutes, and then is told apart from a wrong one', async () => {
  const [early, late] = [await mailedCode(), await mailedCode()];
  server.clock.advance(9 * minuteMs);
  expect(outcome(await enter(early.email, early.code))).toBe('201');
  server.clock.advance(minuteMs);
  expect(outcome(await enter(late.email, late.code))).toBe('400 code_expired');
  expect(outcome(await enter(late.email, otherThan(late.code)))).toBe(
    '400 code_wrong',
  );
});

test('a resend waits 60 seconds, and replaces the first code', async () => {
  const {email, code} = await mailedCode();
  const tooSoon = await ask(email);
  expect(outcome(tooSoon)).toBe('429 too_many_requests');
  expect(tooSoon.body.windowSeconds).toBe(60);
  expect(Number(tooSoon.headers.get('retry-after'))).toBeGreaterThan(30);

  server.clock.advance(tooSoon.body.retryAfterSeconds * 1000);
  const resent = await mailedCode(email);
  expect(outcome(await enter(email, code))).toBe('400 code_wrong');
  expect(outcome(await enter(email, resent.code))).toBe('201');
});

test('an address gets 5 wrong tries in 10 minutes, from anywhere, and a resend adds none', async () => {
  const {email, code} = await mailedCode();
  expect(tally(await atOnce(12, () => enter(email, otherThan(code))))).toEqual({
    '400 code_wrong': 5,
    '429 too_many_requests': 7,
  });

  server.clock.advance(5 * minuteMs);
  const resent = await mailedCode(email);
  expect(outcome(await enter(email, resent.code))).toBe(
    '429 too_many_requests',
  );
  server.clock.advance(5 * minuteMs);
  expect(outcome(await enter(email, resent.code))).toBe('201');
});

test('an address gets 20 wrong tries in a day', async () => {
  const email = newEmail();
  for (let round = 0; round < 4; round++) {
    expect(tally(await atOnce(5, () => enter(email, '000000')))).toEqual({
      '400 code_wrong': 5,
    });
    server.clock.advance(5 * 60 * minuteMs);
  }
  const locked = await enter(email, (await mailedCode(email)).code);
  expect(outcome(locked)).toBe('429 too_many_requests');

  server.clock.advance(4 * 60 * minuteMs);
  expect(outcome(await enter(email, (await mailedCode(email)).code))).toBe(
    '201',
  );
});

test('behind one router 30 people sign in at once, and only unused codes count against it', async () => {
  const router = server.client();
  const signIns = await atOnce(30, async () => {
    const email = newEmail();
    await ok(ask(email, router));
    await enter(email, otherThan(server.mail.codeFor(email)), router);
    return enter(email, server.mail.codeFor(email), router);
  });
  expect(tally(signIns)).toEqual({'201': 30});

  expect(tally(await atOnce(152, () => ask(newEmail(), router)))).toEqual({
    '202': 150,
    '429 too_many_requests': 2,
  });
  expect(outcome(await ask(newEmail()))).toBe('202');
});

test('guesses at many emails are limited by network, and an IPv6 /64 is one network', async () => {
  const guesses = await atOnce(152, index =>
    enter(
      newEmail(),
      '000000',
      Object.assign(server.client(), {address: `2001:db8:a:b::${index}`}),
    ),
  );
  expect(tally(guesses)).toEqual({
    '400 code_wrong': 150,
    '429 too_many_requests': 2,
  });
});

test('no reply shows whether an email has an account', async () => {
  const known = await server.signIn();
  await ok(known.put('/me/password', {password: 'cabbage at dawn'}));
  const repliesTo = async email =>
    [
      await enter(email, '000000'),
      await ask(email),
      await enter(email, otherThan(server.mail.codeFor(email))),
      await server
        .client()
        .post('/auth/sessions', {email, password: 'leeks at dusk'}),
    ].map(({status, body}) => ({status, body}));

  expect(await repliesTo(newEmail())).toEqual(
    await repliesTo(known.user.email),
  );
});

test('codes and counts that have run out are forgotten', async () => {
  const {email} = await mailedCode();
  server.clock.advance(25 * 60 * minuteMs);
  await server.signIn();
  const {rows} = await server.db.query(
    `SELECT email FROM sign_in_codes WHERE email = $1
     UNION ALL SELECT key FROM throttles WHERE strpos(key, $1) > 0`,
    [email],
  );
  expect(rows).toEqual([]);
});
