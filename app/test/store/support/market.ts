import {randomUUID as id} from 'node:crypto';
import {ok, openSession} from '@steelyard/dev';
import {testServer} from '../../../../server/test/support';
import {startLink} from './link';
import {Phone} from './Phone';

/** The real server for one test file, and the stalls and phones of each test. */
export function testMarket() {
  const codes = new Map<string, string | undefined>();
  const server = testServer({
    mail: {
      async send({to, text}) {
        codes.set(to, /\d{6}/.exec(text)?.[0]);
      },
    },
  });
  const phones: Phone[] = [];

  async function codeFor(email: string) {
    await ok(server.client().post('/auth/codes', {email}));
    return codes.get(email);
  }

  const signIn = async (phone: Phone, email: string) =>
    phone.do.signIn({email, code: await codeFor(email)});

  async function newPhone(url = server.url) {
    const link = await startLink(url);
    const phone = new Phone(link);
    phones.push(phone);
    await phone.start();
    return phone;
  }

  /** Has 100 jin of cabbage bought at 1.20, a customer, an empty Cash and a Bank. */
  async function newStall(ownerEmail = `${id()}@example.com`) {
    const code = await codeFor(ownerEmail);
    const owner = await openSession(server.url, {email: ownerEmail, code});
    const [stallId, cabbageId, customerId, supplierId, bankId] = [
      id(),
      id(),
      id(),
      id(),
      id(),
    ];
    const get = path => ok(owner.get(`/stalls/${stallId}${path}`));
    const post = (path, body?) =>
      ok(owner.post(`/stalls/${stallId}${path}`, body));
    const patch = (path, body) =>
      ok(owner.patch(`/stalls/${stallId}${path}`, body));

    await ok(
      owner.post('/stalls', {
        id: stallId,
        name: 'North Stall',
        city: 'Jinan',
        timeZone: 'Asia/Shanghai',
      }),
    );
    const lines = [{productId: cabbageId, qty: '100', unitCostCents: 120}];
    await post('/batch', {
      items: [
        [
          '/products',
          {id: cabbageId, name: 'Cabbage', unit: 'jin', defaultPriceCents: 200},
        ],
        ['/contacts', {id: customerId, kind: 'customer', name: 'Old Wang'}],
        ['/contacts', {id: supplierId, kind: 'supplier', name: 'Hill Farm'}],
        ['/fund-accounts', {id: bankId, kind: 'bank', name: 'Bank'}],
        ['/purchases', {id: id(), type: 'own', contactId: supplierId, lines}],
      ].map(([path, body]) => ({path, body})),
    });
    const cashId = (await get('/fund-accounts')).items[0].id;

    return {
      ...{id: stallId, cabbageId, customerId, supplierId, cashId, bankId},
      ...{owner, ownerEmail, get, post, patch},

      /** Invites someone with these roles, unless they are the Owner, and opens the stall on their phone. */
      async phoneOf(
        roles: string[],
        {email = `${id()}@example.com`, url = server.url} = {},
      ) {
        const memberId = id();
        if (roles.includes('owner')) {
          email = ownerEmail;
        } else {
          await post('/members', {id: memberId, inviteEmail: email, roles});
        }
        const phone = await newPhone(url);
        await signIn(phone, email);
        await phone.open(stallId);
        return Object.assign(phone, {email, memberId});
      },

      /** Cabbage at 2.00 for the customer, on credit. */
      ticket: (qty = '30', rest = {}) => ({
        id: id(),
        customerId,
        lines: [{productId: cabbageId, qty, unitPriceCents: 200}],
        ...rest,
      }),

      transfer: (amountCents: number) => ({
        id: id(),
        category: 'transfer' as const,
        amountCents,
        fromAccountId: cashId,
        toAccountId: bankId,
      }),

      postedTickets: async () => (await get('/tickets?limit=500')).items,

      async closeToday() {
        const {day} = await get('/settlements/preview');
        return post('/settlements', {id: id(), day, lines: []});
      },
    };
  }

  async function putPhonesAway() {
    for (const phone of phones.splice(0)) {
      await phone.kill();
      await phone.link.stop();
    }
  }

  // 03:00 in the stall's zone, on a day of the test's own, so that none runs over midnight.
  beforeEach(() => {
    const tomorrow = server.clock.now();
    tomorrow.setUTCHours(24 + 19, 0, 0, 0);
    server.clock.set(tomorrow);
  });
  afterEach(putPhonesAway);

  return {server, signIn, newPhone, newStall};
}
export type Market = ReturnType<typeof testMarket>;
export type TestStall = Awaited<ReturnType<Market['newStall']>>;
