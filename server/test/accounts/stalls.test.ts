import {ok, testServer} from '../support';
import {atOnce, openStall, outcome, stallRequest, tally} from './support';

const server = testServer();

test('a new user has no stalls, and becomes the Owner of one that they create', async () => {
  const user = await server.signIn();
  expect(await ok(user.get('/stalls'))).toEqual({items: [], next: null});
  const stall = await ok(user.post('/stalls', stallRequest()));

  expect(stall).toMatchObject({
    ownerId: user.user.id,
    name: 'North Stall',
    city: 'Jinan',
    roles: ['owner'],
    dayStartsAt: '00:00',
    commissionBps: 0,
    roundOffCents: 100,
    staffAddContacts: false,
  });
  expect((await ok(user.get('/stalls'))).items).toEqual([stall]);
});

test.each([
  ['en', 'Cash'],
  ['zh', '现金'],
])(
  'a new stall has one cash account, named in its owner’s language: %s',
  async (language, name) => {
    const user = await server.signIn();
    await ok(user.patch('/me', {language}));
    const {id} = await ok(user.post('/stalls', stallRequest()));
    const {items} = await ok(user.get(`/stalls/${id}/fund-accounts`));
    expect(items).toMatchObject([{name, kind: 'cash', balanceCents: 0}]);
  },
);

test('a stall sent again is made once, and its id serves nothing and nobody else', async () => {
  const [user, rival] = [await server.signIn(), await server.signIn()];
  const request = stallRequest();

  expect(tally(await atOnce(4, () => user.post('/stalls', request)))).toEqual({
    '201': 1,
    '200': 3,
  });
  expect(outcome(await user.post('/stalls', {...request, name: 'South'}))).toBe(
    '409 id_reused',
  );
  expect(outcome(await rival.post('/stalls', request))).toBe('409 id_reused');
  expect((await ok(rival.get('/stalls'))).items).toEqual([]);
});

test('an owner has 200 stalls at most, and pages through them all', async () => {
  const user = await server.signIn();
  for (let made = 0; made < 190; made++) {
    await ok(user.post('/stalls', stallRequest()));
  }
  expect(
    tally(await atOnce(12, () => user.post('/stalls', stallRequest()))),
  ).toEqual({
    '201': 10,
    '400 invalid id too_many_stalls': 2,
  });
  const first = await ok(user.get('/stalls?limit=120'));
  const second = await ok(user.get(`/stalls?limit=120&cursor=${first.next}`));

  expect(
    new Set([...first.items, ...second.items].map(({id}) => id)).size,
  ).toBe(200);
  expect(second.next).toBeNull();
});

test('settings that are left out stay as they were', async () => {
  const {owner, stall, path} = await openStall(server);
  await atOnce(2, index =>
    ok(
      owner.patch(
        path,
        [{dayStartsAt: '20:00'}, {units: ['kg', 'box']}][index],
      ),
    ),
  );
  expect(await ok(owner.get(path))).toEqual({
    ...stall,
    dayStartsAt: '20:00',
    units: ['kg', 'box'],
  });
});

test.each([
  [{name: ' '}, 'name required'],
  [{name: '菜'.repeat(41)}, 'name too_long'],
  [{timeZone: 'Mars/Olympus'}, 'timeZone malformed'],
  [{dayStartsAt: '24:00'}, 'dayStartsAt malformed'],
  [{commissionBps: 10_001}, 'commissionBps too_big'],
  [{units: []}, 'units required'],
])('the setting %j is refused by name', async (settings, fault) => {
  const {owner, path} = await openStall(server);
  expect(outcome(await owner.patch(path, settings))).toBe(
    `400 invalid ${fault}`,
  );
});
