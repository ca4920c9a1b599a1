import {randomUUID} from 'node:crypto';
import {ok} from '@steelyard/dev';

export async function inBatches(deeds, send) {
  const results = [];
  for (let from = 0; from < deeds.length; from += 500) {
    const some = deeds.slice(from, from + 500);
    const reply = await send(some.map(({path, body}) => ({path, body})));
    results.push(...reply.items);
  }
  return results;
}

/** Gives each deed's result. What needs an Owner is asked for and approved. */
async function deliver(world, deeds, stallId = world.stallId) {
  const [{by, path, body}] = deeds;
  const stall = `/stalls/${stallId}`;
  const replies =
    deeds.length === 1
      ? [await by.post(stall + path, body)]
      : await inBatches(deeds, items => ok(by.post(`${stall}/batch`, {items})));
  const results = replies.map((reply, i) => ({
    ...reply,
    deed: deeds[i],
    withOwner: by === world.owner,
  }));

  const late = results.filter(result => result.body.code === 'day_closed');
  const approved = await inBatches(
    late.map(result => result.deed),
    async items => {
      const id = randomUUID();
      await ok(by.post(`${stall}/approvals`, {id, items}));
      return ok(world.owner.post(`${stall}/approvals/${id}/approve`));
    },
  );
  late.forEach((result, i) =>
    Object.assign(result, approved[i], {withOwner: true}),
  );
  world.tally.add('approved', late.length);
  return results;
}

const isVoid = deed => deed.path.endsWith('/void');
const seqOf = ({deed, body}) => (isVoid(deed) ? body.voided : body).seq;

function notePosted(world, {deed, body: reply, withOwner}) {
  const {path, body} = deed;
  world.auditor.enter({path, body, reply, withOwner});
  world.tally.add('records', 1);
  world.tally.add(body.category ?? path.replace(/\/[\da-f-]{36}/, ''), 1);

  if (deed.newTruckload) {
    const consignorId = body.type === 'own' ? null : body.contactId;
    const truckloadId = body.truckload.id;
    world.truckloads.push({...body.truckload, consignorId});
    if (consignorId) {
      world.consignedLots.push({
        productId: body.lines[0].productId,
        truckloadId,
      });
    }
  }
  if (!deed.real) {
    world.mistakes.push(deed);
  } else if (!isVoid(deed)) {
    deed.posted = true;
  }
}

/** Sends a deed at once, while no other is under way. Gives the record, or null if rightly refused. */
export async function sendNow(world, deed, stallId = world.stallId) {
  world.server.clock.set(new Date(world.now));
  const objection = world.auditor.objection(stallId, deed);
  const [result] = await deliver(world, [deed], stallId);
  if (result.status === 201) {
    notePosted(world, result);
    return result.body;
  }
  if (result.body.code !== objection) {
    throw wronglyRefused(result);
  }
  world.tally.add(objection, 1);
  return null;
}

const wronglyRefused = ({deed, body}) =>
  new Error(
    `${deed.path} ${JSON.stringify(deed.body)} got ${JSON.stringify(body)}`,
  );

/** Every phone with a signal sends at the same time, and some send twice. */
export async function sendQueues(world) {
  world.server.clock.set(new Date(world.now));
  const due = world.unsent.filter(deed => deed.dueRound <= world.round);
  const sendings = Object.values(world.staff)
    .flat()
    .map(person => due.filter(deed => deed.by === person))
    .flatMap(deeds => (world.troubled(0.2) ? [deeds, deeds] : [deeds]))
    .filter(deeds => deeds.length > 0);
  const results = (
    await Promise.all(sendings.map(deeds => deliver(world, deeds)))
  ).flat();

  const posted = results.filter(result => result.status === 201);
  for (const result of posted.sort((a, b) => seqOf(a) - seqOf(b))) {
    notePosted(world, result);
  }
  // The money of a refused transfer has moved all the same, so it is sent until it posts.
  for (const result of results.filter(({status}) => status !== 201)) {
    if (result.status !== 200 && result.body.code !== 'insufficient_funds') {
      throw wronglyRefused(result);
    }
    world.tally.add(result.body.code ?? 'replayed', 1);
  }
  const done = new Set(posted.map(result => result.deed));
  world.unsent = world.unsent.filter(deed => !done.has(deed));
}

/** A phone that never heard the reply sends an old record again. */
export async function replay(world, deed) {
  const [{status}] = await deliver(world, [deed]);
  world.auditor.compare(`A replay of ${deed.body.id}`, status, 200);
  world.tally.add('replayed', 1);
}
