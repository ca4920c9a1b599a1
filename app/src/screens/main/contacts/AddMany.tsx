import type {ContactKind} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Group, ListRow} from '../../../components';
import {useCanOpen, useNav} from '../../../navigation';
import {hasAddressBook} from '../../../services/addressBook';

interface Props {
  kind: ContactKind;
  /** A form gives its place to the import, so that Back leads to the list. */
  by?: 'push' | 'replace';
}

export function AddMany({kind, by = 'push'}: Props) {
  const {t} = useTranslation();
  const navigation = useNav();
  const canOpen = useCanOpen();
  const open: typeof navigation.replace = navigation[by];
  return (
    <Group title={t('contacts.addMany')}>
      {hasAddressBook && (
        <ListRow
          chevron
          icon="contacts-outline"
          title={t('contacts.addressBook.open')}
          onPress={() => open('AddressBook', {kind})}
        />
      )}
      {canOpen('Import') && (
        <ListRow
          chevron
          icon="file-table-outline"
          title={t('contacts.fromSpreadsheet')}
          onPress={() => open('Import', {list: 'contacts', kind})}
        />
      )}
    </Group>
  );
}
