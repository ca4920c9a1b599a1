import type {Contact} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../../components';
import {useCanOpen, useNav} from '../../../navigation';
import {present} from '../../../services/sheets';

/** What the user's roles let them write for this contact, the main one last. */
export function useContactActions(
  contact: Contact,
  truckloadId?: string,
): Action[] {
  const {t} = useTranslation();
  const navigation = useNav();
  const canOpen = useCanOpen();
  const {id: contactId, kind, balanceCents} = contact;
  const isCustomer = kind === 'customer';
  return present<Action>(
    canOpen('WriteOffForm') &&
      (isCustomer ? Number(balanceCents) > 0 : Boolean(balanceCents)) && {
        label: t('contacts.writeOff'),
        onPress: () =>
          navigation.navigate('WriteOffForm', {contactId, truckloadId}),
      },
    isCustomer &&
      !contact.archived &&
      canOpen('TicketEditor') && {
        label: t('contacts.newTicket'),
        onPress: () =>
          navigation.navigate('TicketEditor', {customerId: contactId}),
      },
    isCustomer &&
      canOpen('ReceiptForm') && {
        label: t('contacts.receive'),
        onPress: () =>
          navigation.navigate('ReceiptForm', {
            category: 'total_debt',
            contactId,
          }),
      },
    !isCustomer &&
      canOpen('PaymentForm') && {
        label: t('contacts.pay'),
        onPress: () =>
          navigation.navigate('PaymentForm', {
            category: kind === 'supplier' ? 'purchase' : 'consignor',
            contactId,
            truckloadId,
          }),
      },
  );
}
