import {formatCents, type Local, type Truckload} from '@steelyard/ledger';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Badge,
  Empty,
  List,
  ListRow,
  Notice,
  Text,
} from '../../../components';
import {useNav} from '../../../navigation';
import {usePages, useTruckloads} from '../../../store/hooks';
import {useDates} from '../../../utils';
import {SyncMark} from '../sync';

function TruckloadRow({truckload}: {truckload: Local<Truckload>}) {
  const {t} = useTranslation();
  const dates = useDates();
  const navigation = useNav();
  const {
    id,
    status,

    dueCents = 0,
    paidCents = 0,
    leftCents = 0,
  } = truckload;
  return (
    <SyncMark sync={truckload.sync}>
      <ListRow
        title={truckload.label}
        subtitle={dates.day(truckload.arrivedAt)}
        right={
          <>
            <Amount cents={leftCents} />
            <Badge
              label={t(`contacts.truckloads.${status}`)}
              tone={status === 'open' ? 'warning' : 'success'}
            />
          </>
        }
        onPress={() => navigation.navigate('AccountOfSales', {id})}>
        <Text size="small" tone="muted">
          {t('contacts.truckloads.figures', {
            due: formatCents(dueCents),
            paid: formatCents(paidCents),
          })}
        </Text>
      </ListRow>
    </SyncMark>
  );
}

export function ConsignorTruckloads({
  consignorId,
  children,
}: {
  consignorId: string;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  const held = useTruckloads();
  const pages = usePages('listTruckloads', {query: {consignorId}});
  // The device's word on a truckload wins, since what is unsent counts in it.
  const truckloads = useMemo(() => {
    const own = held.filter(truckload => truckload.consignorId === consignorId);
    const byId = new Map(
      [...pages.items, ...own].map(truckload => [truckload.id, truckload]),
    );
    return [...byId.values()].sort((a, b) =>
      b.arrivedAt.localeCompare(a.arrivedAt),
    );
  }, [held, pages.items, consignorId]);
  const offline = pages.error?.code === 'offline';
  return (
    <List
      items={truckloads}
      paging={offline ? undefined : pages}
      keyOf={truckload => truckload.id}
      renderItem={truckload => <TruckloadRow truckload={truckload} />}
      header={
        <>
          {children}
          {offline && (
            <Notice tone="warning" message={t('contacts.truckloads.offline')} />
          )}
        </>
      }
      empty={
        <Empty
          icon="truck-outline"
          title={t('contacts.truckloads.none')}
          message={t('contacts.truckloads.noneHint')}
        />
      }
    />
  );
}
