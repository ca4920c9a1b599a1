import {
  formatCents,
  truckloadDues,
  type Local,
  type Truckload,
  type TruckloadDues,
} from '@steelyard/ledger';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Fact,
  Group,
  ListRow,
  Loaded,
  Row,
  Screen,
  Text,
} from '../../../../components';
import {useNav, type RouteProps} from '../../../../navigation';
import {
  skip,
  useCan,
  useContact,
  useRead,
  useRecords,
  useTruckload,
} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {DuesFacts} from '../../contacts/accountOfSales/DuesFacts';
import {CommissionDialog} from '../../records/CommissionDialog';
import {SyncBadge} from '../../sync';
import {PurchaseRow} from './PurchaseList';
import {TruckloadGoods} from './TruckloadGoods';
import {TruckloadBadge} from './TruckloadList';

function Head(truckload: Local<Truckload>) {
  const {t} = useTranslation();
  const consignor = useContact(truckload.consignorId);
  const {expensesCents} = truckload;
  return (
    <Card title={truckload.label} right={<TruckloadBadge {...truckload} />}>
      {truckload.sync && (
        <Row>
          <SyncBadge sync={truckload.sync} />
        </Row>
      )}
      {consignor && (
        <Fact label={t('contactKinds.consignor')} value={consignor.name} />
      )}
      <Fact
        label={t('contacts.account.arrived')}
        value={useDates().day(truckload.arrivedAt)}
      />
      {!consignor && expensesCents !== undefined && (
        <Fact
          label={t('contacts.account.expenses')}
          value={formatCents(expensesCents)}
        />
      )}
      {!consignor && (
        <Text size="small" tone="muted">
          {t('purchasing.truckloads.ownGoods')}
        </Text>
      )}
    </Card>
  );
}

function Dues({truckload}: {truckload: Truckload & TruckloadDues}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const can = useCan();
  const [changing, setChanging] = useState(false);
  return (
    <Card>
      <DuesFacts dues={truckload} />
      <Row>
        {can('books.manage') && (
          <Button
            grow
            kind="outline"
            label={t('records.commission.change')}
            onPress={() => setChanging(true)}
          />
        )}
        {truckload.leftCents !== 0 && (
          <Button
            grow
            kind="outline"
            label={t('purchasing.truckloads.writeOff')}
            onPress={() =>
              navigation.navigate('WriteOffForm', {truckloadId: truckload.id})
            }
          />
        )}
      </Row>
      {changing && (
        <CommissionDialog
          truckload={truckload}
          onClose={() => setChanging(false)}
        />
      )}
    </Card>
  );
}

function Links({id: truckloadId, consignorId}: Truckload) {
  const {t} = useTranslation();
  const {navigate} = useNav();
  const can = useCan();
  const links = [
    {
      shown: consignorId && can('cash.keep'),
      icon: 'file-document-outline',
      title: t('contacts.account.title'),
      onPress: () => navigate('AccountOfSales', {id: truckloadId}),
    },
    {
      shown: can('cash.keep'),
      icon: 'cash-minus',
      title: t('purchasing.truckloads.addExpense'),
      onPress: () =>
        navigate('PaymentForm', {category: 'truckload', truckloadId}),
    },
    {
      shown: consignorId && can('stock.keep'),
      icon: 'clipboard-check-outline',
      title: t('purchasing.truckloads.count'),
      onPress: () => navigate('StocktakeForm', {truckloadId}),
    },
    {
      shown: consignorId && can('stock.keep'),
      icon: 'history',
      title: t('stock.log.title'),
      onPress: () => navigate('StockLog', {truckloadId}),
    },
  ] as const;
  return (
    <Group>
      {links.map(
        ({shown, ...row}) =>
          shown && <ListRow key={row.icon} chevron {...row} />,
      )}
    </Group>
  );
}

function Purchases({id}: Truckload) {
  const {t} = useTranslation();
  const {items, hasMore, loadMore} = useRecords('purchase', {truckloadId: id});
  return (
    <Group title={t('purchasing.truckloads.purchases')}>
      {items.map(purchase => (
        <PurchaseRow key={purchase.id} purchase={purchase} />
      ))}
      {hasMore && (
        <Button kind="clear" label={t('stock.showMore')} onPress={loadMore} />
      )}
    </Group>
  );
}

export default function TruckloadScreen({
  route,
  navigation,
}: RouteProps<'Truckload'>) {
  const {t} = useTranslation();
  const {id} = route.params;
  const can = useCan();
  const held = useTruckload(id);
  const {data, error, refresh} = useRead(
    'readTruckload',
    held ? skip : {params: {id}},
  );
  const truckload = held ?? data;
  // A role that may not see the dues is sent none.
  const dues =
    truckload?.consignorId && truckloadDues.safeParse(truckload).data;
  return (
    <Screen
      title={t('terms.truckload')}
      footer={
        dues && (
          <Button
            kind={dues.leftCents > 0 ? 'solid' : 'outline'}
            label={t('purchasing.truckloads.pay')}
            onPress={() =>
              navigation.navigate('PaymentForm', {
                category: 'consignor',
                truckloadId: id,
              })
            }
          />
        )
      }>
      <Loaded data={truckload} error={error} refresh={refresh}>
        {shown => (
          <>
            <Head {...shown} />
            <TruckloadGoods {...shown} />
            {dues && <Dues truckload={{...shown, ...dues}} />}
            <Links {...shown} />
            {can('stock.keep') && <Purchases {...shown} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
