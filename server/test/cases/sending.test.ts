import {randomUUID} from 'node:crypto';
import {at, stallCases} from './stall';

const check = stallCases();

/** Sends what `write` wrote all at once, and gives the statuses in order. */
async function atOnce(s, write) {
  await s.send();
  write();
  const replies = await Promise.all(
    s.unsent.splice(0).map(step => s.deliver([step])),
  );
  return replies.map(([{status}]) => status).sort();
}

check('a ticket sent again is answered as it now stands', async s => {
  const ticket = s.sell(1, 5_00);
  s.answers(200, s.again(ticket));
  s.onDebt(5_00);
  s.answers(200, s.again(ticket));
  expect(await s.reply(ticket)).toMatchObject({number: 1, status: 'paid'});
  await s.shows({dailySales: 5_00});
});

check('Save tapped thrice at once makes one ticket', async s => {
  const statuses = await atOnce(s, () => s.again(s.again(s.sellForCash(5_00))));
  expect(statuses).toEqual([200, 200, 201]);
  await s.shows({cash: 5_00});
});

check(
  'of two transfers that arrive at once, only what Cash holds is posted',
  async s => {
    s.opening(500_00);
    expect(await atOnce(s, () => [s.toBank(300_00), s.toBank(300_00)])).toEqual(
      [201, 409],
    );
    await s.shows({cash: 200_00, bank: 300_00});
  },
);

check('of two voids that arrive at once, one pays back', async s => {
  const ticket = s.sellForCash(5_00);
  expect(await atOnce(s, () => [s.void(ticket), s.void(ticket)])).toEqual([
    201, 409,
  ]);
  await s.shows({cash: 0});
});

check(
  'when the second of five records is refused, the other four post',
  async s => {
    s.sell(1, 1_00);
    s.answers('insufficient_funds', s.toBank(1_00));
    s.sellForCash(2_00);
    s.toBank(2_00);
    s.sell(1, 4_00);
    await s.shows({dailySales: 7_00, bank: 2_00});
  },
);

check(
  'a replay is answered after the close and after a change of roles',
  async s => {
    const ticket = s.clerk.sell(1, 5_00, at('05:00', 20));
    const theVoid = s.clerk.void(ticket);
    s.answers(200, s.again(s.settle(0, 1_00)));
    await s.change(`/members/${await s.userId('clerk')}`, {roles: ['cashier']});
    s.answers(200, s.clerk.again(ticket));
    s.answers(200, s.clerk.again(theVoid));
    await s.shows({b: 0, cash: 1_00});
  },
);

check(
  'an id is not taken again for other content, or from another author',
  async s => {
    const [ticket, other] = [s.sell(1, 5_00), s.sell(1, 1_00)];
    s.answers('id_reused', s.again(ticket, {discountCents: 1}));
    s.answers('id_reused', s.onDebt(5_00, {id: ticket}));
    s.answers('id_reused', s.void(ticket, {id: ticket}));
    s.answers('id_reused', s.void(ticket, {id: s.void(other)}));
    s.answers('id_reused', s.again(s.b, {name: 'D'}));
    s.answers('id_reused', s.clerk.again(ticket));
    await s.shows({b: 5_00});
  },
);

check(
  'a contact sent again keeps the name that it has since been given',
  async s => {
    await s.change(`/contacts/${s.b}`, {name: 'D'});
    expect(await s.reply(s.answers(200, s.again(s.b)))).toMatchObject({
      name: 'D',
    });
  },
);

check(
  "an unknown id, or another stall's, is named as the field at fault",
  async s => {
    const south = await s.sister();
    const lines = [s.line(1, {productId: randomUUID(), unitPriceCents: 1})];
    const faults = {
      'lines.0.productId': s.answers('invalid', s.ticket(lines)),
      'lines.0.truckloadId': s.answers('invalid', s.sellConsigned(1, 1)),
      customerId: s.answers(
        'invalid',
        s.sell(1, 1, {customerId: randomUUID()}),
      ),
      toAccountId: s.answers('invalid', s.onDebt(1, {toAccountId: south.cash})),
      note: s.answers('invalid', s.onDebt(1, {note: 'a\0b'})),
      name: s.answers('invalid', s.contact('customer', '\ud842')),
    };
    for (const [path, id] of Object.entries(faults)) {
      expect(await s.reply(id)).toMatchObject({status: 400, fields: [{path}]});
    }
  },
);

check('an error is a problem with a stable code', async (s, server) => {
  const stranger = await server.signIn();
  const tickets = `/stalls/${s.id}/tickets`;
  const replies = await Promise.all([
    server.client().get(tickets),
    stranger.get(tickets),
    stranger.get(`/stalls/${randomUUID()}/tickets`),
    s.http('GET', `/tickets/${randomUUID()}`),
    s.http('GET', '/tickets?limit=501'),
    s.http('GET', '/tickets?cursor=nonsense'),
    s.http('POST', '/batch', {
      items: Array(501).fill({path: '/tickets', body: {}}),
    }),
    s.http('POST', '/tickets', {note: 'x'.repeat(2 ** 21)}),
  ]);
  expect(replies.map(({status, body}) => `${status} ${body.code}`)).toEqual([
    '401 unauthenticated',
    ...Array(2).fill('403 forbidden'),
    '404 not_found',
    ...Array(3).fill('400 invalid'),
    '413 too_large',
  ]);
  for (const {headers} of replies) {
    expect(headers.get('content-type')).toContain('application/problem+json');
  }
});

check(
  'records come newest first, fifty to a page, and a new one shifts no page',
  async s => {
    const ids = Array.from({length: 51}, () => s.sell(1, 1, at('05:00')));
    const first = await s.get('/tickets');
    s.sell(1, 1);
    const second = await s.get(
      `/tickets?cursor=${encodeURIComponent(first.next)}`,
    );
    expect(first.items.map(({id}) => id)).toEqual(ids.slice(1).reverse());
    expect(second).toMatchObject({items: [{id: ids[0]}], next: null});
  },
);

check(
  'the database itself refuses to change or remove what was posted',
  async (s, {db}) => {
    await s.reply(s.sellForCash(5_00));
    for (const table of ['records', 'postings', 'stock_moves', 'allocations']) {
      for (const sql of [
        `UPDATE ${table} SET seq = seq`,
        `DELETE FROM ${table}`,
        `TRUNCATE ${table} CASCADE`,
      ]) {
        await expect(db.query(sql)).rejects.toThrow('never changed or removed');
      }
    }
  },
);
