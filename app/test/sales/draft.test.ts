import {randomUUID} from 'node:crypto';
import {priceTicket} from '@steelyard/ledger';
import fc from 'fast-check';
import {checkDraft} from '../../src/screens/main/selling/sales/draft/check';
import {
  differences,
  draftOf,
  rewriteOf,
} from '../../src/screens/main/selling/sales/draft/copy';
import {
  emptyDraft,
  newLine,
  totalsOf,
} from '../../src/screens/main/selling/sales/draft/draft';
import {
  edited,
  editingOf,
} from '../../src/screens/main/selling/sales/draft/editing';

const [cash, wallet, customerId] = [randomUUID(), randomUUID(), randomUUID()];
const cabbage = {productId: randomUUID(), truckloadId: null};
const leek = {productId: randomUUID(), truckloadId: null};

const tile = (lot, price = '2.00') => ({
  type: 'addLine',
  line: newLine(lot, price),
});
const next = {type: 'next'};
const weigh = {type: 'toggleWeighing'};
const discount = {type: 'open', place: {pad: 'discount'}};
const part = accountId => ({type: 'open', place: {pad: 'parts', accountId}});

/** The draft after these edits. A text stands for its keys. */
const written = (...edits) =>
  edits
    .flatMap(edit =>
      typeof edit === 'string'
        ? [...edit].map(key => ({type: 'key', key}))
        : edit,
    )
    .reduce(edited, editingOf(emptyDraft(randomUUID()))).draft;

test('the first digit replaces the offered price', () => {
  expect(totalsOf(written(tile(cabbage), '.7', next, '0.45')).totalCents).toBe(
    32,
  );
});

test('the keypad takes no second point, and no decimal too many', () => {
  const {lines} = written(tile(cabbage), '01..2345', next, '1.999');
  expect(lines).toMatchObject([{qty: '1.234', price: '1.99'}]);
});

test('a tile that was tapped by mistake leaves no line', () => {
  expect(written(tile(leek), tile(cabbage), '3').lines).toMatchObject([
    cabbage,
  ]);
});

test.each([
  ['no quantity', [tile(cabbage)], {figure: 'qty'}, 'required'],
  ['a quantity of 0', [tile(cabbage), '0'], {figure: 'qty'}, 'not_positive'],
  [
    'too large a quantity',
    [tile(cabbage), '1000001'],
    {figure: 'qty'},
    'too_big',
  ],
  [
    'a product with no price',
    [tile(cabbage), '1', tile(leek, ''), '1'],
    {index: 1, figure: 'price'},
    'required',
  ],
  [
    'more tare than gross',
    [tile(cabbage), weigh, '9', next, '5', next, '1'],
    {figure: 'gross'},
    'not_positive',
  ],
  [
    'a discount above the goods',
    [tile(cabbage), '1', discount, '3'],
    {pad: 'discount'},
    'discount_too_big',
  ],
  [
    'payments above the total',
    [tile(cabbage), '1', part(cash), '1', part(wallet), '2'],
    {accountId: wallet},
    'paid_too_much',
  ],
])('Save names %s at its figure', (_, edits, place, reason) => {
  expect(checkDraft(written(...edits))).toMatchObject({fault: {place, reason}});
});

test('whatever is tapped, the total that is shown is the total that is saved, and a copy saves the same', () => {
  const digits = fc.stringMatching(/^[1-9][\d.]{0,3}$/);
  const step = fc.constantFrom(
    tile(cabbage),
    tile(leek),
    next,
    next,
    weigh,
    discount,
    part(cash),
    part(wallet),
    {type: 'removeLine'},
    {type: 'key', key: 'erase'},
  );
  let saved = 0;
  fc.assert(
    fc.property(fc.array(fc.tuple(step, digits)), steps => {
      const draft = written(...steps.flat());
      const {request} = checkDraft(draft);
      if (request) {
        saved += 1;
        expect(priceTicket(request, {}).totalCents).toBe(
          totalsOf(draft).totalCents,
        );
        expect(checkDraft(draftOf(request))).toEqual({request});
      }
    }),
    {seed: 4, numRuns: 500},
  );
  expect(saved).toBeGreaterThan(100);
});

describe('a rewrite', () => {
  const at = time => `2027-01-07T${time}:00.000Z`;
  const receipt = (recordId, accountId, cents, time, against = true) => ({
    recordId,
    recordKind: 'cashEntry',
    accountId,
    cents,
    against,
    occurredAt: at(time),
  });
  const ticket = {
    customerId,
    occurredAt: at('01:00'),
    lines: [{...cabbage, qty: '50', unitPriceCents: 200, weighing: null}],
    discountCents: 0,
    payments: [{receiptId: 'now', accountId: cash, cents: 3000}],
    paidBy: [
      receipt('now', cash, 3000, '01:00'),
      receipt('later', wallet, 5000, '02:00'),
      receipt('on debt', cash, 2000, '02:30', false),
    ],
  };
  const copy = isSlip => rewriteOf(ticket, {isSlip}, randomUUID(), at('03:00'));

  test('carries what was received against the ticket, and not what was paid on total debt', () => {
    expect(totalsOf(copy(false)).payments).toEqual([
      {accountId: cash, cents: 3000},
      {accountId: wallet, cents: 5000},
    ]);
  });

  test('hands back what a smaller total no longer takes', () => {
    const smaller = totalsOf({...copy(false), discount: '40'});
    expect(
      differences(totalsOf(copy(false)).payments, smaller.payments),
    ).toEqual([{accountId: wallet, cents: -2000}]);
  });

  test('of a slip of the pen keeps the moment, and leaves out a later receipt, which stays in the books', () => {
    expect(checkDraft(copy(true)).request).toMatchObject({
      occurredAt: ticket.occurredAt,
      payments: [{accountId: cash, cents: 3000}],
    });
  });
});
