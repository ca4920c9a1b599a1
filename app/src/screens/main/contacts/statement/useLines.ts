import type {LocalRecord} from '@steelyard/ledger';
import {useMemo} from 'react';
import {skip, usePages, useStallRows} from '../../../../store/hooks';
import type {DayRange} from '../../../../utils';
import {deviceLines, isUnsent, voidOf, type Line} from './lines';
import {callsOf, type Subject} from './subject';

/** The server's lines under what is still unsent. With no connection, those that the device holds. */
export function useLines(subject: Subject, range: DayRange) {
  const {read, params, query} = callsOf(subject, range);
  const rows = useStallRows();
  const isPosted = !(
    rows.contacts.get(subject.id) ?? rows.accounts.get(subject.id)
  )?.sync;
  const pages = usePages(read, isPosted ? {params, query} : skip);
  const offline = pages.error?.code === 'offline';
  const partial = offline && !pages.first;

  const {lines, unsent} = useMemo(() => {
    const {from = '', to} = range;
    // The server may list a record before the device has heard that it is posted.
    const listed = new Set(pages.items.map(({recordId}) => recordId));
    const isWanted = ({id, sync, day, voided}: LocalRecord) =>
      (partial || sync !== undefined) &&
      !listed.has(voided?.id ?? id) &&
      day <= (to ?? day);
    const held = deviceLines(subject, rows, isWanted).map(line =>
      listed.has(line.record.id) ? voidOf(line) : line,
    );
    const shown: Line[] = [
      ...held.filter(({day}) => day >= from),
      ...pages.items,
    ];
    // What is unsent of earlier days is missing from the balances too.
    return {lines: shown, unsent: held.filter(isUnsent)};
  }, [subject, range, rows, pages.items, partial]);

  return {
    lines,
    unsent,
    partial,
    balances: pages.first,
    paging: {...pages, error: partial ? null : pages.error},
  };
}
