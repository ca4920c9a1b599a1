import {
  lineCents,
  roles,
  toQty,
  type ContactKind,
  type FundAccount,
  type Language,
  type Role,
  type Stall,
  type User,
} from '@steelyard/ledger';
import {ok, type SignedIn} from '../client';
import type {StandIn} from '../standIn/standIn';
import type {Dice} from './dice';
import {Market, type Pile} from './market';
import * as names from './names';

const {words} = names;

export const sampleZone = 'Asia/Shanghai';
export const samplePassword = 'sample-cabbage';
const sampleEmail = (role: Role): string => `${role}@steelyard.test`;

async function signUp(standIn: StandIn, role: Role, language: Language) {
  const person = await standIn.signIn(sampleEmail(role));
  await ok(person.put('/me/password', {password: samplePassword}));
  person.user = await ok<User>(
    person.patch('/me', {displayName: words[role][language], language}),
  );
  return [role, person] as const;
}

export async function openStalls(
  standIn: StandIn,
  dice: Dice,
  language: Language,
): Promise<{market: Market; secondStall: Stall}> {
  const staff = Object.fromEntries(
    await Promise.all(roles.map(role => signUp(standIn, role, language))),
  ) as Record<Role, SignedIn>;
  const {owner} = staff;
  const open = (name: names.Words, city: names.Words) =>
    ok<Stall>(
      owner.post('/stalls', {
        id: dice.id(),
        name: name[language],
        city: city[language],
        timeZone: sampleZone,
      }),
    );
  const {id} = await open(words.stall, words.city);
  await ok(owner.patch(`/stalls/${id}`, {commissionBps: 600}));
  for (const role of roles.filter(each => each !== 'owner')) {
    const invite = {inviteEmail: sampleEmail(role), roles: [role]};
    await ok(owner.post(`/stalls/${id}/members`, {id: dice.id(), ...invite}));
    await ok(staff[role].get('/stalls'));
  }
  return {
    market: new Market(id, staff, dice, language),
    secondStall: await open(words.secondStall, words.secondCity),
  };
}

async function addAccounts(market: Market) {
  const {say, staff, stallId} = market;
  const {items} = await market.read<{items: [FundAccount]}>('/fund-accounts');
  const cash = items[0].id;
  await ok(
    staff.owner.patch(`/stalls/${stallId}/fund-accounts/${cash}`, {
      name: say(words.cash),
    }),
  );
  const add = (kind: FundAccount['kind'], name: names.Words) =>
    market.add('fundAccount', {kind, name: say(name)});
  market.accounts = {
    cash,
    wallet: add('wallet', words.wallet),
    bank: add('bank', words.bank),
    owner: add('owner', words.ownersPurse),
  };
}

function addContactsAndGoods(market: Market, customers: number, lots: number) {
  let phone = 10_000_000_000;
  const contact = (kind: ContactKind, name: names.Words) =>
    market.add('contact', {kind, name: market.say(name), phone: `${++phone}`});
  const pile = (produce: names.Produce): Pile => ({
    produce,
    productId: market.add('product', {
      name: market.say(produce.name),
      unit: produce.unit,
      defaultPriceCents: produce.priceCents,
    }),
    truckloadId: null,
    qtyMilli: 0,
  });

  market.customerIds = Array.from({length: customers}, (_, index) =>
    contact('customer', names.customerName(index)),
  );
  market.consignors = names.consignors.map(({name, goods}) => ({
    contactId: contact('consignor', name),
    piles: goods.map(pile),
  }));
  const own = Array.from({length: lots - market.piles.length}, (_, index) =>
    pile(names.ownProduce(index)),
  );
  market.suppliers = names.suppliers.map((name, turn, {length}) => ({
    contactId: contact('supplier', name),
    piles: own.filter((_, index) => index % length === turn),
  }));
}

function addOpenings(market: Market) {
  const {accounts, customerIds, suppliers, dice} = market;
  market.add('opening', {accountId: accounts.cash, amountCents: 800_000});
  market.add('opening', {accountId: accounts.bank, amountCents: 12_000_000});
  for (const contactId of customerIds.slice(0, 5)) {
    market.add('opening', {contactId, amountCents: dice.between(6, 40) * 5000});
  }
  for (const pile of suppliers.flatMap(({piles}) => piles.slice(0, 1))) {
    pile.qtyMilli = 40_000 * pile.produce.perPackage;
    market.add('opening', {
      productId: pile.productId,
      qty: toQty(pile.qtyMilli),
      amountCents: lineCents(pile.qtyMilli * 0.75, pile.produce.priceCents),
    });
  }
}

/** What the owner enters on the day that the stall leaves paper. */
export async function leavePaper(
  market: Market,
  {customers, lots}: {customers: number; lots: number},
): Promise<void> {
  await addAccounts(market);
  addContactsAndGoods(market, customers, lots);
  addOpenings(market);
  await market.sendAs('owner');
}
