import {derivedId, type Command} from '@steelyard/ledger';
import type {Mirror} from '../mirror';
import type {Entry, Queue} from './entry';

/** The values of every `id`, `…Id` and `…Ids` field, at any depth. */
function idsIn(value: unknown, key = ''): string[] {
  if (Array.isArray(value)) {
    return value.flatMap(item => idsIn(item, key));
  }
  if (value && typeof value === 'object') {
    return Object.entries(value).flatMap(([name, item]) => idsIn(item, name));
  }
  return typeof value === 'string' && /^id$|Ids?$/.test(key) ? [value] : [];
}

export const idsNamed = ({command, after}: Entry): string[] =>
  idsIn({command, afterId: after});

function idsCreated(command: Command): string[] {
  const {id} = command.request;
  if (command.kind === 'ticket') {
    return [id, ...command.request.payments.map((_, n) => derivedId(id, n))];
  }
  if (command.kind === 'opening' && command.request.contactId) {
    // A consignor's brings a truckload with it.
    return [id, derivedId(id, 0)];
  }
  return command.kind === 'purchase' && command.request.truckload
    ? [id, command.request.truckload.id]
    : [id];
}

/** A growing set of unposted entries, which can tell whether another needs one of them. */
export class Prerequisites {
  private readonly ids = new Set<string>();

  constructor(private readonly mirror: Mirror | null) {}

  add({command}: Entry): void {
    idsCreated(command)
      // A purchase may name a truckload that is there already.
      .filter(id => !this.mirror?.truckloads.has(id))
      .forEach(id => this.ids.add(id));
  }

  areNeededBy(entry: Entry): boolean {
    return this.ids.size > 0 && idsNamed(entry).some(id => this.ids.has(id));
  }
}

/** The entries that need a root posted first, directly or through another. */
export function dependentsOf(
  queue: Queue,
  mirror: Mirror | null,
  isRoot: (entry: Entry) => boolean,
): Entry[] {
  const roots = new Prerequisites(mirror);
  return queue.filter(entry => {
    const root = isRoot(entry);
    const depends = !root && roots.areNeededBy(entry);
    if (root || depends) {
      roots.add(entry);
    }
    return depends;
  });
}
