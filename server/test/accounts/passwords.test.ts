import {scryptSync} from 'node:crypto';
import {resetPassword} from '../../src/auth/passwords';
import {ok, testServer} from '../support';
import {atOnce, minuteMs, newEmail, outcome, tally} from './support';

const server = testServer();

const password = ' 白菜 at dawn ';
const enter = (email, typed) =>
  server.client().post('/auth/sessions', {email, password: typed});

async function userWithPassword() {
  const device = await server.signIn();
  await ok(device.put('/me/password', {password}));
  return {device, email: device.user.email};
}

test('a password signs in exactly as it was typed, and is stored as scrypt', async () => {
  const {email} = await userWithPassword();
  expect((await ok(enter(email, password))).user.hasPassword).toBe(true);
  expect(outcome(await enter(email, password.trim()))).toBe(
    '400 credentials_wrong',
  );

  const {rows} = await server.db.query(
    'SELECT password_hash FROM users WHERE email = $1',
    [email],
  );
  const [salt, key] = rows[0].password_hash.split('$').slice(-2);
  const cost = {N: 2 ** 17, r: 8, p: 1, maxmem: 2 ** 28};
  expect(
    scryptSync(password, Buffer.from(salt, 'hex'), 32, cost).toString('hex'),
  ).toBe(key);
});

test.each([
  ['of 7 characters', 'x7#kq2z', '400 invalid password password_length'],
  ['of 4 emoji', '🥬'.repeat(4), '400 invalid password password_length'],
  [
    'of 129 characters',
    'k'.repeat(129),
    '400 invalid password password_length',
  ],
  ['among the commonest', 'Password1', '400 invalid password password_common'],
  ['with a lone surrogate', 'cabbage\ud800', '400 invalid password bad_text'],
  ['of 8 characters', 'x7#kq2zw', '204'],
  ['of 128 emoji', '🥬'.repeat(128), '204'],
])(
  'a password %s is answered as it should be',
  async (_kind, typed, expected) => {
    const device = await server.signIn();
    expect(outcome(await device.put('/me/password', {password: typed}))).toBe(
      expected,
    );
  },
);

test('guessing a password is stopped, and its owner can still use a code', async () => {
  const {email} = await userWithPassword();
  expect(
    tally(await atOnce(12, index => enter(email, `guess ${index}`))),
  ).toEqual({
    '400 credentials_wrong': 10,
    '429 too_many_requests': 2,
  });
  expect(outcome(await enter(email, password))).toBe('429 too_many_requests');
  expect((await server.signIn(email)).user.email).toBe(email);
});

test('a new password signs in at once, though the tries at the old one were used up', async () => {
  const email = newEmail();
  await atOnce(10, index => enter(email, `guess ${index}`));
  expect(outcome(await enter(email, password))).toBe('429 too_many_requests');
  await resetPassword(server.services, email, password);
  expect(outcome(await enter(email, password))).toBe('201');
});

test('changing a password takes the current one, and signs other devices out', async () => {
  const {device, email} = await userWithPassword();
  const other = await server.signIn(email);
  server.clock.advance(10 * minuteMs);
  const change = currentPassword =>
    device.put('/me/password', {password: 'leeks at dusk', currentPassword});

  expect(outcome(await change())).toBe('400 credentials_wrong');
  expect(outcome(await change('not this one'))).toBe('400 credentials_wrong');
  expect(outcome(await other.get('/me'))).toBe('200');

  expect(outcome(await change(password))).toBe('204');
  expect(outcome(await other.get('/me'))).toBe('401 unauthenticated');
  expect(outcome(await device.get('/me'))).toBe('200');
  expect(outcome(await enter(email, password))).toBe('400 credentials_wrong');
});

test('a forgotten password is replaced after a fresh sign-in by code, but not by password', async () => {
  const {email} = await userWithPassword();
  const change = device =>
    device.put('/me/password', {password: 'leeks at dusk'});
  const {token} = await ok(enter(email, password));
  const byCode = await server.signIn(email);

  expect(outcome(await change(server.client(token)))).toBe(
    '400 credentials_wrong',
  );
  expect(outcome(await change(byCode))).toBe('204');
});

test('on a phone that has long been signed in, a first password takes a mailed code', async () => {
  const device = await server.signIn();
  const {email} = device.user;
  server.clock.advance(10 * minuteMs);
  const set = code => device.put('/me/password', {password, code});
  expect(outcome(await set())).toBe('400 credentials_wrong');
  expect(outcome(await set(server.mail.codeFor(email)))).toBe('400 code_wrong');

  await ok(device.post('/auth/codes', {email}));
  expect(outcome(await set(server.mail.codeFor(email)))).toBe('204');
});

test('whoever runs the server can create an account, and reset it', async () => {
  const email = newEmail();
  await resetPassword(server.services, email.toUpperCase(), password);
  const {token} = await ok(enter(email, password));
  await resetPassword(server.services, email, 'leeks at dusk');

  expect(outcome(await server.client(token).get('/me'))).toBe(
    '401 unauthenticated',
  );
});
