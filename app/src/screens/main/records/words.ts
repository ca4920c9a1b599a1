import {formatCents, toDecimal, type Product} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {quantityText} from '../../../utils';

/** "Cabbage 30 jin", and "× 2.00" if it is given a price. */
export function goodsText(
  product: Product | undefined,
  qty: string,
  priceCents: number | null,
  t: TFunction,
): string {
  const text = t('sync.goods', {
    name: product?.name ?? t('terms.product'),
    quantity: quantityText(qty, product?.unit, t),
  });
  return priceCents === null ? text : `${text} × ${formatCents(priceCents)}`;
}

export const percentText = (bps: number): string =>
  `${Number(toDecimal(bps, 2))}%`;
