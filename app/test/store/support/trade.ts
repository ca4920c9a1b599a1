import {randomUUID as id} from 'node:crypto';
import {can, isOwing, mayVoid} from '@steelyard/ledger';
import fc from 'fast-check';
import type {Phone} from './Phone';

export function seededDice(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), {seed, numRuns: 5_000});
  let next = 0;
  const below = (limit: number) => rolls[next++ % rolls.length] % limit;
  return {
    below,
    chance: (percent: number) => below(100) < percent,
    pick: <Item>(items: Iterable<Item>): Item => {
      const list = [...items];
      return list[below(list.length)];
    },
  };
}
export type Dice = ReturnType<typeof seededDice>;

/** Something that this phone's user might save next, among the contacts that `isFree` allows. */
export function someTrade(
  phone: Phone,
  dice: Dice,
  isFree = (_id: string) => true,
) {
  const {below, chance, pick} = dice;
  const {rows} = phone;
  const {roles} = phone.mirror.head.stall;
  const usable = table =>
    [...table.values()].filter(row => row.sync !== 'refused' && isFree(row.id));
  const contact = kind =>
    pick(usable(rows.contacts).filter(row => row.kind === kind));
  const accountId = () => pick(usable(rows.accounts)).id;
  const productId = () => pick(usable(rows.products)).id;
  const consigned = pick(
    usable(rows.truckloads).filter(row => row.consignorId),
  );
  const records = usable(rows.records);
  const owing = pick(records.filter(isOwing));
  const qty = () => `${1 + below(40)}.${below(1000)}`;
  const amountCents = 1 + below(9000);
  const lot = () => {
    const picked = pick(rows.lots.values());
    return {productId: picked.productId, truckloadId: picked.truckloadId};
  };
  const one = (kind, request) => [{kind, request: {id: id(), ...request}}];
  const cash = (category, rest) =>
    one('cashEntry', {category, amountCents, ...rest});
  const voiding = record =>
    record &&
    mayVoid({userId: phone.state.session.user.id, roles}, record) &&
    !record.voided
      ? [
          {
            voids: record,
            request: {
              id: id(),
              reason: 'Mistake',
              occurredAt: chance(30) ? record.occurredAt : null,
            },
          },
        ]
      : null;

  const ticket = (customerId = chance(75) ? contact('customer').id : null) =>
    one('ticket', {
      customerId,
      lines: Array.from({length: 1 + below(3)}, () => ({
        ...lot(),
        qty: qty(),
        unitPriceCents: 150 + below(200),
      })),
      discountCents: chance(30) ? below(50) : 0,
      payments: chance(40)
        ? [{accountId: accountId(), cents: 1 + below(100)}]
        : [],
    });
  const goods = () => [
    {productId: productId(), qty: qty(), unitCostCents: 50 + below(100)},
  ];

  const choices = {
    'tickets.write': [
      ticket,
      ticket,
      ticket,
      ticket,
      () => {
        const added = one('contact', {kind: 'customer', name: 'New buyer'});
        return [...added, ...ticket(added[0].request.id)];
      },
      () =>
        voiding(
          pick(records.filter(row => row.recordKind === 'ticket')),
        )?.concat(ticket()),
    ],
    'stock.keep': [
      () => one('product', {name: 'Leek', unit: 'kg', defaultPriceCents: 300}),
      () =>
        one('purchase', {
          type: 'own',
          contactId: contact('supplier').id,
          lines: goods(),
        }),
      () =>
        contact('consignor')
          ? one('purchase', {
              type: 'consignment',
              contactId: contact('consignor').id,
              truckload: {id: id(), label: 'Truck'},
              lines: goods(),
            })
          : one('contact', {kind: 'consignor', name: 'Grower'}),
      () => one('stocktake', {lines: [{...lot(), countedQty: qty()}]}),
    ],
    'cash.keep': [
      () =>
        cash('total_debt', {
          toAccountId: accountId(),
          contactId: contact('customer').id,
        }),
      () =>
        owing &&
        cash('ticket', {toAccountId: accountId(), ticketIds: [owing.id]}),
      () =>
        cash('other_out', {
          fromAccountId: accountId(),
          contactId: contact('customer').id,
        }),
      () =>
        cash('purchase', {
          fromAccountId: accountId(),
          contactId: contact('supplier').id,
        }),
      () =>
        consigned &&
        cash(pick(['truckload', 'consignor']), {
          fromAccountId: accountId(),
          truckloadId: consigned.id,
        }),
      () => {
        const [fromAccountId, toAccountId] = rows.accounts.keys();
        return cash('transfer', {fromAccountId, toAccountId});
      },
      () =>
        owing?.totalCents - owing?.paidCents > 7 && [
          ...cash('ticket', {
            toAccountId: accountId(),
            ticketIds: [owing.id],
            amountCents: owing.totalCents - owing.paidCents - 7,
          }),
          ...one('writeOff', {
            ticketIds: [owing.id],
            amountCents: 7,
            reason: 'Odd cents',
          }),
        ],
    ],
    'books.manage': [
      () =>
        consigned &&
        one('commissionChange', {
          truckloadId: consigned.id,
          commissionBps: below(900),
        }),
      () =>
        one('opening', {
          amountCents,
          ...pick([
            {contactId: pick(usable(rows.contacts)).id},
            {accountId: accountId()},
            {productId: productId(), qty: qty()},
          ]),
        }),
    ],
  };
  const allowed = Object.entries(choices).flatMap(([permission, makers]) =>
    can(roles, permission) ? [...makers, () => voiding(pick(records))] : [],
  );
  return pick(allowed)() || someTrade(phone, dice, isFree);
}
