import fc from 'fast-check';
import {routes} from '../../src/routes';
import {testServer} from '../support';
import {expectations} from './expectations';
import {callOf, partsOf, plainRequest, staffedStall, withPart} from './stall';

const seed = Number(process.env.FUZZ_SEED ?? 20_270_107);
const runsPerPlace = Number(process.env.FUZZ_RUNS ?? 5);

const server = testServer();
let stall;

beforeAll(async () => {
  server.clock.set('2027-03-10T05:00:00+08:00');
  stall = await staffedStall(server);
  // Odd input may well close the day, and then only an Owner can write.
  const {owner} = stall.people;
  Object.assign(stall.people, {sales: owner, cashier: owner, stock: owner});
});

const nilId = '00000000-0000-0000-0000-000000000000';
const unstorable = ['a\0b', 'a\ud800', '\udc00b'];
const oddTexts = [
  ...[
    '',
    ' ',
    "' OR 1=1 --",
    '%',
    '_',
    '\\',
    '"',
    '{}',
    '\\u0000',
    '__proto__',
    'constructor',
    '菜'.repeat(600),
  ],
  ...[
    '0',
    '-1',
    '1e400',
    'NaN',
    '0.0001',
    '9'.repeat(30),
    '2147483648',
    '１２',
    nilId,
    nilId.slice(1),
  ],
  ...[
    '0000-01-01',
    '0001-01-01',
    '9999-12-31',
    '2027-02-30',
    'infinity',
    '2027-03-10T24:00:00Z',
  ],
  ...[
    '2000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '2027-03-09T23:59:60Z',
    '0000-01-01T00:00:00Z',
  ],
];
const oddNumbers = [
  0,
  -1,
  0.5,
  2 ** 31,
  1e11,
  2 ** 53 - 1,
  -(2 ** 53 - 1),
  2 ** 63,
  1e308,
];

const scalar = fc.constantFrom(
  ...unstorable,
  ...oddTexts,
  ...oddNumbers,
  null,
  true,
);
const deep = 'too deep for JSON.stringify';
const anyValue = fc.oneof(
  {weight: 6, arbitrary: scalar},
  fc.constantFrom(deep, {toString: 1, length: 1e9}),
  fc.array(scalar, {maxLength: 3}),
  fc.jsonValue({maxDepth: 2}),
);

const encode = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

/** A real cursor with one of its values replaced. */
function tampered(cursor) {
  const key = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  return fc
    .tuple(fc.constantFrom([], ...partsOf(key).map(([at]) => at)), scalar)
    .map(([at, value]) => encode(withPart(key, at, value)));
}

const urlText = fc.oneof(
  {
    weight: 6,
    arbitrary: fc
      .constantFrom('a\0b', ...oddTexts.slice(1))
      .map(encodeURIComponent),
  },
  fc.constantFrom('%', '%ED%A0%80', '%FF', '1&limit=2&q=a&q=b&from=1'),
);

function sendRaw(call, {id, query, body}) {
  const search = Object.entries(query)
    .map(pair => pair.join('='))
    .join('&');
  const json = () =>
    JSON.stringify(body).replace(
      `"${deep}"`,
      '['.repeat(50_000) + ']'.repeat(50_000),
    );
  const bytes =
    body === undefined || Buffer.isBuffer(body) ? body : Buffer.from(json());
  // A new network address each time, so that no limit hides what lies behind it.
  const caller = server.client(stall.people.owner.token);
  return stall.send(
    caller,
    call,
    {id, query: search, body: bytes},
    {'content-type': 'application/json'},
  );
}

/** Every place in a request, with what can be put there. */
async function placesIn(call, {query, upload}, request) {
  const pages =
    query?.shape.cursor &&
    (await sendRaw(call, withPart(request, ['query', 'limit'], 1)));
  return [
    ...(request.id ? [[['id'], urlText]] : []),
    ...Object.keys(query?.shape ?? {}).map(key => [['query', key], urlText]),
    ...(pages?.body.next
      ? [[['query', 'cursor'], tampered(pages.body.next)]]
      : []),
    ...(upload
      ? [[['body'], fc.uint8Array().map(bytes => Buffer.from(bytes))]]
      : []),
    ...(request.body
      ? partsOf({body: request.body}).map(([at]) => [at, anyValue])
      : []),
  ];
}

const requestsOf = call =>
  (expectations[call].bodies ?? [undefined]).map(body => ({
    ...plainRequest(expectations[call]),
    body,
  }));

const served = routes
  .map(({endpoint}) => [callOf(endpoint), endpoint])
  .filter(([call, {query, body}]) => query || body || call.includes(':id'));

test.each(served)(
  '%s never fails on odd input, and names the cause of a refusal',
  async (call, endpoint) => {
    for (const request of requestsOf(call)) {
      const places = await placesIn(call, endpoint, await stall.fill(request));
      const spoilings = fc.oneof(
        ...places.map(([at, values]) => fc.tuple(fc.constant(at), values)),
      );
      const answers = fc.asyncProperty(spoilings, async ([at, value]) => {
        const {status, body} = await sendRaw(
          call,
          withPart(await stall.fill(request), at, value),
        );
        const results = [
          {status, body},
          ...(call === 'POST ~/batch' && status === 200 ? body.items : []),
        ];
        for (const result of results.filter(each => each.status >= 300)) {
          expect(result.status).toBeLessThan(500);
          expect(result.body).toMatchObject({
            code: expect.any(String),
            detail: expect.stringMatching(/\w/),
          });
        }
      });
      await fc.assert(answers, {
        seed,
        numRuns: runsPerPlace * places.length,
        endOnFailure: true,
      });
    }
  },
);

// What an approval holds is checked when it is decided.
const withText = served.filter(
  ([call, {body}]) => body && !call.endsWith('/approvals'),
);

test.each(withText)(
  '%s refuses NUL and lone surrogates in every text, by name',
  async call => {
    for (const template of requestsOf(call)) {
      const request = await stall.fill(template);
      for (const [at] of partsOf(request.body).filter(
        ([, value]) => typeof value === 'string',
      )) {
        for (const text of unstorable.slice(0, 2)) {
          const reply = await sendRaw(
            call,
            withPart(request, ['body', ...at], text),
          );
          const {code, fields} = (reply.body.items?.[0] ?? reply).body;
          expect({
            at,
            code,
            named: at.join('.').endsWith(fields?.[0].path),
          }).toEqual({at, code: 'invalid', named: true});
        }
      }
    }
  },
);
