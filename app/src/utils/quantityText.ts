import type {Unit} from '@steelyard/ledger';
import type {TFunction} from 'i18next';

/** "1 box", "2.5 boxes"; the bare figure for a product that the device doesn't know. */
export const quantityText = (
  qty: string,
  unit: Unit | null | undefined,
  t: TFunction,
): string => (unit ? t(`quantities.${unit}`, {qty, count: Number(qty)}) : qty);
