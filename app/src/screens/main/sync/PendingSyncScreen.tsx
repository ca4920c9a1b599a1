import {useTranslation} from 'react-i18next';
import {
  Button,
  Empty,
  ErrorNotice,
  List,
  Notice,
  Screen,
} from '../../../components';
import {
  useQueued,
  useSave,
  useSession,
  useSyncState,
} from '../../../store/hooks';
import {useTask} from '../../../utils';
import {QueuedRow} from './QueuedRow';

export default function PendingSyncScreen() {
  const {t} = useTranslation();
  const entries = useQueued();
  const {online, pending, refused, sendNow} = useSyncState();
  const elsewhere = useSession().waitingCount - entries.length;
  const sending = useTask(sendNow);
  const retrying = useTask(useSave().retry);

  return (
    <Screen
      title={t('sync.title')}
      scroll={false}
      footer={
        pending > 0 && (
          <>
            <ErrorNotice error={sending.error} />
            <Button
              icon="cloud-upload-outline"
              label={t('sync.sendNow')}
              busy={sending.busy}
              onPress={sending.run}
            />
          </>
        )
      }>
      <List
        items={entries}
        keyOf={entry => entry.id}
        renderItem={entry => <QueuedRow entry={entry} />}
        header={
          (!online || refused > 0) && (
            <>
              {!online && <Notice message={t('sync.offlineHint')} />}
              {refused > 0 && (
                <Notice
                  tone="error"
                  message={t('sync.refusedHint', {count: refused})}>
                  {refused > 1 && (
                    <Button
                      kind="outline"
                      label={t('sync.sendAllAgain')}
                      onPress={() => retrying.run(entries.map(({id}) => id))}
                    />
                  )}
                </Notice>
              )}
              <ErrorNotice error={retrying.error} />
            </>
          )
        }
        empty={
          <Empty
            icon="cloud-check-outline"
            title={t('sync.synced')}
            message={t('sync.syncedHint')}
          />
        }
        footer={
          elsewhere > 0 && (
            <Notice
              tone="warning"
              message={t('sync.elsewhere', {count: elsewhere})}
            />
          )
        }
      />
    </Screen>
  );
}
