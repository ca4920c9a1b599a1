import {sums, thousandths, total} from './auditor/arithmetic';
import {lotName} from './auditor/books';

// Each review compares what the server now says with the auditor's books.

export async function* pages(world, path, stallId = world.stallId) {
  let page = await world.read(path, stallId);
  yield page;
  while (page.next) {
    page = await world.read(
      `${path}&cursor=${encodeURIComponent(page.next)}`,
      stallId,
    );
    yield page;
  }
}

export async function* rows(world, path, stallId = world.stallId) {
  for await (const page of pages(world, `${path}?limit=500`, stallId)) {
    yield* page.items;
  }
}

export async function balances(world) {
  const {auditor, books} = world;
  for (const path of ['/contacts', '/fund-accounts']) {
    for await (const {id, balanceCents} of rows(world, path)) {
      auditor.compare(`${path}/${id}`, balanceCents, books.sumOf(id));
    }
  }
  for (const [id, load] of books.truckloads) {
    const {dueCents, leftCents, status} = load;
    const path = `/truckloads/${id}`;
    auditor.compare(path, await world.read(path), {
      ...load,
      dueCents,
      leftCents,
      status,
    });
  }
}

function shares(pairs) {
  const byId = sums();
  pairs.forEach(([id, cents]) => byId.add(id, cents));
  return [...byId].sort().join(' ');
}

function statusOf({voided, item}) {
  if (voided || item.left === 0) {
    return voided ? 'void' : 'paid';
  }
  return item.left === item.standing ? 'unpaid' : 'partial';
}

export async function tickets(world) {
  const {auditor, books} = world;
  const numbers = new Set();
  for await (const ticket of rows(world, '/tickets')) {
    const entry = books.entries.get(ticket.id);
    const paidBy = shares(
      ticket.paidBy.map(paid => [paid.recordId, paid.cents]),
    );
    auditor.compare(
      `/tickets/${ticket.id}`,
      {...ticket, paidBy},
      {
        status: statusOf(entry),
        paidCents: entry.item.standing - entry.item.left,
        paidBy: shares(
          entry.item.links.map(link => [link.credit.id, link.cents]),
        ),
      },
    );
    numbers.add(`${ticket.day} ${ticket.number}`);
  }
  auditor.compare(
    'Ticket numbers in use',
    numbers.size,
    total([...books.lastNumbers.values()]),
  );
}

export async function allocations(world) {
  for (const path of ['/cash-entries', '/write-offs']) {
    for await (const row of rows(world, path)) {
      const {item} = world.books.entries.get(row.id);
      const links = item?.links.filter(link => link.debt.ticket) ?? [];
      world.auditor.compare(
        `${path}/${row.id}`,
        shares(row.allocations.map(({ticketId, cents}) => [ticketId, cents])),
        shares(links.map(({debt, cents}) => [debt.id, cents])),
      );
    }
  }
}

export async function stock(world) {
  for (const [stallId, books] of world.auditor.stalls) {
    const found = new Map();
    for await (const lot of rows(world, '/stock', stallId)) {
      found.set(lotName(lot), {
        units: thousandths(lot.qty),
        cents: lot.valueCents,
      });
    }
    for (const [name, {units, cents}] of books.lots) {
      const lot = found.get(name) ?? {units: 0, cents: 0};
      world.auditor.compare(`Lot ${name}`, lot, {units, cents});
      world.auditor.compare(
        `Lot ${name}, on the floor,`,
        lot.units,
        world.goods.at(name),
      );
    }
  }
}

const gains = ['salesCents', 'commissionCents', 'otherIncomeCents'];
const losses = [
  'costCents',
  'expensesCents',
  'stockLossCents',
  'cashShortCents',
  'writeOffCents',
];

const daysOf = world => [...world.books.lastNumbers.keys()].sort();

export async function reports(world) {
  for (const [stallId, books] of world.auditor.stalls) {
    for (const day of [null, ...daysOf(world)]) {
      const range = day ? `?from=${day}&to=${day}` : '';
      const figure = name => books.sumOf(name, each => each === (day ?? each));
      const expected = {
        'daily-sales': {totalCents: figure('dailySalesCents')},
        'profit-and-loss': {
          ...Object.fromEntries(
            [...gains, ...losses].map(name => [name, figure(name)]),
          ),
          profitCents: total(gains.map(figure)) - total(losses.map(figure)),
        },
      };
      for (const [report, figures] of Object.entries(expected)) {
        const path = `/reports/${report}${range}`;
        world.auditor.compare(path, await world.read(path, stallId), figures);
      }
    }
  }
}

async function statement(world, list, id, {from = '', to = '', limit}) {
  const {auditor, books} = world;
  const path = `${list}/${id}/statement?limit=${limit}${from && `&from=${from}`}${to && `&to=${to}`}`;
  const openingCents = books.sumOf(id, day => day < from);
  const closingCents = books.sumOf(id, day => day <= (to || day));
  let running = closingCents;
  for await (const page of pages(world, path)) {
    auditor.compare(path, page, {openingCents, closingCents});
    for (const line of page.items) {
      auditor.compare(`${path}, line ${line.id}`, line.balanceCents, running);
      running -= line.amountCents;
    }
  }
  auditor.compare(`${path}, less its lines,`, running, openingCents);
}

export async function statements(world) {
  const {dice, ids} = world;
  const days = daysOf(world);
  const leastLimit = Math.min(400, Math.ceil(1 / world.trouble ** 2));
  const subjects = {
    '/contacts': [
      ...ids.customer.slice(0, 50),
      ...ids.supplier,
      ...ids.consignor,
    ],
    '/fund-accounts': ids.account,
  };
  for (const [list, subjectIds] of Object.entries(subjects)) {
    for (const id of subjectIds) {
      const [from, to] = [dice.pick(days), dice.pick(days)].sort();
      const limit = most => leastLimit + dice.between(0, most);
      await statement(world, list, id, {limit: 500});
      await statement(world, list, id, {from, to: from, limit: limit(6)});
      await statement(world, list, id, {
        ...dice.pick([{from}, {to}, {from, to}]),
        limit: 20 + limit(60),
      });
    }
  }
}

export async function spoilage(world) {
  const lost = sums();
  for await (const move of rows(world, '/stock-moves')) {
    if (move.record.recordKind === 'stocktake') {
      lost.add(lotName(move), -thousandths(move.qty));
    }
  }
  for (const name of world.books.lots.keys()) {
    world.auditor.compare(
      `The loss on lot ${name}`,
      lost.at(name),
      world.spoiled.at(name),
    );
  }
}
