import {limits} from '@steelyard/ledger';
import type {Mirror} from '../mirror';
import {dependentsOf} from './dependencies';
import type {Entry, Queue} from './entry';

// Small enough to get through on a poor signal before the call times out.
const charsPerCall = 250_000;

/** As many of the entries, from the first on, as fit one call. */
function oneCallOf(entries: Queue): Queue {
  let chars = 0;
  const end = entries.findIndex((entry, index) => {
    chars += JSON.stringify(entry.command).length;
    return index === limits.batchItems || (index > 0 && chars > charsPerCall);
  });
  return end < 0 ? entries : entries.slice(0, end);
}

/** The queue without the entries that are held up, and those that wait for them. */
function unhindered(
  queue: Queue,
  mirror: Mirror | null,
  isHeldUp: (entry: Entry) => boolean,
): Queue {
  const waiting = new Set(dependentsOf(queue, mirror, isHeldUp));
  return queue.filter(entry => !isHeldUp(entry) && !waiting.has(entry));
}

export function nextBatch(
  unposted: Queue,
  mirror: Mirror | null,
  isSkipped: (entry: Entry) => boolean,
): Queue {
  const batch = oneCallOf(
    unhindered(
      unposted,
      mirror,
      entry => entry.sync !== 'pending' || isSkipped(entry),
    ),
  );
  // The server would post a rewritten ticket even after refusing the void before it.
  const ids = new Set(batch.map(({id}) => id));
  const end = batch.findIndex(({after}) => after && ids.has(after));
  return end < 0 ? batch : batch.slice(0, end);
}

/** The entries that need an Owner and haven't asked one, with those that depend on them. */
export function nextApproval(unposted: Queue, mirror: Mirror | null): Queue {
  const isUnasked = (entry: Entry) =>
    entry.sync === 'approval' && !entry.approvalId;
  if (!unposted.some(isUnasked)) {
    return [];
  }
  const dependents = new Set(dependentsOf(unposted, mirror, isUnasked));
  const belongs = (entry: Entry) =>
    isUnasked(entry) || (entry.sync === 'pending' && dependents.has(entry));
  return oneCallOf(unhindered(unposted, mirror, entry => !belongs(entry)));
}
