import {mayVoid, type LocalRecord, type RecordKind} from '@steelyard/ledger';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Fact,
  Loaded,
  Notice,
  Row,
  Screen,
  type ScreenProps,
} from '../../../components';
import {useCanOpen, useNav} from '../../../navigation';
import {
  useLookup,
  useQueued,
  useRecord,
  useStall,
  useUser,
} from '../../../store/hooks';
import {useDates} from '../../../utils';
import {SyncBadge} from '../sync';
import {correctRoute} from '../sync/correctRoute';
import {VoidDialog, type VoidOptions} from './VoidDialog';

/** Whether to offer Void, or anything that voids, on this record. */
export function useMayVoid(record: LocalRecord | undefined): boolean {
  const viewer = {userId: useUser().id, roles: useStall().roles};
  return Boolean(
    record &&
    !record.voided &&
    record.sync !== 'refused' &&
    mayVoid(viewer, record),
  );
}

function Refused({id}: {id: string}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const canOpen = useCanOpen();
  const entry = useQueued().find(each => each.id === id);
  const form = entry && correctRoute(entry.command);
  return (
    <Notice tone="error" message={t('records.notInBooks')}>
      {form && canOpen(form) && (
        <Button
          label={t('sync.correct')}
          onPress={() => navigation.navigate(form, {correctId: id})}
        />
      )}
    </Notice>
  );
}

function RecordBody({
  record,
  children,
}: {
  record: LocalRecord;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  const dates = useDates();
  const people = useLookup('people');
  const nameOf = (id: string) => people.get(id)?.displayName ?? '';
  const {voided} = record;
  return (
    <>
      {record.sync && (
        <Row>
          <SyncBadge sync={record.sync} />
        </Row>
      )}
      {record.sync === 'refused' && <Refused id={record.id} />}
      {voided && (
        <Notice
          tone="warning"
          message={t('records.voidedBy', {
            name: nameOf(voided.createdBy),
            when: dates.moment(voided.occurredAt),
            reason: record.voidReason,
          })}
        />
      )}
      {children}
      <Card>
        <Fact
          label={t('dates.dateAndTime')}
          value={dates.moment(record.occurredAt)}
        />
        <Fact label={t('records.tradingDay')} value={dates.date(record.day)} />
        <Fact label={t('records.writtenBy')} value={nameOf(record.createdBy)} />
        {record.approvedBy && (
          <Fact
            label={t('records.approvedBy')}
            value={nameOf(record.approvedBy)}
          />
        )}
      </Card>
    </>
  );
}

interface Props<Kind extends RecordKind>
  extends VoidOptions, Pick<ScreenProps, 'title' | 'actions'> {
  /** What `useRecord` gives. */
  loaded: ReturnType<typeof useRecord<Kind>>;
  /** Beside Void in the bottom bar. */
  buttons?: ReactNode;
  children: (record: LocalRecord<Kind>) => ReactNode;
}

/** A record's page: its own cards, then who wrote it and when, and Void. */
export function RecordScreen<Kind extends RecordKind>({
  loaded,
  title,
  actions,
  buttons,
  children,
  ...voiding
}: Props<Kind>) {
  const {t} = useTranslation();
  const {record, error, refresh} = loaded;
  const voidable = useMayVoid(record);
  const [asking, setAsking] = useState(false);
  const footer = (
    <Row>
      {voidable && (
        <Button
          grow
          danger
          kind="outline"
          label={t('common.void')}
          onPress={() => setAsking(true)}
        />
      )}
      {buttons}
    </Row>
  );
  return (
    <Screen
      title={title}
      actions={actions}
      footer={voidable || buttons ? footer : undefined}>
      <Loaded data={record} error={error} refresh={refresh}>
        {shown => <RecordBody record={shown}>{children(shown)}</RecordBody>}
      </Loaded>
      {asking && record && (
        <VoidDialog
          record={record}
          onClose={() => setAsking(false)}
          {...voiding}
        />
      )}
    </Screen>
  );
}
