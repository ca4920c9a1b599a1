import {randomUUID} from 'node:crypto';
import {ok, testServer} from '../support';
import {Pad} from './pad';

/** A day of January 2027. Every case starts at noon on the 7th, in Shanghai. */
export const jan = date => `2027-01-${String(date).padStart(2, '0')}`;
export const moment = (time, date = 7) =>
  new Date(`${jan(date)}T${time}+08:00`).toISOString();
export const at = (time, date = 7) => ({occurredAt: moment(time, date)});

const rolesOf = {
  clerk: ['sales'],
  otherClerk: ['sales'],
  cashier: ['cashier'],
  otherCashier: ['cashier'],
  keeper: ['stock'],
  allRounder: ['sales', 'cashier', 'stock'],
};

/**
 * A stall with Cash, Bank, cabbage, supplier A, customer B and consignor C. It is its
 * owner's pad. What is written is sent when something is next read, and must be posted
 * unless `answers` says otherwise.
 */
class TestStall extends Pad {
  id = randomUUID();
  t = randomUUID();
  today = jan(7);
  written = new Map();
  replies = new Map();
  unsent = [];
  members = new Map();
  market;

  constructor(market, owner) {
    super(null, 'owner');
    this.market = market;
    this.members.set('owner', owner);
    for (const who of Object.keys(rolesOf)) {
      this[who] = new Pad(this, who);
    }
  }

  async create() {
    const owner = await this.person('owner');
    const place = {name: 'North Stall', city: '', timeZone: 'Asia/Shanghai'};
    await ok(owner.post('/stalls', {id: this.id, ...place}));
    this.cash = (await this.list('/fund-accounts'))[0].id;
    return this;
  }

  /** An empty stall of the same owner. */
  sister = () => new TestStall(this.market, this.members.get('owner')).create();

  async person(who) {
    if (!this.members.has(who)) {
      const person = await this.market.hire(who);
      const invite = {inviteEmail: person.user.email, roles: rolesOf[who]};
      await ok(this.http('POST', '/members', {id: person.user.id, ...invite}));
      await ok(person.get('/stalls?limit=1'));
      this.members.set(who, person);
    }
    return this.members.get(who);
  }

  /** Also the id of their membership. */
  userId = async who => (await this.person(who)).user.id;

  async http(method, path, body, who = 'owner') {
    const person = await this.person(who);
    return person.send(method, `/stalls/${this.id}${path}`, body);
  }

  queue(step) {
    this.unsent.push(step);
    this.written.set(step.body.id, this.written.get(step.body.id) ?? step);
  }

  /** The request just written must get this status or error code. */
  answers(outcome, id) {
    this.unsent.at(-1).outcome = outcome;
    return id;
  }

  async deliver(steps) {
    const [{who, path, body}] = steps;
    if (!this.market.batched) {
      return [await this.http('POST', path, body, who)];
    }
    const items = steps.map(step => ({path: step.path, body: step.body}));
    return (await ok(this.http('POST', '/batch', {items}, who))).items;
  }

  async send() {
    while (this.unsent.length > 0) {
      const next = this.unsent.findIndex(
        ({who}, i) =>
          i > 0 && (!this.market.batched || who !== this.unsent[0].who),
      );
      const steps = this.unsent.splice(0, next < 0 ? Infinity : next);
      const replies = await this.deliver(steps);
      steps.forEach(({path, body, outcome}, i) => {
        const {status, body: reply} = replies[i];
        const got = reply.code ?? status;
        const why = got === outcome ? '' : ` ${reply.detail ?? ''}`;
        expect(`${path} ${got}${why}`).toBe(`${path} ${outcome}`);
        this.replies.set(body.id, reply);
      });
    }
  }

  async call(...request) {
    await this.send();
    return this.http(...request);
  }

  get = (path, who = 'owner') => ok(this.call('GET', path, undefined, who));
  list = async (path, who = 'owner') => (await this.get(path, who)).items;
  change = (path, body) => ok(this.call('PATCH', path, body));
  read = id => this.get(`${this.written.get(id).path}/${id}`);

  async reply(id) {
    await this.send();
    return this.replies.get(id);
  }

  /** The author of these refused requests asks an Owner to let them in. */
  async ask(...ids) {
    const steps = ids.map(id => this.written.get(id));
    const items = steps.map(({path, body}) => ({path, body}));
    const request = {id: randomUUID(), items};
    return ok(this.call('POST', '/approvals', request, steps[0].who));
  }

  decide = (verdict, {id}, who = 'owner') =>
    this.call('POST', `/approvals/${id}/${verdict}`, undefined, who);

  /** Sends what is written, then moves the server's clock. */
  async waitUntil(time, date = 7) {
    await this.send();
    this.today = jan(date);
    this.market.server.clock.set(moment(time, date));
  }

  async figure(name, range) {
    const lot = async truckloadId =>
      (await this.list('/stock')).find(row => row.truckloadId === truckloadId);
    const readers = {
      stock: async () => (await lot(null))?.qty ?? '0',
      worth: async () => (await lot(null))?.valueCents ?? 0,
      consigned: () => lot(this.t),
      truckload: () => this.get(`/truckloads/${this.t}`),
      cash: async () =>
        (await this.get(`/fund-accounts/${this.cash}`)).balanceCents,
      dailySales: async () =>
        (await this.get(`/reports/daily-sales${range}`)).totalCents,
    };
    if (name in readers) {
      return readers[name]();
    }
    if (name.endsWith('Cents')) {
      return (await this.get(`/reports/profit-and-loss${range}`))[name];
    }
    return this.written.has(name)
      ? this.read(name)
      : (await this.read(this[name])).balanceCents;
  }

  /**
   * Checks figures by name: a balance (`b`, `cash`), a line of profit and loss
   * (`costCents`), own cabbage (`stock`, `worth`), or a record under its id.
   */
  async shows(expected, day = '') {
    const found = {};
    for (const name of Object.keys(expected)) {
      found[name] = await this.figure(name, day && `?from=${day}&to=${day}`);
    }
    expect(found).toMatchObject(expected);
  }
}

// An owner may invite only so many people in a day.
const hiresPerOwner = 30;

/**
 * Declares cases that each get a stall of their own, and run twice: with their
 * requests sent one by one, and in batches.
 */
export function stallCases(ways = ['one by one', 'as a batch']) {
  const server = testServer();
  const people = {};
  let hires = 0;

  async function hire(who) {
    hires += 1;
    return (people[who] ??= await server.signIn());
  }

  async function open(batched) {
    server.clock.set(moment('12:00'));
    if (!people.owner || hires > hiresPerOwner) {
      [people.owner, hires] = [await server.signIn(), 0];
    }
    const s = new TestStall({server, hire, batched}, people.owner);
    await s.create();
    s.bank = s.account('bank', 'Bank');
    s.cabbage = s.product('Cabbage');
    s.a = s.contact('supplier', 'A');
    s.b = s.contact('customer', 'B');
    s.c = s.contact('consignor', 'C');
    return s;
  }

  return (name, play) =>
    test.each(ways)(`${name.replaceAll('%', '%%')} (%s)`, async how => {
      const s = await open(how === 'as a batch');
      await play(s, server);
      await s.send();
    });
}
