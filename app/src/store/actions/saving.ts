import {
  creates,
  dayOf,
  parseCommand,
  type CreateKind,
  type LocalRecord,
  type RequestInput,
  type voidRequest,
} from '@steelyard/ledger';
import type * as z from 'zod';
import {toApiError} from '../../services/backend';
import type {Engine} from '../Engine';
import {discarding, retrying, type Saved} from '../queue/edits';
import {voidPath} from '../queue/entry';
import {selectClosedDay, selectStall, selectToday} from '../selectors/session';

/** A settlement and a stock transfer need the server's answer there and then. */
export type QueuedKind = Exclude<CreateKind, 'settlement' | 'stockTransfer'>;

type VoidInput = z.input<typeof voidRequest>;

export type SaveItem =
  | {
      [Kind in QueuedKind]: {kind: Kind; request: RequestInput<Kind>};
    }[QueuedKind]
  | {voids: LocalRecord; request: VoidInput};

export function savingActions(engine: Engine) {
  /** The schema of a contact or product drops these stamps again. */
  function stamped(
    request: {id: string; occurredAt?: string | null; nextDay?: boolean},
    savedAt: string,
  ) {
    const state = engine.store.getState();
    const occurredAt = request.occurredAt ?? savedAt;
    const forNextDay =
      selectClosedDay(state).forNextDay &&
      !Number.isNaN(Date.parse(occurredAt)) &&
      dayOf(occurredAt, selectStall(state)) === selectToday(state);
    return {...request, occurredAt, nextDay: request.nextDay || forNextDay};
  }

  function checked(item: SaveItem, savedAt: string): Saved {
    const body = stamped(item.request, savedAt);
    if ('voids' in item) {
      const {voids} = item;
      const path = voidPath({kind: voids.recordKind, id: voids.id});
      return {command: parseCommand({path, body}), savedAt, voids};
    }
    const {path} = creates[item.kind];
    return {command: parseCommand({path, body}), savedAt};
  }

  /** Stores all or none. Each is sent only once the one before it is posted. */
  async function saveTogether(items: readonly SaveItem[]): Promise<void> {
    try {
      const sync = engine.openStall;
      const savedAt = engine.clock.now();
      await sync.local.save(items.map(item => checked(item, savedAt)));
      sync.queueChanged();
    } catch (error) {
      throw toApiError(error);
    }
  }

  return {
    saveTogether,

    save: <Kind extends QueuedKind>(kind: Kind, request: RequestInput<Kind>) =>
      saveTogether([{kind, request} as SaveItem]),

    voidRecord: (record: LocalRecord, request: VoidInput) =>
      saveTogether([{voids: record, request}]),

    /** Sends refused records again as they are. */
    async retry(ids: readonly string[]) {
      const sync = engine.openStall;
      await sync.local.editQueue(({queue}) => retrying(queue, new Set(ids)));
      sync.queueChanged();
    },

    discard: async (id: string) =>
      engine.openStall.local.editQueue(state => discarding(state, id)),
  };
}
