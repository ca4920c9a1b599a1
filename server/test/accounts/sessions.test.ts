import {dayMs} from '@steelyard/ledger';
import {ok, testServer} from '../support';
import {openStall, outcome} from './support';

const server = testServer();

test('a token is 256 bits, and neither it nor a code is stored as it is', async () => {
  const {token, user} = await server.signIn();
  await ok(server.client().post('/auth/codes', {email: user.email}));
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);

  const {rows} = await server.db.query(
    'SELECT token_hash AS bytes FROM sessions UNION ALL SELECT code_hash FROM sign_in_codes',
  );
  const stored = Buffer.concat(rows.map(row => row.bytes));
  const secrets = [
    token,
    Buffer.from(token, 'base64url'),
    server.mail.codeFor(user.email),
  ];
  expect(rows).toHaveLength(2);
  expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
});

test('a token in use lives on, and lapses after 30 days unused', async () => {
  const phone = await server.signIn();
  const drawerPhone = await server.signIn(phone.user.email);
  server.clock.advance(29 * dayMs);
  await ok(phone.get('/me'));
  server.clock.advance(dayMs);

  expect(outcome(await drawerPhone.get('/me'))).toBe('401 unauthenticated');
  expect((await ok(phone.get('/auth/sessions'))).items).toHaveLength(1);
});

test('signing out ends this device’s token and no other', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.user.email);
  expect(outcome(await phone.delete('/auth/sessions/current'))).toBe('204');

  expect(outcome(await phone.get('/me'))).toBe('401 unauthenticated');
  expect(outcome(await tablet.get('/me'))).toBe('200');
});

test('a lost phone is found in the list and signed out, but not by someone else', async () => {
  const computer = await server.signIn();
  const {email} = computer.user;
  await ok(server.client().post('/auth/codes', {email}));
  const {token} = await ok(
    server.client().post('/auth/sessions', {
      email,
      code: server.mail.codeFor(email),
      deviceName: 'Redmi 13',
    }),
  );

  const first = await ok(computer.get('/auth/sessions?limit=1'));
  const second = await ok(computer.get(`/auth/sessions?cursor=${first.next}`));
  expect([...first.items, ...second.items]).toMatchObject([
    {name: 'Redmi 13', current: false},
    {current: true},
  ]);

  const lost = `/auth/sessions/${first.items[0].id}`;
  expect(outcome(await (await server.signIn()).delete(lost))).toBe(
    '404 not_found',
  );
  expect(outcome(await computer.delete(lost))).toBe('204');
  expect(outcome(await server.client(token).get('/me'))).toBe(
    '401 unauthenticated',
  );
});

test('a phone that is signed out while it waits for changes gets no more of them', async () => {
  const {owner, path} = await openStall(server);
  const lost = await server.signIn(owner.user.email);
  const {news} = server.services.writer;
  const wait = news.wait.bind(news);
  jest.spyOn(news, 'wait').mockImplementationOnce(async (...args) => {
    const waited = wait(...args);
    await ok(lost.delete('/auth/sessions/current'));
    await ok(owner.patch(path, {city: 'Linyi'}));
    return waited;
  });

  expect(outcome(await lost.get(`${path}/changes?since=1&waitMs=20000`))).toBe(
    '401 unauthenticated',
  );
});

test('a user changes their name, but not their email', async () => {
  const device = await server.signIn();
  await ok(
    device.patch('/me', {displayName: ' 王丽 ', email: 'other@example.com'}),
  );
  expect(await ok(device.get('/me'))).toEqual({
    ...device.user,
    displayName: '王丽',
  });
});
