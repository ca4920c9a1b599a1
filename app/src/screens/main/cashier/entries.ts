import {
  cashCategories,
  derivedId,
  sum,
  type CashCategory,
  type CashKind,
  type LocalRecord,
} from '@steelyard/ledger';
import {keysOf} from '../../../utils/keysOf';

export type Entry = LocalRecord<'cashEntry'>;

export const categoriesOf = (kind: CashKind): CashCategory[] =>
  keysOf(cashCategories).filter(name => cashCategories[name].kind === kind);

/** The round-off saved with an entry takes its id from it, so a second tap adds none and the entry's page finds it. */
export const roundOffIdOf = (entryId: string): string => derivedId(entryId, 0);

/** Whether a list has all its pages, and so can be added up. */
export const isWhole = (
  list: Record<'hasMore' | 'partial' | 'loadingMore' | 'error', unknown>,
): boolean => !(list.hasMore || list.partial || list.loadingMore || list.error);

/** What still stands of these entries, after voids and what voided tickets paid back. */
export const standingCents = (entries: readonly Entry[]): number =>
  sum(
    entries
      .filter(({voided, sync}) => !voided && sync !== 'refused')
      .map(entry => entry.amountCents - entry.returnedCents),
  );

/** What `standingCents` leaves out: money that moved, and that a void moved back. */
export const reversedCents = (entries: readonly Entry[]): number =>
  sum(
    entries
      .filter(({sync}) => sync !== 'refused')
      .map(entry => (entry.voided ? entry.amountCents : entry.returnedCents)),
  );

/** A money field holds the typed text for as long as that is no number. */
export const typedCents = (value: unknown): number | undefined =>
  typeof value === 'number' ? value : undefined;
