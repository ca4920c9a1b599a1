import type {StallRows} from '@steelyard/ledger';
import {useState} from 'react';
import {useSave, useStallRows, type SaveItem} from '../../../../store/hooks';

/**
 * The stall's rows, which stand still once the form is saved. A form that slides away would
 * otherwise check its amount against the balance that it has just moved, and flash an error.
 */
export function useRowsUntilSaved() {
  const live = useStallRows();
  const {saveTogether} = useSave();
  const [kept, keep] = useState<StallRows>();
  const rows = kept ?? live;
  async function saveAll(items: SaveItem[]) {
    keep(rows);
    try {
      await saveTogether(items);
    } catch (error) {
      keep(undefined);
      throw error;
    }
  }
  return {rows, saveAll};
}
