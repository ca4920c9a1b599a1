import {endpoints} from '@steelyard/ledger';
import {stallCases} from '../cases/stall';

export {at, jan} from '../cases/stall';

/** A read doesn't depend on how its records were sent, so these cases run once. */
export const readCases = () => stallCases(['as a batch']);

/** Reads as the app does: the reply must fit its schema, with no field over. */
export async function read(s, name, path, who = 'owner') {
  const reply = await s.get(path, who);
  expect(endpoints[name].reply.parse(reply)).toEqual(reply);
  return reply;
}

export const refusal = async (s, path, who = 'owner') =>
  (await s.call('GET', path, undefined, who)).body.code;

export async function pages(s, path) {
  const all = [await s.get(path)];
  while (all.at(-1).next) {
    all.push(await s.get(`${path}&cursor=${all.at(-1).next}`));
  }
  return all;
}

export const columns = (rows, ...names) =>
  rows.map(row => names.map(name => row[name]));
