import fc from 'fast-check';
import {binaryArray} from '../../src/db/binaryArray';
import {testServer} from '../support';

const server = testServer();

const text = fc.string({unit: 'grapheme'}).filter(one => !one.includes('\0'));
const moment = fc
  .date({
    min: new Date('1999-01-01'),
    max: new Date('9999-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

test.each(
  Object.entries({
    boolean: fc.boolean(),
    bigint: fc.maxSafeInteger(),
    integer: fc.integer(),
    text: fc.oneof(text, fc.constantFrom('', 'NULL', '{"a",\\}')),
    date: moment.map(at => at.slice(0, 10)),
    timestamptz: moment,
    uuid: fc.uuid(),
    jsonb: fc.record({note: text}, {noNullPrototype: true}),
  }),
)('an array of %s reaches the database as it was', (type, value) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(value, fc.constantFrom(null, undefined))),
      async values => {
        const {rows} = await server.db.query(
          `SELECT unnest($1::${type}[]) AS value`,
          [binaryArray(type, values)],
        );
        expect(rows).toEqual(values.map(one => ({value: one ?? null})));
      },
    ),
    {seed: 1, numRuns: 40},
  ),
);

test.each([
  ['bigint', 0.5],
  ['integer', 2 ** 31],
  ['date', 'tomorrow'],
  ['timestamptz', ''],
])(
  'what is no %s is refused, and never stored as another value',
  (type, value) =>
    expect(() => binaryArray(type, [value])).toThrow(/range|integer/),
);
