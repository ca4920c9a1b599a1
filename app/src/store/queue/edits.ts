import type {Command, Unsent} from '@steelyard/ledger';
import {ApiError} from '../../services/backend';
import type {Mirror} from '../mirror';
import {dependentsOf, Prerequisites} from './dependencies';
import {pending, refused, type Entry, type Queue, type Standing} from './entry';

/** A change to a queue. It is stored whole before anything shows it. */
export interface QueueEdit {
  /** Entries that go to the end. */
  added?: Entry[];
  /** Entries that keep their place. */
  changed?: Entry[];
  /** Taken out before any is added. */
  removedIds?: string[];
}

export type Saved = Omit<Unsent, 'sync'>;

interface Held {
  queue: Queue;
  mirror: Mirror | null;
}

export function edited(
  queue: Queue,
  {added = [], changed = [], removedIds = []}: QueueEdit,
): Queue {
  if (changed.length === 0 && removedIds.length === 0) {
    return added.length === 0 ? queue : queue.concat(added);
  }
  const removed = new Set(removedIds);
  const changes = new Map(changed.map(entry => [entry.id, entry]));
  return queue
    .filter(({id}) => !removed.has(id))
    .map(entry => changes.get(entry.id) ?? entry)
    .concat(added);
}

/** A command but for what Save stamps on it, which differs from tap to tap. */
const contentOf = (command: Command) =>
  JSON.stringify({
    ...command,
    request: {...command.request, occurredAt: null, nextDay: null},
  });

const isPosted = (id: string, mirror: Mirror | null) =>
  !!mirror &&
  [mirror.records, mirror.contacts, mirror.products].some(rows => rows.has(id));

/**
 * Queues what was saved together. One that was refused gives way to its
 * correction, and what waits for it follows it to the end of the queue.
 */
export function saving(
  {queue, mirror}: Held,
  unit: readonly Saved[],
  savedBefore: ReadonlyMap<string, Command>,
): QueueEdit {
  const correctedIds = new Set<string>();
  const fresh = unit.flatMap((saved, index) => {
    const {id} = saved.command.request;
    const earlier = savedBefore.get(id);
    const queued = earlier && queue.find(entry => entry.id === id);
    if (queued?.sync === 'refused') {
      correctedIds.add(id);
    } else if (earlier && contentOf(earlier) === contentOf(saved.command)) {
      return [];
    } else if (earlier || isPosted(id, mirror)) {
      throw new ApiError('id_reused');
    }
    const after = unit[index - 1]?.command.request.id ?? queued?.after;
    return [{...saved, ...pending, id, after}];
  });
  const followers =
    correctedIds.size > 0
      ? dependentsOf(queue, mirror, ({id}) => correctedIds.has(id))
      : [];
  const next = (queue[queue.length - 1]?.order ?? 0) + 1;
  return {
    removedIds: [...correctedIds, ...followers.map(({id}) => id)],
    added: [...fresh, ...followers].map((entry, index) => ({
      ...entry,
      order: next + index,
    })),
  };
}

export const restating = (
  queue: Queue,
  standings: ReadonlyMap<string, Standing>,
): QueueEdit => ({
  changed: queue
    .filter(({id}) => standings.has(id))
    .map(entry => ({...entry, ...standings.get(entry.id)})),
});

export const retrying = (
  queue: Queue,
  ids: ReadonlySet<string>,
): QueueEdit => ({
  changed: queue
    .filter(({id, sync}) => sync === 'refused' && ids.has(id))
    .map(entry => ({...entry, ...pending})),
});

/**
 * Only a refused entry can go: any other may be posted already. Those that
 * waited for it are neither sent nor dropped unasked, but shown as refused.
 */
export function discarding({queue, mirror}: Held, id: string): QueueEdit {
  const index = queue.findIndex(entry => entry.id === id);
  const discarded = queue[index];
  if (discarded?.sync !== 'refused') {
    return {};
  }
  const gone = new Prerequisites(mirror);
  gone.add(discarded);
  return {
    removedIds: [id],
    changed: queue
      .slice(index + 1)
      .filter(entry => entry.sync === 'pending' && gone.areNeededBy(entry))
      .map(entry => ({...entry, ...refused({by: 'orphaned'})})),
  };
}
