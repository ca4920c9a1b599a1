import {ok} from '@steelyard/dev';
import {thousandths} from '../auditor/arithmetic';
import {lotName} from '../auditor/books';
import {owedOn} from '../auditor/debts';
import {owedByStall} from '../auditor/money';
import {replay, sendNow} from './sending';
import {cashEntry, qtyOf} from './trade';

const voidOf = (world, {path, body}, fields = {}) =>
  world.deed('owner', `${path}/${body.id}/void`, {
    reason: 'No;\n  good',
    ...fields,
  });

const recall = (world, suits) =>
  world.dice.pick(
    world.remembered.filter(deed => deed.posted && !deed.voided && suits(deed)),
  );

const debtOf = (world, deed) => world.books.entries.get(deed.body.id).item;

/** Nothing went back, so the void takes the mistake's own moment. */
export function voidMistakes(world) {
  for (const deed of world.mistakes.splice(0)) {
    const {occurredAt} = deed.body;
    world.queue(
      voidOf(world, deed, {occurredAt, nextDay: false}),
      world.dice.between(0, 10),
    );
    world.tally.add('slip', 1);
  }
}

/** Goods and money go back now, and the void may reach the server much later. */
function handBack(world) {
  const deed = recall(
    world,
    each =>
      each.body.category !== 'ticket' && !debtOf(world, each)?.receivedAgainst,
  );
  if (!deed) {
    return;
  }
  world.carryOut(deed, -1);
  if (
    deed.path === '/purchases' &&
    [...world.goods.values()].some(units => units < 0)
  ) {
    world.carryOut(deed);
  } else {
    deed.voided = true;
    world.queue(voidOf(world, deed));
  }
}

/** The cashier pays out what the ticket's page says was received against it. */
async function payBack(world) {
  const deed = recall(
    world,
    each =>
      debtOf(world, each)?.ticket &&
      debtOf(world, each).links.some(link => link.against),
  );
  if (!deed) {
    return;
  }
  const {paidBy} = await world.read(`/tickets/${deed.body.id}`);
  const payments = paidBy.filter(paid => paid.against && paid.accountId);
  const receiptId = payments[0]?.recordId;
  if (receiptId && world.dice.chance(0.4)) {
    const body = await world.read(`/cash-entries/${receiptId}`);
    world.cash.add(body.toAccountId, body.returnedCents - body.amountCents);
    debtOf(world, deed).receivedAgainst = true;
    await sendNow(world, voidOf(world, {path: '/cash-entries', body}));
  } else {
    world.carryOut({...deed, body: {...deed.body, payments}}, -1);
    deed.voided = true;
    await sendNow(world, voidOf(world, deed));
  }
}

const around = ({dice}, owed) =>
  dice.pick([owed || 1, dice.between(1, owed || 1), owed + 1]);

async function serveWalkIn(world) {
  const deed = recall(
    world,
    each => each.body.customerId === null && debtOf(world, each).left > 0,
  );
  if (!deed) {
    return;
  }
  const debt = Object.assign(debtOf(world, deed), {receivedAgainst: true});
  const fields = {ticketIds: [debt.id], amountCents: around(world, debt.left)};
  const paying = world.dice.chance(0.7)
    ? cashEntry(world, 'to', 'ticket', fields)
    : world.deed('owner', '/write-offs', {...fields, reason: 'Gone'});
  if (await sendNow(world, paying)) {
    world.carryOut(paying);
  }
}

function writeOff(world) {
  const {dice, books} = world;
  const subject = dice.pick([
    {contactId: world.any('customer')},
    {contactId: world.any('customer')},
    {contactId: world.any('supplier')},
    ...dice
      .some(world.consignedLots, 1)
      .map(({truckloadId}) => ({truckloadId})),
  ]);
  const owed =
    owedByStall(books, subject) ??
    owedOn(books.tabs.at(subject.contactId).open.debt);
  const amountCents = around(world, Math.abs(owed));
  const fields = {...subject, amountCents, reason: 'Agreed'};
  const deed = world.deed('owner', '/write-offs', fields);
  return sendNow(world, {...deed, real: dice.chance(0.7)});
}

async function changeCommission(world) {
  const commissionBps = world.dice.between(0, 1200);
  await ok(world.owner.patch(`/stalls/${world.stallId}`, {commissionBps}));
  world.books.commissionBps = commissionBps;
  for (const {truckloadId} of world.consignedLots.slice(-1)) {
    await sendNow(
      world,
      world.deed('owner', '/commission-changes', {truckloadId, commissionBps}),
    );
  }
}

async function enterOpeningAgain(world) {
  const {items} = await world.read('/openings?limit=500');
  for (const body of world.dice.some(
    items.filter(item => !item.voided),
    1,
  )) {
    const {amountCents, contactId, accountId, productId, qty} = body;
    await sendNow(world, voidOf(world, {path: '/openings', body}));
    world.queue(
      world.deed('owner', '/openings', {
        amountCents,
        contactId,
        accountId,
        productId,
        qty,
      }),
    );
  }
}

/** Posts a stock transfer or its void, which the server dates, and moves the goods. */
async function sendBetween(world, [from, to], deed, id = deed.body.id) {
  const body = {...deed.body, occurredAt: undefined, nextDay: false};
  const sent = await sendNow(world, {...deed, body}, from);
  world.now = Math.max(world.now + 60_000, +world.server.clock.now());
  if (!sent) {
    return false;
  }
  const reply = await world.read(`/stock-transfers/${id}`, to);
  world.auditor.enter({
    path: deed.path,
    body: {...body, lines: sent.lines},
    reply,
    withOwner: true,
  });
  const sign = sent.voided ? -1 : 1;
  sent.lines.forEach((line, i) => {
    world.goods.add(lotName(line), -sign * thousandths(line.qty));
    world.goods.add(lotName(reply.lines[i]), sign * thousandths(line.qty));
  });
  return true;
}

async function transferStock(world) {
  const {dice, stallId, sisterId, goods} = world;
  const route = dice.chance(0.7) ? [stallId, sisterId] : [sisterId, stallId];
  const lots =
    route[0] === stallId
      ? world.lots
      : (await world.read('/stock', sisterId)).items;
  const lines = dice
    .some(
      lots.filter(lot => goods.at(lotName(lot)) > 0),
      2,
    )
    .map(lot => ({
      ...lot,
      qty: qtyOf(Math.min(goods.at(lotName(lot)), dice.between(1, 40_000))),
    }));
  const deed = world.deed('owner', '/stock-transfers', {
    toStallId: route[1],
    lines,
  });
  if (lines[0] && (await sendBetween(world, route, deed)) && dice.chance(0.3)) {
    await sendBetween(world, route, voidOf(world, deed), deed.body.id);
  }
}

function resend(world) {
  const deed = recall(world, Boolean);
  return deed && replay(world, deed);
}

export const incidents = [
  ...Array(4).fill(handBack),
  ...Array(2).fill([payBack, serveWalkIn, writeOff, transferStock]).flat(),
  changeCommission,
  enterOpeningAgain,
  resend,
];
