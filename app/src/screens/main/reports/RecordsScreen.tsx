import type {LocalRecord} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Badge,
  Chips,
  Empty,
  FilterBar,
  List,
  ListRow,
  Notice,
  Screen,
  Text,
} from '../../../components';
import {useOpenRecord, type RouteProps} from '../../../navigation';
import {useContact, useRecords} from '../../../store/hooks';
import {keysOf, useDates} from '../../../utils';
import {EntryRow} from '../cashier/lists/EntryRow';
import {SettlementRow} from '../cashier/settlement/SettlementRow';
import {TicketRow} from '../selling/sales/TicketRow';
import {StocktakeRow} from '../selling/stock/StocktakesScreen';
import {SyncMark} from '../sync';

const lists = {
  ticket: ['ticket', {}],
  receipt: ['cashEntry', {kind: 'receipt'}],
  payment: ['cashEntry', {kind: 'payment'}],
  stocktake: ['stocktake', {}],
  settlement: ['settlement', {}],
  writeOff: ['writeOff', {}],
} as const;
type Kind = (typeof lists)[keyof typeof lists][0];

function WriteOffRow({writeOff}: {writeOff: LocalRecord<'writeOff'>}) {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const {contactId, reason, occurredAt, amountCents, voided} = writeOff;
  return (
    <SyncMark sync={writeOff.sync}>
      <ListRow
        title={useContact(contactId)?.name ?? t('recordKinds.writeOff')}
        subtitle={`${reason} · ${useDates().moment(occurredAt)}`}
        struck={Boolean(voided)}
        right={
          voided ? (
            <Badge label={t('ticketStates.void')} />
          ) : (
            <Amount cents={amountCents} />
          )
        }
        onPress={() => openRecord(writeOff)}
      />
    </SyncMark>
  );
}

function rowOf(record: LocalRecord<Kind>) {
  switch (record.recordKind) {
    case 'ticket':
      return <TicketRow ticket={record} selected={false} />;
    case 'cashEntry':
      return <EntryRow entry={record} selected={false} />;
    case 'stocktake':
      return <StocktakeRow stocktake={record} />;
    case 'settlement':
      return <SettlementRow settlement={record} />;
    case 'writeOff':
      return <WriteOffRow writeOff={record} />;
  }
}

/** The records behind a report's figure. */
export default function RecordsScreen({
  route,
  navigation,
}: RouteProps<'ReportRecords'>) {
  const {t} = useTranslation();
  const {from, to} = route.params;
  const list =
    keysOf(lists).find(name => name === route.params.list) ?? 'ticket';
  const [kind, filter] = lists[list];
  const records = useRecords<Kind>(kind, {...filter, from, to});
  return (
    <Screen
      title={useDates().range({from, to})}
      scroll={false}
      top={
        <FilterBar>
          <Chips
            label={t('reports.records')}
            options={keysOf(lists).map(value => ({
              value,
              label: t(`reports.lists.${value}`),
            }))}
            value={list}
            onChange={chosen => navigation.setParams({list: chosen})}
          />
        </FilterBar>
      }>
      <List
        key={list}
        items={records.items}
        paging={records}
        keyOf={({id}) => id}
        renderItem={rowOf}
        header={records.partial && <Notice message={t('cashier.partial')} />}
        empty={<Empty icon="text-box-outline" title={t('reports.noRecords')} />}
        footer={
          <Text size="small" tone="muted" align="center">
            {t('reports.voidsHint')}
          </Text>
        }
      />
    </Screen>
  );
}
