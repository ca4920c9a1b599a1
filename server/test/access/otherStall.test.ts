import * as z from 'zod';
import {routes} from '../../src/routes';
import {ok, testServer} from '../support';
import {expectations} from './expectations';
import {callOf, partsOf, plainRequest, staffedStall, withPart} from './stall';

const server = testServer();
let ours;
let rivals;

beforeAll(async () => {
  server.clock.set('2027-03-10T05:00:00+08:00');
  [ours, rivals] = [await staffedStall(server), await staffedStall(server)];
});

const fieldName = at => at.filter(key => !/^\d+$/.test(key)).join('.');

/** Each id in a call's requests, in a request that succeeds but for it. */
const trials = Object.entries(expectations).flatMap(([call, expectation]) =>
  (expectation.bodies ?? [undefined]).flatMap(body =>
    partsOf({id: expectation.id, query: expectation.query, body})
      .filter(
        ([at, value]) =>
          typeof value === 'string' && /(^|\.)id$|Ids?$/.test(fieldName(at)),
      )
      .map(([at, value]) => ({
        call,
        field: fieldName(at),
        at,
        value,
        request: {...plainRequest(expectation), body},
      })),
  ),
);

function idFieldsOf({path, query, body}) {
  const schema = z.toJSONSchema(
    z.object({query: query ?? z.null(), body: body ?? z.null()}),
    {
      unrepresentable: 'any',
    },
  );
  const fields = partsOf(schema)
    .filter(([, value]) => value?.format === 'uuid')
    .map(([at]) =>
      at.filter((_, index) => at[index - 1] === 'properties').join('.'),
    );
  return path.includes(':id') ? ['id', ...fields] : fields;
}

test('every id field of every route is tried', () => {
  const declared = routes.flatMap(({endpoint}) =>
    idFieldsOf(endpoint).map(field => `${callOf(endpoint)} ${field}`),
  );
  const tried = trials.map(({call, field}) => `${call} ${field}`);

  expect(declared).toContain('POST ~/tickets body.payments.accountId');
  expect(declared.filter(each => !tried.includes(each))).toEqual([]);
});

const rivalsSeq = async () =>
  (
    await ok(
      rivals.people.owner.post(`${rivals.path}/changes`, {pendingIds: []}),
    )
  ).seq;

/** What a caller learns from a reply about the id that they sent. */
const gist = ({status, body}) => ({
  status,
  code: body.code,
  fields: body.fields,
  items: body.items?.map(item => item.body?.code ?? 'found'),
  postedIds: body.postedIds,
});

test.each(trials.filter(({value}) => value !== '$new'))(
  '$call takes another stall’s id in $field for one that does not exist',
  async ({call, field, at, value, request}) => {
    const {owner} = ours.people;
    const attempt = async id =>
      gist(
        await ours.send(
          owner,
          call,
          await ours.fill(withPart(request, at, id)),
        ),
      );
    const foreignId = await rivals.fill(value);
    const before = await rivalsSeq();

    const answer = await attempt(foreignId);
    expect(answer).toEqual(await attempt('$new'));
    expect(answer.items ?? []).not.toContain('found');
    // Only a filter, or a call that carries other requests, may succeed with it.
    const mayPass = /^query|^body\.(items|pendingIds)/.test(field);
    expect(mayPass ? [200, 201, 400, 404] : [400, 403, 404]).toContain(
      answer.status,
    );
    expect(await rivalsSeq()).toBe(before);
  },
);

test.each(
  trials.filter(
    ({call, field}) => /^POST ~\/[\w-]+$/.test(call) && field === 'body.id',
  ),
)(
  '$call under an id that another stall has used makes a new thing here',
  async ({call, at, request}) => {
    const to = call.replace('POST ~', '');
    const id = await rivals.fill(`+${to}`);
    const readTheirs = () =>
      ok(rivals.people.owner.get(`${rivals.path}${to}/${id}`));
    const before = await readTheirs();

    const {status, body} = await ours.send(
      ours.people.owner,
      call,
      await ours.fill(withPart(request, at, id)),
    );
    expect([status, `/stalls/${body.stallId}`]).toEqual([201, ours.path]);
    expect(await readTheirs()).toEqual(before);
  },
);

test('a purchase that names another stall’s truckload makes a new one here', async () => {
  const id = await rivals.fill('$truckload');
  const request = withPart(
    plainRequest(expectations['POST ~/purchases']),
    ['body', 'truckload', 'id'],
    id,
  );
  await ok(
    ours.send(ours.people.owner, 'POST ~/purchases', await ours.fill(request)),
  );
  const labelIn = async ({people, path}) =>
    (await ok(people.owner.get(`${path}/truckloads/${id}`))).label;

  expect([await labelIn(ours), await labelIn(rivals)]).toEqual(['T2', 'T1']);
});
