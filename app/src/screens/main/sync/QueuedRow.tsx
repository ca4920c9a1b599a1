import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components';
import {recordPages, useCanOpen, useOpenRecord} from '../../../navigation';
import {useStallRows, type Queued} from '../../../store/hooks';
import {useErrorText} from '../../../utils';
import {RefusedDialog} from './RefusedDialog';
import {SummaryRow} from './SummaryRow';
import {SyncMark} from './SyncMark';
import {useSummary} from './useSummary';

function useReason({rejection, error}: Queued) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const reasons = {
    server: () =>
      error?.code === 'forbidden' ? t('sync.forbidden') : errorText(error),
    owner: () => t('sync.declined'),
    orphaned: () => t('sync.orphaned'),
  };
  return rejection && reasons[rejection.by]();
}

/** A refused record opens what can be done about it; any other, its own page. */
export function QueuedRow({entry}: {entry: Queued}) {
  const {t} = useTranslation();
  const rows = useStallRows();
  const canOpen = useCanOpen();
  const openRecord = useOpenRecord();
  const summary = useSummary(entry.command, rows, entry.voids);
  const reason = useReason(entry);
  const [mending, setMending] = useState(false);

  const record = rows.records.get(entry.voids?.id ?? entry.id);
  const open =
    record && canOpen(recordPages[record.recordKind])
      ? () => openRecord(record)
      : undefined;
  return (
    <SyncMark sync={entry.sync}>
      <SummaryRow
        brief
        summary={summary}
        onPress={reason ? () => setMending(true) : open}>
        {(reason !== undefined || entry.waits) && (
          <Text size="small" tone={reason ? 'error' : 'warning'}>
            {reason ?? t('sync.waits')}
          </Text>
        )}
      </SummaryRow>
      {mending && reason !== undefined && (
        <RefusedDialog
          entry={entry}
          summary={summary}
          reason={reason}
          onClose={() => setMending(false)}
        />
      )}
    </SyncMark>
  );
}
