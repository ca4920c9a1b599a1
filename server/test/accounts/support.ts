import {randomUUID} from 'node:crypto';
import {pino} from 'pino';
import {ok} from '../support';

export const minuteMs = 60_000;

export const newEmail = () => `${randomUUID()}@example.com`;

export const stallRequest = (fields = {}) => ({
  id: randomUUID(),
  name: 'North Stall',
  city: 'Jinan',
  timeZone: 'Asia/Shanghai',
  ...fields,
});

export const invite = (inviteEmail = newEmail(), roles = ['sales']) => ({
  id: randomUUID(),
  inviteEmail,
  roles,
});

/** A new user's new stall. `hire` gives a signed-in member of it. */
export async function openStall(server, fields = {}) {
  const owner = await server.signIn();
  const stall = await ok(owner.post('/stalls', stallRequest(fields)));
  const path = `/stalls/${stall.id}`;
  const hire = async (...roles) => {
    const member = await ok(
      owner.post(`${path}/members`, invite(newEmail(), roles)),
    );
    return Object.assign(await server.signIn(member.inviteEmail), {
      memberPath: `${path}/members/${member.id}`,
    });
  };
  return {owner, stall, path, hire};
}

/** Such as "201", "403 forbidden" or "400 invalid name too_long". */
export const outcome = ({status, body}) =>
  [status, body?.code, body?.fields?.[0].path, body?.fields?.[0].reason]
    .filter(Boolean)
    .join(' ');

export const atOnce = (count, call) =>
  Promise.all(Array.from({length: count}, (_, index) => call(index)));

export function tally(replies) {
  const counts = {};
  replies
    .map(outcome)
    .forEach(each => (counts[each] = (counts[each] ?? 0) + 1));
  return counts;
}

/** A logger at its most talkative, and the lines that it has written. */
export function keptLog() {
  const lines = [];
  return {
    lines,
    log: pino(
      {level: 'trace', base: null, timestamp: false},
      {write: line => lines.push(line)},
    ),
  };
}
