import type {LocalRecord} from '@steelyard/ledger';
import {useMemo} from 'react';
import {usePages, useStallRows} from '../../../../store/hooks';
import type {DayRange} from '../../../../utils';
import {deviceLines, type Line} from './lines';
import {callsOf, type Subject} from './subject';

/** The server's lines under what is still unsent. With no connection, those that the device holds. */
export function useLines(subject: Subject, range: DayRange) {
  const {read, params, query} = callsOf(subject, range);
  const pages = usePages(read, {params, query});
  const rows = useStallRows();
  const offline = pages.error?.code === 'offline';
  const partial = offline && !pages.first;

  const lines = useMemo((): Line[] => {
    const {from = '', to} = range;
    // The server may list a record before the device has heard that it is posted.
    const listed = new Set(pages.items.map(({recordId}) => recordId));
    const isWanted = ({id, sync, day, voided}: LocalRecord) =>
      (partial || sync !== undefined) &&
      !listed.has(voided?.id ?? id) &&
      day >= from &&
      day <= (to ?? day);
    return [...deviceLines(subject, rows, isWanted), ...pages.items];
  }, [subject, range, rows, pages.items, partial]);

  return {
    lines,
    partial,
    balances: pages.first,
    paging: {...pages, error: partial ? null : pages.error},
  };
}
