import {randomUUID} from 'node:crypto';
import {dayMs, endpoints} from '@steelyard/ledger';
import {ok, testServer} from '../support';
import {openStall} from './support';

const server = testServer();
beforeEach(() => server.clock.set('2027-03-10T05:00:00+08:00'));

const activityOf = async ({owner, path}, query = '') =>
  endpoints.listActivity.reply.parse(
    await ok(owner.get(`${path}/activity?${query}`)),
  );

test('changes of roles and settings are listed with what they were before', async () => {
  const stall = await openStall(server);
  const {owner, path} = stall;
  const clerk = await stall.hire('sales');
  await ok(owner.patch(clerk.memberPath, {roles: ['cashier']}));
  await ok(owner.patch(clerk.memberPath, {roles: ['cashier']}));
  await ok(owner.patch(path, {name: 'North Stall', roundOffCents: 5_000}));
  await ok(owner.patch(clerk.memberPath, {status: 'removed'}));

  const {email} = clerk.user;
  expect(
    (await activityOf(stall)).items.map(({kind, detail}) => [kind, detail]),
  ).toEqual([
    ['roles', {email, before: ['cashier'], after: []}],
    ['settings', {before: {roundOffCents: 100}, after: {roundOffCents: 5_000}}],
    ['roles', {email, before: ['sales'], after: ['cashier']}],
    ['roles', {email, before: [], after: ['sales']}],
  ]);
});

test('the list is filtered by person, day and kind, and pages', async () => {
  const stall = await openStall(server);
  const partner = await stall.hire('owner');
  server.clock.advance(dayMs);
  await ok(partner.patch(stall.path, {city: 'Linyi'}));
  const kinds = async query =>
    (await activityOf(stall, query)).items.map(({kind}) => kind);

  expect(await kinds(`userId=${partner.user.id}`)).toEqual(['settings']);
  expect(await kinds('from=2027-03-10&to=2027-03-10')).toEqual(['roles']);
  expect(await kinds('from=2027-03-11')).toEqual(['settings']);
  expect(await kinds('kind=roles')).toEqual(['roles']);
  expect(
    await kinds(`cursor=${(await activityOf(stall, 'limit=1')).next}`),
  ).toEqual(['roles']);
});

test('discounts, voids, write-offs, count differences and back-dated records show; a plain sale does not', async () => {
  const stall = await openStall(server);
  const hand = await stall.hire('sales', 'cashier', 'stock');
  const post = (path, body) =>
    ok(hand.post(stall.path + path, {id: randomUUID(), ...body}));
  const product = await post('/products', {
    name: 'Cabbage',
    unit: 'jin',
    defaultPriceCents: 200,
  });
  const sell = (qty, more) =>
    post('/tickets', {
      lines: [{productId: product.id, qty, unitPriceCents: 200}],
      ...more,
    });
  const [cash] = (await ok(hand.get(`${stall.path}/fund-accounts`))).items;

  const small = await sell('0.25');
  const discounted = await sell('30', {discountCents: 500});
  await post(`/tickets/${discounted.id}/void`, {reason: 'Returned'});
  await post('/write-offs', {
    amountCents: 50,
    reason: 'Small change',
    ticketIds: [small.id],
  });
  await sell('10', {occurredAt: '2027-03-08T05:00:00+08:00'});
  await post('/settlements', {
    day: '2027-03-10',
    lines: [{accountId: cash.id, expectedCents: 0, countedCents: 300}],
  });

  const {items} = await activityOf(stall, `userId=${hand.user.id}`);
  expect(items.reverse()).toMatchObject([
    {
      kind: 'discount',
      recordId: discounted.id,
      detail: {cents: 500, number: 2},
    },
    {
      kind: 'void',
      recordId: discounted.id,
      detail: {cents: 5_500, reason: 'Returned'},
    },
    {kind: 'write_off', detail: {cents: 50, reason: 'Small change'}},
    {kind: 'backdated', day: '2027-03-10', detail: {day: '2027-03-08'}},
    {kind: 'count_difference', detail: {recordKind: 'settlement', cents: 300}},
  ]);
});
