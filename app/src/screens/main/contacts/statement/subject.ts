import type {ContactKind} from '@steelyard/ledger';
import type {DayRange} from '../../../../utils';

/** Whose statement it is. */
export interface Subject {
  kind: ContactKind | 'fund';
  id: string;
  name: string;
  /** Narrows a consignor's statement to one truckload. */
  truckload?: {id: string; label: string};
}

const accountCalls = {
  read: 'readAccountStatement',
  save: 'exportAccountStatement',
} as const;
const contactCalls = {
  read: 'readContactStatement',
  save: 'exportContactStatement',
} as const;

export const callsOf = ({kind, id, truckload}: Subject, range: DayRange) => ({
  ...(kind === 'fund' ? accountCalls : contactCalls),
  params: {id},
  query: {...range, truckloadId: truckload?.id},
});
