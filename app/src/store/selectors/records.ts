import {lruMemoize} from '@reduxjs/toolkit';
import {
  newerFirst,
  Patched,
  recordKinds,
  type LocalRecord,
  type RecordKind,
  type StallRows,
} from '@steelyard/ledger';
import type {State} from '../state';
import {memoised, startsWith} from './memoised';
import {selectRows} from './rows';

type Records = StallRows['records'];

const isSameList = (a: unknown[], b: unknown[]) =>
  a.length === b.length && startsWith(a, b);

function recordsOf(kind: RecordKind) {
  const listed = (records: Records) =>
    [...records.values()]
      .filter(record => record.recordKind === kind)
      .sort(newerFirst);
  const listedBase = lruMemoize(listed);

  /** A Save mostly adds a record that is newer than all, and then nothing needs sorting. */
  function listedFromPatch({base, patch}: Patched<LocalRecord>) {
    const [before, added] = [listedBase(base), listed(patch)];
    const [newest] = before;
    const isOnTop = (record: LocalRecord) =>
      !base.has(record.id) && (!newest || newerFirst(record, newest) < 0);
    return added.every(isOnTop)
      ? added.concat(before)
      : added.concat(before.filter(({id}) => !patch.has(id))).sort(newerFirst);
  }

  return memoised(
    [(state: State) => selectRows(state).records],
    records =>
      records instanceof Patched
        ? listedFromPatch(records)
        : listedBase(records),
    {memoizeOptions: {resultEqualityCheck: isSameList}},
  );
}

/** By kind: the records on the device, newest first. */
export const selectRecordsOf = Object.fromEntries(
  recordKinds.map(kind => [kind, recordsOf(kind) as unknown]),
) as {[Kind in RecordKind]: (state: State) => LocalRecord<Kind>[]};
