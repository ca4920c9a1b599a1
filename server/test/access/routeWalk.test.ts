import {routes} from '../../src/routes';
import {openStall} from '../accounts/support';
import {ok, testServer} from '../support';
import {expectations, narrowerCases} from './expectations';
import {callOf, plainRequest, secrets, staffedStall} from './stall';

const server = testServer();
let stall;
let visitors;

beforeAll(async () => {
  server.clock.set('2027-03-10T05:00:00+08:00');
  stall = await staffedStall(server);
  visitors = {
    ...stall.people,
    nobody: server.client(),
    stranger: (await openStall(server)).owner,
  };
});

function expectedFor({who, otherStaff = '403 forbidden'}, visitor) {
  if (who === 'anyone') {
    return 'allowed';
  }
  if (visitor === 'nobody') {
    return '401 unauthenticated';
  }
  if (who === 'any user' || ['owner', ...who.split(' ')].includes(visitor)) {
    return 'allowed';
  }
  return ['stranger', 'removed'].includes(visitor)
    ? '403 forbidden'
    : otherStaff;
}

/** Has every visitor try, and holds each answer against what they may do and see. */
async function walk(expectation, attempt, replySchema) {
  const [seen, expected] = [{}, {}];
  for (const [name, visitor] of Object.entries(visitors)) {
    const caller =
      expectation.endsSession && visitor.user
        ? await server.signIn(visitor.user.email)
        : visitor;
    const {status, body} = await attempt(
      caller,
      await stall.fill(plainRequest(expectation), caller),
    );
    const leaks = secrets.filter(
      ({text, from}) => from.includes(name) && text.test(JSON.stringify(body)),
    );
    seen[name] = [
      status < 300 ? 'allowed' : `${status} ${body.code}`,
      ...leaks.map(({what}) => `was sent ${what}`),
      ...((status < 300 && replySchema?.safeParse(body).error?.issues) || []),
    ];
    expected[name] = [expectedFor(expectation, name)];
  }
  expect(seen).toEqual(expected);
}

const served = routes.map(({endpoint}) => [callOf(endpoint), endpoint]);

test('every route of the server has its expectations', () => {
  expect(served.map(([call]) => call).sort()).toEqual(
    Object.keys(expectations).sort(),
  );
});

test.each(served)(
  '%s lets in whom it should, and shows them no more than it should',
  (call, {reply}) =>
    walk(
      expectations[call],
      (caller, request) => stall.send(caller, call, request),
      reply,
    ),
);

test.each(narrowerCases)(
  '%s is for fewer roles when it names %s',
  (call, _what, expectation) =>
    walk(expectation, (caller, request) => stall.send(caller, call, request)),
);

const batchable = served.filter(
  ([call, {status}]) =>
    status === 201 && call.includes('~') && !call.includes('approvals'),
);

test.each(batchable)(
  '%s holds to the same roles inside a batch',
  (call, {reply}) =>
    walk(
      expectations[call],
      async (caller, {id, body}) => {
        const path = call.replace('POST ~', '').replace(':id', id);
        const batch = await caller.post(`${stall.path}/batch`, {
          items: [{path, body}],
        });
        return batch.body.items?.[0] ?? batch;
      },
      reply,
    ),
);

test('an Owner is sent every secret that the walk looks for', async () => {
  const sent = JSON.stringify([
    await ok(
      stall.people.owner.post(`${stall.path}/changes`, {pendingIds: []}),
    ),
    await ok(stall.people.owner.get(`${stall.path}/members`)),
  ]);
  expect(secrets.filter(({text}) => !text.test(sent))).toEqual([]);
});
