import {useTranslation} from 'react-i18next';
import {Fact} from '../../../components';
import {useCanOpen, useNav} from '../../../navigation';
import {useContact, useTruckload} from '../../../store/hooks';

interface Props {
  contactId?: string | null;
  truckloadId?: string | null;
}

/** The contact and the truckload that a record names, each leading to its page. */
export function SubjectFacts({contactId, truckloadId}: Props) {
  const {t} = useTranslation();
  const navigation = useNav();
  const canOpen = useCanOpen();
  const contact = useContact(contactId);
  const truckload = useTruckload(truckloadId);
  return (
    <>
      {contact && (
        <Fact
          label={t(`contactKinds.${contact.kind}`)}
          value={contact.name}
          onPress={
            canOpen('ContactStatement')
              ? () => navigation.navigate('ContactStatement', {id: contact.id})
              : undefined
          }
        />
      )}
      {truckloadId && (
        <Fact
          label={t('terms.truckload')}
          value={truckload?.label ?? t('common.show')}
          onPress={() => navigation.navigate('Truckload', {id: truckloadId})}
        />
      )}
    </>
  );
}
