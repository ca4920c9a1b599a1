import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {testMarket} from './support/market';

// Each file is all that a phone had stored when a release was made. None is ever edited.
const folder = path.join(__dirname, 'released');
const market = testMarket();

function figures({rows, tickets}) {
  const named = (table, name) =>
    [...table.values()].find(row => row.name === name);
  return {
    customerOwes: named(rows.contacts, '老李').balanceCents,
    consignorIsDue: named(rows.contacts, '张家菜园').balanceCents,
    wallet: named(rows.accounts, 'Wallet').balanceCents,
    consignedStock: [...rows.lots.values()].find(lot => lot.truckloadId).qty,
    tickets: tickets.map(ticket => [ticket.status, ticket.totalCents]),
  };
}

const expected = {
  customerOwes: 5600,
  consignorIsDue: 61420,
  wallet: 60000,
  consignedStock: '30',
  tickets: [
    ['partial', 64653],
    ['void', 6348],
  ],
};

test.each(readdirSync(folder))(
  'the phone in %s opens offline with its queue whole, and sends it',
  async file => {
    const {madeAt, ids, stored} = JSON.parse(
      readFileSync(path.join(folder, file), 'utf8'),
    );
    market.server.clock.set(madeAt);
    const stall = await market.newStall();
    const {token, user} = stall.owner;

    // The phone's server, user and stall become this test's.
    const phone = await market.newPhone();
    const {url: serverUrl} = phone.link;
    const here = {...stall, serverUrl, userId: user.id, stallId: stall.id};
    const moved = text =>
      Object.keys(ids).reduce(
        (done, name) => done.replaceAll(ids[name], here[name]),
        text,
      );
    await phone.kill();
    phone.goOffline();
    Object.entries(stored).forEach(([key, text]) =>
      phone.device.values.set(moved(key), moved(text)),
    );
    await phone.device.vault.write({serverUrl, userId: user.id, token});

    await phone.restart();
    expect(phone.queue).toHaveLength(14);
    expect(figures(phone)).toEqual(expected);

    phone.goOnline();
    await phone.do.sendNow();
    expect(phone.queue).toMatchObject([
      {rejection: {problem: {code: 'insufficient_funds'}}},
    ]);
    expect(figures(phone)).toEqual(expected);
    expect(phone.tickets.map(ticket => ticket.number)).toEqual([2, 1]);
  },
);
