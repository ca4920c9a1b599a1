import type {RequestOf} from '@steelyard/ledger';
import {useCallback, useMemo, useState} from 'react';
import {savingActions, type QueuedKind} from '../actions/saving';
import {newId} from '../newId';
import {errorOf} from '../queue/entry';
import {
  selectClosedDay,
  selectQueue,
  selectStallState,
} from '../selectors/session';
import {nextDayChosen} from '../state/session';
import type {Draft} from '../state/stalls';
import {useActions, useEngine, useStored} from './engine';
import {useToday} from './stall';

/** An id made when a form opens, so that a second tap on Save is the same record. */
export function useNewId() {
  const [id, setId] = useState(newId);
  return [id, useCallback(() => setId(newId()), [])] as const;
}

export const useSave = () => useActions(savingActions);

/** A refused record, for its form. Saving under the same id replaces it. */
export function useRefused<Kind extends QueuedKind>(
  kind: Kind,
  id: string | undefined,
) {
  const entry = useStored(state =>
    id ? selectQueue(state).find(each => each.id === id) : undefined,
  );
  return useMemo(
    () =>
      entry?.rejection && entry.command.kind === kind
        ? {
            request: entry.command.request as RequestOf<Kind>,
            error: errorOf(entry.rejection),
          }
        : undefined,
    [entry, kind],
  );
}

/** Stores and removes a form's drafts, without being redrawn for each. */
export function useDraftKeeping<Value>(form: string) {
  const engine = useEngine();
  const stallId = useStored(state => state.session.stallId);
  // A form may keep itself as it closes, when another stall is open already.
  return useMemo(() => {
    const {local} = engine.stalls.get(stallId ?? '');
    return {
      keep: (id: string, value: Value) =>
        local.keepDraft({id, form, value, keptAt: engine.clock.now()}),
      drop: local.dropDraft,
    };
  }, [engine, stallId, form]);
}

/** Unfinished forms of this user in this stall, oldest first. They survive a restart. */
export function useDrafts<Value>(form: string) {
  const all = useStored(state => selectStallState(state).drafts);
  const drafts = useMemo(
    () => all.filter(draft => draft.form === form) as Draft<Value>[],
    [all, form],
  );
  return {drafts, ...useDraftKeeping<Value>(form)};
}

/** Whether today is closed, and whether new records are then entered for the next day. */
export function useClosedDay() {
  const {store} = useEngine();
  const today = useToday();
  return {
    ...useStored(selectClosedDay),
    setForNextDay(chosen: boolean) {
      store.dispatch(nextDayChosen(chosen ? today : null));
    },
  };
}
