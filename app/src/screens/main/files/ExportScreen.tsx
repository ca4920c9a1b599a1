import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  Notice,
  RangeFilter,
  Row,
  Screen,
  Text,
} from '../../../components';
import {useLanguage} from '../../../locales';
import {useCall, useSyncState, useToday} from '../../../store/hooks';
import {quickRanges, useTask, type DayRange} from '../../../utils';
import {shareDownload} from './shareDownload';

export default function ExportScreen() {
  const {t} = useTranslation();
  const call = useCall();
  const language = useLanguage();
  const today = useToday();
  const {pending} = useSyncState();
  const [range, setRange] = useState<DayRange>(quickRanges(today).thisMonth);
  const books = useTask(async () =>
    shareDownload(await call('exportBooks', {query: {...range, language}})),
  );
  const journal = useTask(async () =>
    shareDownload(await call('exportJournal')),
  );
  return (
    <Screen title={t('files.export.title')}>
      {pending > 0 && (
        <Notice tone="warning" message={t('files.export.unsent')} />
      )}
      <Card title={t('files.export.books')}>
        <Text tone="muted">{t('files.export.booksHint')}</Text>
        <Row>
          <RangeFilter allowAll value={range} onChange={setRange} />
        </Row>
        <ErrorNotice error={books.error} />
        <Button
          icon="file-table-outline"
          label={t('files.export.saveBooks')}
          busy={books.busy}
          onPress={books.run}
        />
      </Card>
      <Card title={t('files.export.journal')}>
        <Text tone="muted">{t('files.export.journalHint')}</Text>
        <ErrorNotice error={journal.error} />
        <Button
          kind="outline"
          icon="file-document-outline"
          label={t('files.export.saveJournal')}
          busy={journal.busy}
          onPress={journal.run}
        />
      </Card>
    </Screen>
  );
}
