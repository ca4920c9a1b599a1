import {ok} from '@steelyard/dev';
import {lotName} from '../auditor/books';
import {inBatches} from './sending';

/** Each of these means something else in an hledger journal. */
const awkwardNames = [
  'Wang\n    assets:stolen  999.00',
  'Li; the elder',
  'Zhao  and  sons',
  '孙:记\t(菜) [店]',
  'Twin',
  'Twin',
];

async function openStall(world, name) {
  const id = world.dice.id();
  const place = {id, name, city: 'Jinan', timeZone: 'Asia/Shanghai'};
  await ok(world.owner.post('/stalls', place));
  await ok(world.owner.patch(`/stalls/${id}`, {dayStartsAt: '20:00'}));
  return id;
}

async function hire(world, role) {
  const person = await world.server.signIn();
  await ok(
    world.owner.post(`/stalls/${world.stallId}/members`, {
      id: world.dice.id(),
      inviteEmail: person.user.email,
      roles: [role],
    }),
  );
  await ok(person.get('/stalls'));
  world.staff[role].push(person);
}

async function addNames(world, customers) {
  const items = [];
  function add(list, path, fields) {
    const id = world.dice.id();
    items.push({path, body: {id, ...fields}});
    world.ids[list].push(id);
    world.books.kinds.set(id, fields.kind);
  }
  world.ids.account.push((await world.read('/fund-accounts')).items[0].id);
  ['bank', 'wallet', 'owner'].forEach((kind, i) =>
    add('account', '/fund-accounts', {kind, name: awkwardNames[i]}),
  );
  for (const name of new Set(awkwardNames)) {
    add('product', '/products', {name, unit: 'kg', defaultPriceCents: 0});
  }
  const contacts = {customer: customers, supplier: 3, consignor: 3};
  for (const [kind, count] of Object.entries(contacts)) {
    for (let i = 0; i < count; i++) {
      add(kind, '/contacts', {kind, name: awkwardNames[i] ?? `Buyer ${i}`});
    }
  }
  await inBatches(items, some =>
    ok(world.owner.post(`/stalls/${world.stallId}/batch`, {items: some})),
  );
}

/** The cash and goods are there from the start; the owner enters them over some days. */
function leavePaper(world) {
  const {dice, ids} = world;
  const enter = fields =>
    world.queue(world.deed('owner', '/openings', fields), dice.between(0, 20));
  for (const accountId of ids.account) {
    world.cash.add(accountId, dice.between(1, 2000_00));
    enter({accountId, amountCents: world.cash.at(accountId)});
  }
  for (const productId of ids.product.slice(1)) {
    const units = dice.between(1, 50_000);
    world.goods.add(lotName({productId}), units);
    enter({
      productId,
      qty: `${units / 1000}`,
      amountCents: dice.between(0, 200_00),
    });
  }
  for (const kind of ['customer', 'supplier', 'consignor']) {
    enter({contactId: ids[kind][0], amountCents: dice.between(1, 500_00)});
    enter({contactId: ids[kind][1], amountCents: -dice.between(1, 500_00)});
  }
}

export async function setUp(world, customers) {
  world.server.clock.set(new Date(world.now));
  world.staff.owner.push(await world.server.signIn());
  world.stallId = await openStall(world, 'North Stall');
  world.sisterId = await openStall(world, 'South Stall');
  for (const role of ['sales', 'sales', 'cashier', 'cashier', 'stock']) {
    await hire(world, role);
  }
  await addNames(world, customers);
  leavePaper(world);
}
