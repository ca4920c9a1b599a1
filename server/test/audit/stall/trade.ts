import {priced, total} from '../auditor/arithmetic';
import {lotName} from '../auditor/books';
import {owedOn} from '../auditor/debts';

export const qtyOf = units => String(units / 1000);

function purchase(world) {
  const {dice} = world;
  const known = dice.pick(world.truckloads.slice(-4));
  const newTruckload = !known || world.troubled(0.1);
  const onKnown = !newTruckload && dice.chance(0.3);
  const own = onKnown ? !known.consignorId : !newTruckload || dice.chance(0.3);
  const id = onKnown ? known.id : dice.id();
  const deed = world.deed('stock', '/purchases', {
    type: own ? 'own' : 'consignment',
    contactId:
      (onKnown && known.consignorId) ||
      world.any(own ? 'supplier' : 'consignor'),
    truckload: onKnown || newTruckload ? {id, label: `Load;  ${id}`} : null,
    lines: Array.from({length: dice.between(1, 3)}, () => ({
      productId: world.any('product'),
      qty: qtyOf(dice.between(1, 30_000)),
      unitCostCents: dice.between(0, 9_00),
    })),
  });
  return {...deed, newTruckload};
}

/** Only goods that are really there are sold, so the books go negative only by being behind. */
function ticket(world) {
  const {dice} = world;
  const inStock = world.lots.filter(lot => world.goods.at(lotName(lot)) > 0);
  const lines = dice.some(inStock, dice.between(1, 3)).flatMap(lot => {
    const units = Math.min(
      world.goods.at(lotName(lot)),
      dice.between(1, 9_000),
    );
    const first = dice.chance(0.1) ? dice.between(0, units) : units;
    return [first, units - first].filter(Boolean).map(part => ({
      ...lot,
      qty: qtyOf(part),
      unitPriceCents: dice.between(0, 15_00),
    }));
  });
  if (lines.length === 0) {
    return purchase(world);
  }
  const gross = total(lines.map(line => priced(line.qty, line.unitPriceCents)));
  const discountCents = dice.chance(0.3)
    ? Math.min(gross, dice.between(1, 9_00))
    : 0;
  const owed = gross - discountCents;
  const part = dice.between(0, owed);
  return world.deed('sales', '/tickets', {
    customerId: dice.chance(0.8) ? world.any('customer') : null,
    lines,
    discountCents,
    payments: dice
      .pick([[], [], [owed], [part], [part, owed - part]])
      .filter(Boolean)
      .map(cents => ({accountId: world.any('account'), cents})),
  });
}

export const cashEntry = (world, side, category, fields = {}) =>
  world.deed('cashier', '/cash-entries', {
    category,
    amountCents: world.dice.between(1, 80_00),
    [`${side}AccountId`]: world.any('account'),
    ...fields,
  });

function receipt(world) {
  const {dice} = world;
  const contactId = world.any('customer');
  const debts = world.books.tabs.at(contactId).open.debt;
  const tickets = dice.some(
    debts.filter(debt => debt.ticket),
    dice.between(0, 2),
  );
  const owed = owedOn(tickets[0] ? tickets : debts) || 1;
  const amountCents = dice.pick([
    owed,
    dice.between(1, owed),
    dice.between(1, owed + 30_00),
  ]);
  tickets.forEach(debt => (debt.receivedAgainst = true));
  return cashEntry(world, 'to', tickets[0] ? 'ticket' : 'total_debt', {
    contactId,
    amountCents,
    ticketIds: tickets.map(debt => debt.id),
  });
}

function transfer(world) {
  const toAccountId = world.any('account');
  const others = world.ids.account.filter(id => id !== toAccountId);
  const fromAccountId = world.dice.pick(others);
  const held = Math.max(1, world.cash.at(fromAccountId));
  const amountCents = world.troubled(0.3)
    ? held
    : world.dice.between(1, Math.min(held, 500_00));
  return cashEntry(world, 'to', 'transfer', {
    fromAccountId,
    toAccountId,
    amountCents,
  });
}

function otherEntry(world) {
  const load = world.dice.pick(world.truckloads.slice(-6));
  const supplier = {contactId: world.any('supplier')};
  const consignor = {contactId: load?.consignorId, truckloadId: load?.id};
  const due = world.books.truckloads.get(load?.id)?.leftCents;
  const choices = [
    ['to', 'other_in'],
    ['to', 'other_in', supplier],
    ['from', 'daily', {note: 'Lunch;\n  for  two'}],
    ['from', 'other_out'],
    ['from', 'other_out', {contactId: world.any('customer')}],
    ['from', 'purchase', supplier],
    load && ['from', 'truckload', {truckloadId: load.id}],
    load?.consignorId && ['to', 'other_in', consignor],
    load?.consignorId && [
      'from',
      'consignor',
      {...consignor, amountCents: Math.max(due, 1)},
    ],
  ];
  return cashEntry(world, ...world.dice.pick(choices.filter(Boolean)));
}

const trades = [
  ...Array(9).fill(ticket),
  ...Array(3).fill(receipt),
  ...Array(3).fill(otherEntry),
  purchase,
  purchase,
  transfer,
];

/** Something is written down. Mostly it happened; sometimes it is a slip of the pen. */
export function trade(world) {
  const deed = world.dice.pick(trades)(world);
  // A ticket's void would pay out real money for a receipt against it that never came.
  deed.real = deed.body.category === 'ticket' || !world.troubled(0.06);
  world.queue(deed);
  if (deed.real) {
    world.carryOut(deed);
    if (world.troubled(1)) {
      const slot = world.dice.between(0, 200);
      world.remembered[Math.min(slot, world.remembered.length)] = deed;
    }
  }
}
