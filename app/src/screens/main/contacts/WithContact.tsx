import type {Contact, Local} from '@steelyard/ledger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Empty, Screen} from '../../../components';
import {useContact} from '../../../store/hooks';

interface Props {
  id: string;
  children: (contact: Local<Contact>) => ReactNode;
}

/** A link may name a contact of another stall, or one that was discarded unsent. */
export function WithContact({id, children}: Props) {
  const {t} = useTranslation();
  const contact = useContact(id);
  return contact ? (
    children(contact)
  ) : (
    <Screen title={t('tabs.Contacts')}>
      <Empty icon="account-search-outline" title={t('errors.not_found')} />
    </Screen>
  );
}
