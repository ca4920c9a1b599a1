import {formatCents, type Local, type Truckload} from '@steelyard/ledger';
import {memo, useMemo, type ReactNode} from 'react';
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
import {useNav} from '../../../../navigation';
import {useContact, usePages, useTruckloads} from '../../../../store/hooks';
import {useDates, type DayRange} from '../../../../utils';
import {SyncMark} from '../../sync';

export function TruckloadBadge({consignorId, status}: Truckload) {
  const {t} = useTranslation();
  return consignorId ? (
    <Badge
      label={t(`contacts.truckloads.${status}`)}
      tone={status === 'open' ? 'warning' : 'success'}
    />
  ) : (
    <Badge label={t('terms.ownGoods')} />
  );
}

interface Props {
  /** Days are those of arrival. Only a consigned truckload is open or settled. */
  query: DayRange & {consignorId?: string; status?: Truckload['status']};
  opens: 'Truckload' | 'AccountOfSales';
  header?: ReactNode;
}

const TruckloadRow = memo(
  ({
    truckload,
    opens,
  }: Pick<Props, 'opens'> & {truckload: Local<Truckload>}) => {
    const {t} = useTranslation();
    const navigation = useNav();
    const {
      id,
      consignorId,
      salesCents = 0,
      dueCents = 0,
      paidCents = 0,
      leftCents,
    } = truckload;
    const hasDues = consignorId !== null && leftCents !== undefined;
    return (
      <SyncMark sync={truckload.sync}>
        <ListRow
          title={truckload.label}
          subtitle={[
            useContact(consignorId)?.name,
            useDates().day(truckload.arrivedAt),
          ]
            .filter(Boolean)
            .join(' · ')}
          right={
            <>
              {hasDues && <Amount cents={leftCents} />}
              <TruckloadBadge {...truckload} />
            </>
          }
          onPress={() => navigation.navigate(opens, {id})}>
          {hasDues && (
            <Text size="small" tone="muted">
              {t('contacts.truckloads.figures', {
                sales: formatCents(salesCents),
                due: formatCents(dueCents),
                paid: formatCents(paidCents),
              })}
            </Text>
          )}
        </ListRow>
      </SyncMark>
    );
  },
);

export function TruckloadList({query, opens, header}: Props) {
  const {t} = useTranslation();
  const {consignorId, status, from, to} = query;
  const held = useTruckloads();
  const pages = usePages('listTruckloads', {query});
  const offline = pages.error?.code === 'offline';
  // The device's word on a truckload wins, since what is unsent counts in it.
  const truckloads = useMemo(
    () =>
      [
        ...new Map(
          [...pages.items, ...held].map(each => [each.id, each]),
        ).values(),
      ]
        .filter(
          each =>
            (!consignorId || each.consignorId === consignorId) &&
            (!status || (each.consignorId && each.status === status)) &&
            (!from || each.arrivedAt >= from) &&
            (!to || each.arrivedAt <= to),
        )
        .sort((a, b) => b.arrivedAt.localeCompare(a.arrivedAt)),
    [held, pages.items, consignorId, status, from, to],
  );
  return (
    <List
      items={truckloads}
      paging={offline ? undefined : pages}
      keyOf={({id}) => id}
      renderItem={truckload => <TruckloadRow {...{truckload, opens}} />}
      header={header}
      footer={offline && <Notice message={t('cashier.partial')} />}
      empty={
        <Empty
          icon="truck-outline"
          title={t('purchasing.truckloads.none')}
          message={t('purchasing.truckloads.noneHint')}
        />
      }
    />
  );
}
