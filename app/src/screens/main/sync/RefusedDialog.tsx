import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Button,
  Dialog,
  ErrorNotice,
  Notice,
  Row,
  Text,
  useToast,
} from '../../../components';
import {useCanOpen, useNav} from '../../../navigation';
import {useSave, type Queued} from '../../../store/hooks';
import {useTask} from '../../../utils';
import {correctRoute} from './correctRoute';
import type {Summary} from './useSummary';

interface Props {
  entry: Queued;
  summary: Summary;
  reason: string;
  onClose: () => void;
}

export function RefusedDialog({entry, summary, reason, onClose}: Props) {
  const {t} = useTranslation();
  const navigation = useNav();
  const canOpen = useCanOpen();
  const toast = useToast();
  const {retry, discard} = useSave();
  const [discarding, setDiscarding] = useState(false);
  const {title, when, cents, details} = summary;
  const form = correctRoute(entry.command);

  const task = useTask(async (action: () => Promise<void>) => {
    await action();
    onClose();
  });

  const choices = (
    <>
      <Button
        grow
        danger
        kind="outline"
        label={t('common.discard')}
        onPress={() => setDiscarding(true)}
      />
      <Button
        grow
        kind="outline"
        label={t('sync.sendAgain')}
        onPress={() => task.run(() => retry([entry.id]))}
      />
      {form && canOpen(form) && (
        <Button
          grow
          label={t('sync.correct')}
          onPress={() => {
            onClose();
            navigation.navigate(form, {correctId: entry.id});
          }}
        />
      )}
    </>
  );
  const confirmation = (
    <>
      <Button
        grow
        kind="outline"
        label={t('common.cancel')}
        onPress={() => setDiscarding(false)}
      />
      <Button
        grow
        danger
        label={t('common.discard')}
        onPress={() =>
          task.run(() =>
            discard(entry.id).then(() => toast(t('sync.discarded'))),
          )
        }
      />
    </>
  );

  return (
    <Dialog
      title={discarding ? t('sync.discardTitle') : title}
      onClose={onClose}
      footer={<Row>{discarding ? confirmation : choices}</Row>}>
      <Notice
        tone="error"
        message={discarding ? t('sync.discardMessage', {title}) : reason}
      />
      {cents !== undefined && <Amount cents={cents} size="figure" />}
      {when !== undefined && <Text tone="muted">{when}</Text>}
      {details.length > 0 && <Text>{details.join('\n')}</Text>}
      <ErrorNotice error={task.error} />
    </Dialog>
  );
}
