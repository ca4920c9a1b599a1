import {limits} from '@steelyard/ledger';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../../locales';
import {
  useCall,
  useCurrent,
  useNow,
  useStall,
  useSyncState,
} from '../../../../store/hooks';
import type {DayRange} from '../../../../utils';
import {stamp} from '../../sheets/stamp';
import {isUnsent, type Line} from './lines';
import {statementSheet} from './statementSheet';
import {callsOf, type Subject} from './subject';

/** A sheet is one page of the API, so that its balances are all of one moment. */
export const mostSheetLines = limits.pageItems;

export function useSharing(
  subject: Subject,
  range: DayRange,
  unsent: readonly Line[],
) {
  const {t} = useTranslation();
  const call = useCall();
  const current = useCurrent();
  const {sendNow} = useSyncState();
  const {name: stallName, timeZone} = useStall();
  const now = useNow();
  const language = useLanguage();
  const [longRange, setLongRange] = useState<DayRange>();
  const {read, save, params, query} = callsOf(subject, range);

  /** Tells whether any line is unsent still, such as one that waits for an Owner. */
  async function sendFirst(): Promise<boolean> {
    if (unsent.length > 0) {
      await sendNow().catch(() => {});
    }
    return unsent.some(({record}) =>
      isUnsent(current('records').get(record.id) ?? {}),
    );
  }

  async function makeSheet() {
    const hasUnsent = await sendFirst();
    const page = await call(read, {
      params,
      query: {...query, limit: mostSheetLines},
    });
    if (page.next) {
      setLongRange(range);
      return undefined;
    }
    const printedAt = stamp(now(), timeZone);
    return statementSheet(
      {stallName, subject, range, page, printedAt, hasUnsent},
      t,
    );
  }

  async function makeSpreadsheet() {
    await sendFirst();
    return call(save, {params, query: {...query, language}});
  }

  return {makeSheet, makeSpreadsheet, tooLong: longRange === range};
}
