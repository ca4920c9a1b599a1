import {formatCents} from '@steelyard/ledger';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Group, ListRow, ToggleRow} from '../../../components';
import {useNav} from '../../../navigation';
import {useCan, useProduct, useRecords} from '../../../store/hooks';
import {quantityText} from '../../../utils';
import {SyncMark} from '../sync';

type SubjectKey = 'contactId' | 'accountId' | 'productId';

function OpeningRow({subject, id}: {subject: SubjectKey; id: string}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const product = useProduct(id);
  const {items, loading, partial, error} = useRecords('opening', {
    subjectId: id,
  });
  const opening = items.find(({voided}) => !voided);
  const title = t(`contacts.opening.title.${subject}`);
  if (!opening) {
    const known = !loading && !partial && !error;
    return (
      <ListRow
        chevron
        title={title}
        value={known ? t('contacts.opening.none') : undefined}
        onPress={() => navigation.navigate('OpeningForm', {[subject]: id})}
      />
    );
  }
  return (
    <SyncMark sync={opening.sync}>
      <ListRow
        chevron
        title={title}
        value={
          product && opening.qty
            ? quantityText(opening.qty, product.unit, t)
            : formatCents(opening.amountCents)
        }
        onPress={() => navigation.navigate('Opening', {id: opening.id})}
      />
    </SyncMark>
  );
}

/**
 * Offers an Owner the opening balance in the form of a contact, account or product.
 * The form shows `row`, and calls `leave` once it is saved.
 */
export function useOpeningOffer(subject: SubjectKey, existingId?: string) {
  const {t} = useTranslation();
  const can = useCan();
  const navigation = useNav();
  const [wanted, setWanted] = useState(false);
  return {
    row: can('books.manage') && (
      <Group>
        {existingId ? (
          <OpeningRow subject={subject} id={existingId} />
        ) : (
          <ToggleRow
            title={t(`contacts.opening.title.${subject}`)}
            subtitle={t(`contacts.opening.next.${subject}`)}
            value={wanted}
            onChange={setWanted}
          />
        )}
      </Group>
    ),
    leave(id: string) {
      if (wanted) {
        navigation.replace('OpeningForm', {[subject]: id});
      } else {
        navigation.goBack();
      }
    },
  };
}
