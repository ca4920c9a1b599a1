import {
  emptySalesDay,
  lotKey,
  type ContactKind,
  type LocalRecord,
  type RecordKind,
} from '@steelyard/ledger';
import {useCallback, useMemo} from 'react';
import {selectRecordsOf} from '../selectors/records';
import {selectLookups, type LookupRow} from '../selectors/rows';
import {
  selectCan,
  selectStall,
  selectToday,
  selectUser,
} from '../selectors/session';
import {useEngine, useStored} from './engine';

type Table = keyof LookupRow;
type Id = string | null | undefined;

export const useUser = () => useStored(selectUser);
export const useStall = () => useStored(selectStall);
export const useCan = () => useStored(selectCan);
export const useToday = () => useStored(selectToday);

/** A function that gives the present moment by the server's clock. */
export const useNow = () => useEngine().clock.now;

export const useLookup = <Name extends Table>(
  table: Name,
): ReadonlyMap<string, LookupRow[Name]> =>
  useStored(state => selectLookups(state)[table]);

/** Reads a table when it is called: for a handler that goes on after a Save. */
export function useCurrent() {
  const {store} = useEngine();
  return useCallback(
    <Name extends Table>(table: Name): ReadonlyMap<string, LookupRow[Name]> =>
      selectLookups(store.getState())[table],
    [store],
  );
}

export const useRow = <Name extends Table>(
  table: Name,
  key: Id,
): LookupRow[Name] | undefined =>
  useStored(state => selectLookups(state)[table].get(key ?? ''));

function useList<Name extends Table>(table: Name) {
  const rows = useLookup(table);
  return useMemo(() => [...rows.values()], [rows]);
}

export const usePeople = () => useList('people');
export const useProducts = () => useList('products');
export const useAccounts = () => useList('accounts');
export const useTruckloads = () => useList('truckloads');
export const useLots = () => useList('lots');

export function useContacts(kind?: ContactKind) {
  const all = useList('contacts');
  return useMemo(
    () => (kind ? all.filter(contact => contact.kind === kind) : all),
    [all, kind],
  );
}

export const usePerson = (id: Id) => useRow('people', id);
export const useContact = (id: Id) => useRow('contacts', id);
export const useProduct = (id: Id) => useRow('products', id);
export const useAccount = (id: Id) => useRow('accounts', id);
export const useTruckload = (id: Id) => useRow('truckloads', id);

export const useLot = (lot: Parameters<typeof lotKey>[0] | null | undefined) =>
  useRow('lots', lot && lotKey(lot));

export function useSalesDay(day: string) {
  const sales = useRow('salesDays', day);
  return useMemo(() => sales ?? emptySalesDay(day), [sales, day]);
}

export const useHeldRecords = <Kind extends RecordKind>(
  kind: Kind,
): LocalRecord<Kind>[] => useStored(state => selectRecordsOf[kind](state));
