import type {LocalRecord} from '@steelyard/ledger';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Badge,
  Empty,
  List,
  ListRow,
  Notice,
  Text,
} from '../../../../components';
import {useOpenedId, useOpenRecord} from '../../../../navigation';
import {
  useContact,
  useLookup,
  useRecords,
  type RecordFilter,
} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {goodsText} from '../../records/words';
import {SyncMark} from '../../sync';

interface RowProps {
  purchase: LocalRecord<'purchase'>;
  /** Names this product's lines alone, with what it cost. */
  productId?: string;
  selected?: boolean;
}

export const PurchaseRow = memo(({purchase, productId, selected}: RowProps) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const products = useLookup('products');
  const struck = Boolean(purchase.voided);
  const goods = purchase.lines
    .filter(line => !productId || line.productId === productId)
    .map(line =>
      goodsText(
        products.get(line.productId),
        line.qty,
        productId ? line.unitCostCents : null,
        t,
      ),
    );
  return (
    <SyncMark sync={purchase.sync}>
      <ListRow
        title={
          useContact(purchase.contactId)?.name ?? t('recordKinds.purchase')
        }
        subtitle={[
          useDates().moment(purchase.occurredAt),
          purchase.truckloadLabel,
        ]
          .filter(Boolean)
          .join(' · ')}
        struck={struck}
        selected={selected}
        onPress={() => openRecord(purchase)}
        right={
          <>
            {purchase.type === 'own' ? (
              <Amount
                cents={purchase.totalCents}
                struck={struck}
                tone={struck ? 'muted' : 'text'}
              />
            ) : (
              <Badge tone="accent" label={t('terms.consignment')} />
            )}
            {struck && <Badge label={t('records.voided')} />}
          </>
        }>
        <Text size="small" numberOfLines={2}>
          {goods.join(' · ')}
        </Text>
      </ListRow>
    </SyncMark>
  );
});

export function PurchaseList(filter: RecordFilter<'purchase'>) {
  const {t} = useTranslation();
  const openedId = useOpenedId();
  const purchases = useRecords('purchase', filter);
  const empty = Object.values(filter).some(Boolean) ? (
    <Empty icon="magnify" title={t('purchasing.noMatch')} />
  ) : (
    <Empty
      icon="truck-delivery-outline"
      title={t('purchasing.none')}
      message={t('purchasing.noneHint')}
    />
  );
  return (
    <List
      items={purchases.items}
      paging={purchases}
      keyOf={({id}) => id}
      renderItem={purchase => (
        <PurchaseRow
          purchase={purchase}
          productId={filter.productId}
          selected={purchase.id === openedId}
        />
      )}
      header={purchases.partial && <Notice message={t('cashier.partial')} />}
      empty={!purchases.partial && empty}
    />
  );
}
