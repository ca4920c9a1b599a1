import {randomUUID} from 'node:crypto';
import {invite, newEmail, openStall, stallRequest} from '../accounts/support';
import {ok} from '../support';
import {expectations} from './expectations';

/** Figures and words in the stall's books, and the roles that must never be sent them. */
export const secrets = [
  {what: 'a purchase cost', text: /\b77123\b/, from: ['sales', 'cashier']},
  {
    what: 'what stock is worth',
    text: /valueCents|costCents/i,
    from: ['sales', 'cashier'],
  },
  {what: 'a customer’s name', text: /Auntie Qiu/, from: ['stock']},
  {what: 'a phone number', text: /\b13955550123\b/, from: ['cashier', 'stock']},
  {what: 'a note on a contact', text: /Haggles/, from: ['cashier', 'stock']},
  {
    what: 'a supplier’s balance',
    text: /\b66123456\b/,
    from: ['sales', 'stock'],
  },
  {what: 'a truckload’s dues', text: /dueCents/, from: ['sales', 'stock']},
  {what: 'the name of a fund account', text: /Postal savings/, from: ['stock']},
  {what: 'the bank balance', text: /\b55123456\b/, from: ['sales', 'stock']},
  {
    what: 'what the owner’s purse holds',
    text: /\b99123456\b/,
    from: ['sales', 'cashier', 'stock'],
  },
  {
    what: 'a colleague’s email',
    text: /invited@example/,
    from: ['sales', 'cashier', 'stock'],
  },
];

async function writeBooks({owner, path}) {
  const add = async (to, body) =>
    (await ok(owner.post(path + to, {id: randomUUID(), ...body}))).id;
  const contact = (kind, name) =>
    add('/contacts', {kind, name, phone: '13955550123', note: 'Haggles'});
  const ids = {
    customer: await contact('customer', 'Auntie Qiu'),
    supplier: await contact('supplier', 'Shouguang Farm'),
    consignor: await contact('consignor', 'Old Chen'),
    product: await add('/products', {
      name: 'Cabbage',
      unit: 'jin',
      defaultPriceCents: 200,
    }),
    truckload: randomUUID(),
    cash: (await ok(owner.get(`${path}/fund-accounts`))).items[0].id,
    purse: await add('/fund-accounts', {name: 'Purse', kind: 'owner'}),
    invite: await add('/members', invite('invited@example.com')),
  };
  const bank = await add('/fund-accounts', {
    name: 'Postal savings',
    kind: 'bank',
  });
  await add('/openings', {accountId: bank, amountCents: 55_123_456});
  await add('/openings', {accountId: ids.purse, amountCents: 99_123_456});
  await add('/openings', {accountId: ids.cash, amountCents: 1_000_000});
  await add('/openings', {
    contactId: await contact('supplier', 'Seeds'),
    amountCents: 66_123_456,
  });

  const goods = {productId: ids.product, qty: '1000'};
  await add('/purchases', {
    type: 'own',
    contactId: ids.supplier,
    lines: [{...goods, unitCostCents: 77_123}],
  });
  await add('/purchases', {
    type: 'consignment',
    contactId: ids.consignor,
    truckload: {id: ids.truckload, label: 'T1'},
    lines: [goods],
  });
  await add('/tickets', {
    customerId: ids.customer,
    lines: [
      {...goods, qty: '100', truckloadId: ids.truckload, unitPriceCents: 2_000},
    ],
  });
  return ids;
}

/** A stall with books, one member of each role, a removed member and a sister stall. */
export async function staffedStall(server) {
  const opened = await openStall(server);
  const {owner, path, hire} = opened;
  const people = {
    owner,
    sales: await hire('sales'),
    cashier: await hire('cashier'),
    stock: await hire('stock'),
    removed: await hire('owner'),
  };
  await ok(owner.patch(people.removed.memberPath, {status: 'removed'}));
  const sister = await ok(owner.post('/stalls', stallRequest()));
  await ok(
    owner.post(
      `/stalls/${sister.id}/members`,
      invite(people.stock.user.email, ['stock']),
    ),
  );
  await ok(people.stock.get('/stalls'));

  let guest;
  const named = {
    ...(await writeBooks(opened)),
    sister: sister.id,
    owner: owner.user.id,
    cashier: people.cashier.user.id,
    new: () => randomUUID(),
    newEmail,
    now: () => server.clock.now().toISOString(),
    today: server.clock
      .now()
      .toLocaleDateString('en-CA', {timeZone: 'Asia/Shanghai'}),
    guest: () => (guest = newEmail()),
    async guestCode() {
      await ok(server.client().post('/auth/codes', {email: guest}));
      return server.mail.codeFor(guest);
    },
    async ownSession(caller) {
      const device = await server.signIn((caller.user ?? owner.user).email);
      return (await ok(device.get('/auth/sessions'))).items.find(
        each => each.current,
      ).id;
    },
  };

  async function make(to) {
    const {who, bodies} = expectations[`POST ~${to}`];
    const author = people[who.split(' ')[0] || 'owner'];
    return (await ok(author.post(path + to, await fill(bodies[0])))).id;
  }

  /** Puts this stall's things in place of a request's "$name" and "+/path". */
  async function fill(value, caller = owner) {
    if (typeof value === 'string' && value.startsWith('+')) {
      return make(value.slice(1));
    }
    if (typeof value === 'string' && value.startsWith('$')) {
      const thing = named[value.slice(1)];
      return typeof thing === 'function' ? thing(caller) : thing;
    }
    if (typeof value !== 'object' || Buffer.isBuffer(value)) {
      return value;
    }
    const filled = Array.isArray(value) ? [] : {};
    for (const [key, each] of Object.entries(value)) {
      filled[key] = await fill(each, caller);
    }
    return filled;
  }

  /** `query` is an object, or text that is sent as it is. */
  function send(caller, call, {id, query = {}, body}, headers) {
    const [method, pattern] = call.split(' ');
    const search =
      typeof query === 'string' ? query : new URLSearchParams(query);
    return caller.send(
      method,
      `${pattern.replace('~', path).replace(':id', () => id)}?${search}`,
      body,
      headers,
    );
  }

  return {path, people, fill, send};
}

export const callOf = ({method, path}) =>
  `${method} ${path.replace('/stalls/:stallId', '~')}`;

/** The path to everything within a request, each with its value. */
export const partsOf = (value, at = []) =>
  typeof value === 'object' && value !== null && !Buffer.isBuffer(value)
    ? Object.entries(value).flatMap(([key, each]) => [
        [[...at, key], each],
        ...partsOf(each, [...at, key]),
      ])
    : [];

export const withPart = (whole, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(Array.isArray(whole) ? [...whole] : {...whole}, {
        [key]: withPart(whole?.[key], rest, value),
      });

/** A call's first request, with no filter by id, so that it shows all that it can. */
export const plainRequest = ({id, query = {}, bodies = []}) => ({
  id,
  query: Object.fromEntries(
    Object.entries(query).filter(([key]) => !key.endsWith('Id')),
  ),
  body: bodies[0],
});
