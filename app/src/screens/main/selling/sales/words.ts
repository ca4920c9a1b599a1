import {formatCents, type LocalRecord} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useContact, useTruckload} from '../../../../store/hooks';

/** Until the server has numbered a ticket, it goes by its slip code. */
export const ticketName = (
  {number, slipCode}: Pick<LocalRecord<'ticket'>, 'number' | 'slipCode'>,
  t: TFunction,
): string =>
  number === null ? t('sales.slip', {slipCode}) : t('sales.numbered', {number});

export function debtText(balanceCents: number, t: TFunction): string {
  const amount = formatCents(Math.abs(balanceCents));
  if (balanceCents === 0) {
    return t('sales.owesNothing');
  }
  return t(balanceCents > 0 ? 'sales.owes' : 'sales.inCredit', {amount});
}

export function useBuyerName(customerId: string | null): string {
  const {t} = useTranslation();
  const customer = useContact(customerId);
  return customerId
    ? (customer?.name ?? t('contactKinds.customer'))
    : t('terms.walkIn');
}

/** Whose goods a lot is, and from which truckload. */
export function useSource(truckloadId: string | null): string[] {
  const {t} = useTranslation();
  const truckload = useTruckload(truckloadId);
  const consignor = useContact(truckload?.consignorId);
  if (!truckloadId) {
    return [t('terms.ownGoods')];
  }
  return truckload && consignor
    ? [consignor.name, truckload.label]
    : [t('terms.consignment')];
}
