import {randomUUID} from 'node:crypto';
import {openStall} from '@steelyard/dev';
import {derivedId} from '@steelyard/ledger';
import {verify} from '../../src/verify/verify';
import {ok, testServer} from '../support';
import {quiet} from '../support/databases';

const server = testServer({log: quiet});

async function newStall() {
  const owner = await server.signIn();
  const stall = await openStall(owner);
  const get = path => ok(owner.get(stall.path + path));
  const [cash] = (await get('/fund-accounts')).items;
  const {customerId} = stall.ticket();
  return {
    get,
    post: async (...items) =>
      (await ok(owner.post(`${stall.path}/batch`, {items}))).items,
    ticket: (...paidCents) => ({
      path: '/tickets',
      body: {
        ...stall.ticket(),
        payments: paidCents.map(cents => ({accountId: cash.id, cents})),
      },
    }),
    ofCustomer: (path, fields) => ({
      path,
      body: {id: randomUUID(), contactId: customerId, ...fields},
    }),
    onTotalDebt: {category: 'total_debt', toAccountId: cash.id},
  };
}

test('each record of a batch is answered just as it is read afterwards', async () => {
  const {get, post, ticket, ofCustomer, onTotalDebt} = await newStall();
  await post(ticket());
  const items = [
    ofCustomer('/openings', {amountCents: 700}),
    ticket(1000, 2000),
    ticket(),
    ofCustomer('/write-offs', {amountCents: 900, reason: 'Bruised'}),
    ofCustomer('/cash-entries', {...onTotalDebt, amountCents: 16_000}),
    ticket(500),
  ];
  const replies = await post(...items);
  expect(replies.at(-1).body).toMatchObject({paidCents: 1700});
  for (const [index, {path, body}] of items.entries()) {
    expect(replies[index].body).toEqual(await get(`${path}/${body.id}`));
  }
});

test('a receipt at the end of a long batch pays the tickets at its start', async () => {
  const {get, post, ticket, ofCustomer, onTotalDebt} = await newStall();
  const replies = await post(
    ...Array.from({length: 299}, () => ticket()),
    ofCustomer('/cash-entries', {...onTotalDebt, amountCents: 298 * 6000}),
  );
  expect(replies[0].body.status).toBe('paid');
  expect(replies.at(-1).body.allocations).toHaveLength(298);
  expect((await get('/tickets?status=owing')).items).toMatchObject([
    {number: 299},
  ]);
  expect(await verify(server.db)).toEqual([]);
});

test.each([3, 130])(
  'of %i tickets, only the one that the database turns down is refused',
  async length => {
    const {post, ticket} = await newStall();
    const items = Array.from({length}, () => ticket(6000));
    const earlier = ticket();
    earlier.body.id = derivedId(items[1].body.id, 0);
    await post(earlier);

    const replies = await post(...items);
    expect(replies.splice(1, 1)).toMatchObject([{body: {code: 'id_reused'}}]);
    expect(replies.map(({body}) => body.number)).toEqual(
      replies.map((_, index) => index + 2),
    );
  },
);

test('a ticket whose cost cannot be worked out leaves the rest of its batch alone', async () => {
  const {post, ticket, ofCustomer, onTotalDebt} = await newStall();
  const [{body: first}] = await post(ticket());
  await server.db.query(
    'UPDATE lots SET qty_milli = 0, last_cents = 1, last_milli = 0 WHERE stall_id = $1',
    [first.stallId],
  );
  const receipt = () =>
    ofCustomer('/cash-entries', {...onTotalDebt, amountCents: 100});
  expect(await post(receipt(), ticket(), receipt())).toMatchObject([
    {status: 201},
    {status: 500, body: {code: 'internal'}},
    {status: 201},
  ]);
});

test('a ticket whose number no column can hold leaves the rest of a long batch alone', async () => {
  const {get, post, ticket, ofCustomer, onTotalDebt} = await newStall();
  const [{body: first}] = await post(ticket());
  await server.db.query(
    'UPDATE sales_days SET last_number = 2147483647 WHERE stall_id = $1',
    [first.stallId],
  );
  const receipts = Array.from({length: 130}, () =>
    ofCustomer('/cash-entries', {...onTotalDebt, amountCents: 1}),
  );
  const replies = await post(...receipts, ticket());
  expect(replies.pop()).toMatchObject({status: 500, body: {code: 'internal'}});
  expect(replies.map(({status}) => status)).toEqual(receipts.map(() => 201));
  expect(await get(`/tickets/${first.id}`)).toMatchObject({paidCents: 130});
});
