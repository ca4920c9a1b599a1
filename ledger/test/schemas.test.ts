import fc from 'fast-check';
import {creates, parseCommand, Refusal, stallRequest} from '../src';
import {holds} from './seeded';

const id = '5b1f0c52-7d0e-4a43-9c55-0e2d6a7b8c90';
const otherId = '6c2a1d63-8e1f-4b54-8d66-1f3e7b8c9da1';
const line = {productId: id, qty: '1', unitPriceCents: 100, unitCostCents: 1};
const bodies = {
  '/contacts': {id, kind: 'customer', name: 'B'},
  '/products': {id, name: 'Cabbage', unit: 'jin', defaultPriceCents: 200},
  '/fund-accounts': {id, name: 'Bank', kind: 'bank'},
  '/tickets': {id, lines: [line]},
  '/purchases': {id, type: 'own', contactId: id, lines: [line]},
  '/cash-entries': {id, category: 'daily', amountCents: 1, fromAccountId: id},
  '/stocktakes': {id, lines: [{productId: id, countedQty: '0'}]},
  '/stock-transfers': {id, toStallId: id, lines: [line]},
  '/openings': {id, amountCents: 1, accountId: id},
  '/write-offs': {id, amountCents: 1, reason: 'Gone', contactId: id},
  '/commission-changes': {id, truckloadId: id, commissionBps: 0},
  '/settlements': {id, day: '2027-01-07', lines: []},
};

const parse = (path, change) =>
  parseCommand({path, body: {...bodies[path], ...change}}).request;

function faults(path, change) {
  try {
    parse(path, change);
    return '';
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return error.extra.fields.map(at => `${at.path} ${at.reason}`).join();
  }
}

const withLine = change => ({lines: [{...line, ...change}]});
const many = (count, item) => ({lines: Array(count).fill(item)});
const counted = bodies['/stocktakes'].lines[0];

test('every create has an example here that is accepted', () => {
  expect(Object.values(creates).map(({path}) => faults(path, {}))).toEqual(
    Object.keys(bodies).map(() => ''),
  );
});

test.each`
  limit                | path                     | fault                               | body
  ${'quantity'}        | ${'/tickets'}            | ${'lines.0.qty too_big'}            | ${over => withLine({qty: `1000000.00${over}`})}
  ${'unit price'}      | ${'/tickets'}            | ${'lines.0.unitPriceCents too_big'} | ${over => withLine({unitPriceCents: 1e8 + over})}
  ${'ticket total'}    | ${'/tickets'}            | ${'lines too_big'}                  | ${over => withLine({qty: `1000.00${over}`, unitPriceCents: 1e8})}
  ${'purchase total'}  | ${'/purchases'}          | ${'lines too_big'}                  | ${over => withLine({qty: `1000.00${over}`, unitCostCents: 1e8})}
  ${'amount'}          | ${'/cash-entries'}       | ${'amountCents too_big'}            | ${over => ({amountCents: 1e11 + over})}
  ${'lines'}           | ${'/tickets'}            | ${'lines too_big'}                  | ${over => many(200 + over, line)}
  ${'stocktake lines'} | ${'/stocktakes'}         | ${'lines too_big'}                  | ${over => many(2000 + over, counted)}
  ${'names'}           | ${'/contacts'}           | ${'name too_long'}                  | ${over => ({name: '𠮷'.repeat(80 + over)})}
  ${'notes'}           | ${'/cash-entries'}       | ${'note too_long'}                  | ${over => ({note: '菜'.repeat(500 + over)})}
  ${'reasons'}         | ${'/write-offs'}         | ${'reason too_long'}                | ${over => ({reason: 'x'.repeat(500 + over)})}
  ${'discount'}        | ${'/tickets'}            | ${'discountCents discount_too_big'} | ${over => ({discountCents: 100 + over})}
  ${'paying now'}      | ${'/tickets'}            | ${'payments paid_too_much'}         | ${over => ({discountCents: 10, payments: [{accountId: id, cents: 90 + over}]})}
  ${'commission'}      | ${'/commission-changes'} | ${'commissionBps too_big'}          | ${over => ({commissionBps: 10_000 + over})}
`('the limit on $limit is reached but not passed', ({path, fault, body}) => {
  expect(faults(path, body(0))).toBe('');
  expect(faults(path, body(1))).toBe(fault);
});

test.each`
  path               | fault                              | change
  ${'/tickets'}      | ${'lines.0.qty not_positive'}      | ${withLine({qty: '0.000'})}
  ${'/tickets'}      | ${'lines.0.qty not_positive'}      | ${withLine({qty: '-1'})}
  ${'/tickets'}      | ${'lines.0.qty too_many_decimals'} | ${withLine({qty: '1.0005'})}
  ${'/tickets'}      | ${'lines.0.qty not_a_number'}      | ${withLine({qty: 1.5})}
  ${'/tickets'}      | ${'lines.0.qty not_a_number'}      | ${withLine({qty: '1e3'})}
  ${'/tickets'}      | ${'lines.0.qty weighing_mismatch'} | ${withLine({weighing: {packages: 2, grossQty: '2', tareQty: '1'}})}
  ${'/tickets'}      | ${'lines required'}                | ${{lines: []}}
  ${'/tickets'}      | ${'id malformed'}                  | ${{id: '42'}}
  ${'/tickets'}      | ${'occurredAt too_early'}          | ${{occurredAt: '1999-12-31T23:59:59Z'}}
  ${'/tickets'}      | ${'occurredAt malformed'}          | ${{occurredAt: '2027-01-07T03:00:00'}}
  ${'/tickets'}      | ${'occurredAt malformed'}          | ${{occurredAt: '2027-02-30T03:00:00Z'}}
  ${'/purchases'}    | ${'truckload required'}            | ${{type: 'consignment'}}
  ${'/cash-entries'} | ${'amountCents not_positive'}      | ${{amountCents: 0}}
  ${'/cash-entries'} | ${'amountCents malformed'}         | ${{amountCents: 10.5}}
  ${'/cash-entries'} | ${'toAccountId same_account'}      | ${{category: 'transfer', toAccountId: id.toUpperCase()}}
  ${'/cash-entries'} | ${'toAccountId not_for_category'}  | ${{toAccountId: otherId}}
  ${'/openings'}     | ${'contactId one_subject'}         | ${{contactId: otherId}}
  ${'/settlements'}  | ${'day malformed'}                 | ${{day: '2027-02-29'}}
  ${'/contacts'}     | ${'name required'}                 | ${{name: ' \u3000'}}
  ${'/contacts'}     | ${'name bad_text'}                 | ${{name: 'a\0b'}}
  ${'/contacts'}     | ${'name bad_text'}                 | ${{name: 'a\ud842'}}
`('$path names the fault: $fault', ({path, fault, change}) => {
  expect(faults(path, change)).toBe(fault);
});

test("a stall's name has 40 characters at most", () => {
  const accepts = length =>
    stallRequest.safeParse({
      id,
      name: '档'.repeat(length),
      city: '',
      timeZone: 'UTC',
    }).success;
  expect([0, 40, 41].map(accepts)).toEqual([false, true, false]);
});

test('two spellings of one ticket are the same request', () => {
  expect(
    parse('/tickets', {
      id: id.toUpperCase(),
      occurredAt: '2027-01-07T11:00+08:00',
      customerId: null,
      discountCents: 0,
      ...withLine({qty: '01.500'}),
    }),
  ).toEqual(
    parse('/tickets', {
      occurredAt: '2027-01-07T03:00:00.000Z',
      ...withLine({qty: '1.5'}),
    }),
  );
});

test('nonsense in any field is accepted or refused, and never breaks the check', () => {
  const nonsense = fc.oneof(
    fc.jsonValue({maxDepth: 1}),
    fc.constantFrom(1e308, -1, 0.5, '', '1.', '9'.repeat(400), [null], [{}]),
  );
  const weighing = {packages: 1, grossQty: '2', tareQty: '1'};
  const places = [
    ...['occurredAt', 'category', 'amountCents', 'discountCents', 'qty']
      .concat('lines', 'payments', 'ticketIds', 'truckload', 'day')
      .map(name => value => ({[name]: value})),
    ...Object.keys(line).map(name => value => withLine({[name]: value})),
    ...Object.keys(weighing).map(
      name => value => withLine({weighing: {...weighing, [name]: value}}),
    ),
  ];
  holds(
    fc.property(
      fc.constantFrom(...Object.keys(bodies)),
      fc.tuple(fc.constantFrom(...places), nonsense).map(([put, x]) => put(x)),
      (path, change) => {
        expect(() => faults(path, change)).not.toThrow();
      },
    ),
    5_000,
  );
});
