import {randomUUID} from 'node:crypto';
import {ok} from '../support';
import {at, jan, stallCases} from './stall';

const check = stallCases();

check(
  'goods move at cost, into a product that is matched or created',
  async s => {
    const south = await s.sister();
    south.product('Cabbage', 'kg');
    await south.send();
    s.buy(30, 1_00);
    s.buy(30, 2_00);
    s.sendGoods(south, 10);
    s.sendGoods(south, 10);
    await s.shows({stock: '40', worth: 60_00, profitCents: 0});
    await south.shows({stock: '20', worth: 30_00, profitCents: 0});
    const products = await south.list('/products');
    expect(products.map(({unit}) => unit).sort()).toEqual(['jin', 'kg']);

    south.cabbage = products.find(({unit}) => unit === 'jin').id;
    south.sell(22, 3_00);
    await south.shows({costCents: 33_00});
  },
);

check(
  'a transfer may not exceed what is on hand, in one line or two',
  async s => {
    const south = await s.sister();
    s.buy(10, 1_00);
    s.answers('insufficient_stock', s.sendGoods(south, '10.001'));
    s.answers(
      'insufficient_stock',
      s.write('/stock-transfers', {
        toStallId: south.id,
        lines: [s.line(6), s.line(6)],
      }),
    );
    await s.shows({stock: '10'});
    expect(await south.list('/products')).toEqual([]);
  },
);

check('the server dates a transfer, and posts it once', async s => {
  const south = await s.sister();
  s.buy(10, 1_00);
  const transfer = s.write('/stock-transfers', {
    toStallId: south.id,
    lines: [s.line(6)],
    ...at('05:00', 5),
  });
  s.answers(200, s.again(transfer));
  await s.shows({[transfer]: {day: jan(7)}, stock: '4'});
  await south.shows({stock: '6'});
});

check('goods go only to another stall of the same owner', async (s, server) => {
  const neighbour = await server.signIn();
  const theirs = await ok(
    neighbour.post('/stalls', {
      id: randomUUID(),
      name: 'Next door',
      city: '',
      timeZone: 'UTC',
    }),
  );
  const inviteEmail = (await s.person('owner')).user.email;
  await ok(
    neighbour.post(`/stalls/${theirs.id}/members`, {
      id: randomUUID(),
      inviteEmail,
      roles: ['owner'],
    }),
  );
  await ok((await s.person('owner')).get('/stalls'));
  s.buy(10, 1_00);
  s.answers('invalid', s.sendGoods(theirs, 1));
  s.answers('invalid', s.sendGoods(s, 1));
  await s.shows({stock: '10'});
});

check('consigned goods stay consigned, at the same commission', async s => {
  const south = await s.sister();
  await s.change('', {commissionBps: 500});
  s.consign(10);
  s.sendGoods(south, 3, {truckloadId: s.t});
  s.sendGoods(south, 1, {truckloadId: s.t});
  await s.shows({consigned: {qty: '6'}});
  const [consignor, ...others] = await south.list('/contacts');
  expect([consignor, others]).toMatchObject([
    {kind: 'consignor', name: 'C'},
    [],
  ]);
  const loads = await south.list('/truckloads');
  expect(loads).toMatchObject([
    {label: 'T', consignorId: consignor.id, commissionBps: 500},
  ]);
  expect(await south.list('/stock')).toMatchObject([
    {truckloadId: loads[0].id, qty: '4', valueCents: 0},
  ]);
});

check('a transfer is voided in both stalls, from either', async s => {
  const south = await s.sister();
  s.buy(10, 1_00);
  const [first, second] = [s.sendGoods(south, 1), s.sendGoods(south, 2)];
  s.void(first);
  await s.shows({stock: '8', worth: 8_00});
  const voidThere = id =>
    south.write(`/stock-transfers/${id}/void`, {reason: 'Sent back'});
  south.answers('already_void', voidThere(first));
  voidThere(second);
  await south.shows({stock: '0', worth: 0, profitCents: 0});
  await s.shows({
    stock: '10',
    worth: 10_00,
    [second]: {voidReason: 'Sent back'},
  });
});

check(
  'a transfer and its void need the role and an open day in both stalls',
  async s => {
    const south = await s.sister();
    s.buy(10, 1_00);
    await s.reply(s.answers('forbidden', s.keeper.sendGoods(south, 1)));
    const member = `/members/${await south.userId('keeper')}`;
    const {id} = await s.reply(s.keeper.sendGoods(south, 2));

    const closed = await south.reply(south.settle(0, 0));
    s.answers('day_closed', s.keeper.sendGoods(south, 4));
    await s.reply(s.answers('day_closed', s.keeper.void(id)));

    south.void(closed.id);
    await south.change(member, {roles: ['sales']});
    s.answers('forbidden', s.keeper.void(id));
    await s.shows({stock: '8'});
    await south.shows({stock: '2'});
  },
);

check('two stalls can send each other goods at the same instant', async s => {
  const south = await s.sister();
  south.cabbage = south.product('Cabbage');
  await south.send();
  s.buy(20, 1_00);
  await s.reply(s.sendGoods(south, 10));
  const send = (from, to) =>
    ok(
      from.http('POST', '/stock-transfers', {
        id: randomUUID(),
        toStallId: to.id,
        lines: [from.line(1)],
      }),
    );
  await Promise.all(
    [1, 2, 3, 4].flatMap(() => [send(s, south), send(south, s)]),
  );
  await s.shows({stock: '10', worth: 10_00});
});
