import {randomUUID} from 'node:crypto';
import {dayMs} from '@steelyard/ledger';
import {ok, testServer} from '../support';
import {
  atOnce,
  invite,
  openStall,
  outcome,
  stallRequest,
  tally,
} from './support';

const server = testServer();

test('an invite is mailed, and becomes active when that email signs in', async () => {
  const {owner, path} = await openStall(server);
  const member = await ok(
    owner.post(
      `${path}/members`,
      invite(' Zhao@Example.com', ['sales', 'cashier']),
    ),
  );
  expect(member).toMatchObject({
    inviteEmail: 'zhao@example.com',
    status: 'invited',
    mailed: true,
  });
  expect(server.mail.to('zhao@example.com')[0].text).toContain(
    '"North Stall" as: Sales clerk, Cashier',
  );

  const clerk = await server.signIn('zhao@example.com');
  expect((await ok(clerk.get(path))).roles).toEqual(['sales', 'cashier']);
  expect((await ok(owner.get(`${path}/members`))).items).toMatchObject([
    {userId: owner.user.id, roles: ['owner'], status: 'active'},
    {userId: clerk.user.id, displayName: 'zhao', status: 'active'},
  ]);
});

test('an invite gives no account away, and becomes active when its user lists their stalls', async () => {
  const {owner, stall, path} = await openStall(server);
  const clerk = await server.signIn();
  const member = await ok(
    owner.post(`${path}/members`, invite(clerk.user.email)),
  );

  expect(member).toMatchObject({
    userId: null,
    displayName: null,
    status: 'invited',
  });
  expect((await ok(clerk.get('/stalls'))).items).toEqual([
    {...stall, roles: ['sales']},
  ]);
});

test('a stall’s name adds no header, line or seeming code to an invite', async () => {
  const {owner, path} = await openStall(server, {
    name: '123456789012\r\nBcc: x@example.com',
  });
  const {inviteEmail} = await ok(owner.post(`${path}/members`, invite()));

  expect(server.mail.to(inviteEmail)[0].text).toContain(
    '"1234 5678 9012 Bcc: x@example.com"',
  );
  expect(server.mail.to('x@example.com')).toEqual([]);
});

test('an invite sent again mails once, even after its author has stopped being an Owner', async () => {
  const {owner, path, hire} = await openStall(server);
  const partner = await hire('owner');
  const request = invite();
  const send = body => partner.post(`${path}/members`, body);

  expect(tally(await atOnce(3, () => send(request)))).toEqual({
    '201': 1,
    '200': 2,
  });
  expect(outcome(await send({...request, roles: ['owner']}))).toBe(
    '409 id_reused',
  );
  expect(outcome(await send(invite(request.inviteEmail)))).toBe(
    '400 invalid inviteEmail already_member',
  );

  await ok(owner.patch(partner.memberPath, {roles: ['sales']}));
  expect(outcome(await send(request))).toBe('200');
  expect(outcome(await send(invite()))).toBe('403 forbidden');
  expect(server.mail.to(request.inviteEmail)).toHaveLength(1);
});

test('an Owner sends 50 invites a day, over all their stalls', async () => {
  const {owner, path} = await openStall(server);
  const paths = [
    path,
    `/stalls/${(await ok(owner.post('/stalls', stallRequest()))).id}`,
  ];
  const replies = await atOnce(52, index =>
    owner.post(`${paths[index % 2]}/members`, invite()),
  );
  expect(tally(replies)).toEqual({'201': 50, '429 too_many_requests': 2});

  server.clock.advance(dayMs);
  expect(outcome(await owner.post(`${path}/members`, invite()))).toBe('201');
});

test('a change of roles and a removal hold from the next request', async () => {
  const {owner, path, hire} = await openStall(server);
  const clerk = await hire('sales');
  expect(outcome(await clerk.patch(clerk.memberPath, {roles: ['owner']}))).toBe(
    '403 forbidden',
  );

  await ok(owner.patch(clerk.memberPath, {roles: ['owner']}));
  expect(outcome(await clerk.get(`${path}/members`))).toBe('200');

  await ok(owner.patch(clerk.memberPath, {status: 'removed'}));
  expect(outcome(await clerk.get(path))).toBe('403 forbidden');
  expect((await ok(clerk.get('/stalls'))).items).toEqual([]);
});

test('the figures in an approval are kept from an author who has since lost the role', async () => {
  const {owner, path, hire} = await openStall(server);
  const keeper = await hire('stock');
  const [id, productId] = [randomUUID(), randomUUID()];
  const count = {id: randomUUID(), lines: [{productId, countedQty: '68'}]};
  const items = [
    {path: '/stocktakes', body: count},
    {
      path: '/products',
      body: {id: productId, name: 'Leek', unit: 'kg', defaultPriceCents: 0},
    },
    {path: '/stocktakes', body: count},
  ];
  await ok(keeper.post(`${path}/approvals`, {id, items}));
  await ok(owner.post(`${path}/approvals/${id}/approve`));
  const read = () => ok(keeper.get(`${path}/approvals/${id}`));
  expect((await read()).items[2].body.lines).toMatchObject([
    {expectedQty: '0'},
  ]);

  await ok(owner.patch(keeper.memberPath, {roles: ['sales']}));
  const approval = await read();
  expect(approval.items.map(outcome)).toEqual([
    '400 invalid lines.0.productId unknown_id',
    '201',
    '201',
  ]);
  expect(approval.items[2].body).toEqual({id: count.id});
  expect(
    (await ok(keeper.post(`${path}/changes`, {pendingIds: [id]}))).approvals,
  ).toEqual([approval]);
});

test('someone who was removed comes back only by a new invite', async () => {
  const {owner, path} = await openStall(server);
  const {id, inviteEmail} = await ok(owner.post(`${path}/members`, invite()));
  const change = body => owner.patch(`${path}/members/${id}`, body);
  await ok(change({status: 'removed'}));

  expect(outcome(await change({status: 'removed'}))).toBe('200');
  expect(outcome(await change({roles: ['stock']}))).toBe('404 not_found');
  const clerk = await server.signIn(inviteEmail);
  expect((await ok(clerk.get('/stalls'))).items).toEqual([]);

  await ok(owner.post(`${path}/members`, invite(inviteEmail, ['stock'])));
  expect((await ok(clerk.get('/stalls'))).items).toMatchObject([
    {roles: ['stock']},
  ]);
});

test('a stall’s creator stays an Owner', async () => {
  const {path, hire} = await openStall(server);
  const partner = await hire('owner');
  const [creator] = (await ok(partner.get(`${path}/members`))).items;
  const change = body => partner.patch(`${path}/members/${creator.id}`, body);

  expect(outcome(await change({roles: ['sales']}))).toBe(
    '400 invalid roles creator_stays_owner',
  );
  expect(outcome(await change({status: 'removed'}))).toBe(
    '400 invalid status creator_stays_owner',
  );
});
