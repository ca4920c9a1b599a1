import {addDays} from '@steelyard/ledger';
import {ok, openSession, startStandIn} from '../src';
import {seedSample} from '../src/sample';

let standIn;
beforeEach(async () => {
  standIn = await startStandIn();
});
afterEach(() => standIn.stop());

async function seedAt(moment, options) {
  standIn.clock.set(moment);
  const sample = await seedSample(standIn, options);
  const list = async (path, {id} = sample.stall) =>
    (await ok(sample.staff.owner.get(`/stalls/${id}${path}`))).items;
  return {...sample, list};
}

test('the sample is a month of trade, with every day closed but today', async () => {
  const {stall, secondStall, logins, list} = await seedAt(
    '2027-03-09T07:00:00+08:00',
    {},
  );
  const statuses = async path =>
    new Set((await list(path)).map(({status}) => status));

  expect(stall.closedThrough).toBe('2027-03-08');
  expect(await list('/settlements')).toHaveLength(29);
  expect(await list(`/tickets?to=${addDays('2027-03-09', -29)}`)).not.toEqual(
    [],
  );
  expect(await statuses('/tickets?from=2027-03-09')).toEqual(
    new Set(['unpaid', 'partial', 'paid', 'void']),
  );
  expect(await statuses('/truckloads')).toEqual(new Set(['open', 'settled']));
  expect(await list('/stock', secondStall)).not.toEqual([]);
  for (const {balanceCents} of await list('/fund-accounts')) {
    expect(balanceCents).toBeGreaterThan(0);
  }
  for (const {role, ...login} of logins) {
    const person = await openSession(standIn.url, login);
    expect((await ok(person.get(`/stalls/${stall.id}`))).roles).toEqual([role]);
  }
});

test('the sample takes a size, and can be made just after midnight', async () => {
  const {list} = await seedAt('2027-03-09T00:00:01+08:00', {
    days: 2,
    customers: 450,
    lots: 60,
    language: 'en',
  });
  const customers = await list('/contacts?kind=customer&limit=500');
  const lots = await list('/stock?limit=500');

  expect(new Set(customers.map(({name}) => name)).size).toBe(450);
  expect(lots.filter(({qty}) => Number(qty) > 0)).toHaveLength(60);
  expect(await list('/tickets?from=2027-03-09')).not.toEqual([]);
});
