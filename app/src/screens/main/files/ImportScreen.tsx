import {contactKinds, csvEncodings, type ImportList} from '@steelyard/ledger';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Choice,
  ErrorNotice,
  Labelled,
  Row,
  Screen,
  Text,
} from '../../../components';
import {useLanguage} from '../../../locales';
import type {RouteProps} from '../../../navigation';
import {useCall} from '../../../store/hooks';
import {useTask} from '../../../utils';
import {kindOf} from '../contacts/kindOf';
import {ImportFailure} from './ImportFailure';
import {ImportRows} from './ImportRows';
import {shareDownload} from './shareDownload';
import {rowsToAdd, useImport} from './useImport';

function Introduction({
  list,
  children,
}: {
  list: ImportList;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  const call = useCall();
  const language = useLanguage();
  const template = useTask(async () =>
    shareDownload(await call('readImportTemplate', {query: {list, language}})),
  );
  return (
    <>
      <Card title={t('files.import.lead')}>
        <Text>{t(`files.import.about.${list}`)}</Text>
        <Text tone="muted">{t('files.import.safe')}</Text>
        <ErrorNotice error={template.error} />
        <Button
          kind="outline"
          icon="file-table-outline"
          label={t('files.import.template')}
          busy={template.busy}
          onPress={template.run}
        />
      </Card>
      {children}
    </>
  );
}

export default function ImportScreen({
  route,
  navigation,
}: RouteProps<'Import'>) {
  const {t} = useTranslation();
  const list = route.params.list === 'products' ? 'products' : 'contacts';
  const [kind, setKind] = useState(kindOf(route.params.kind));
  const {file, encoding, busy, error, choose, confirm} = useImport({
    list,
    kind,
  });
  const count = file ? rowsToAdd(file.result) : 0;

  const buttons = file ? (
    <Row>
      <Button
        grow
        kind="outline"
        label={t('files.import.chooseAnother')}
        disabled={busy}
        onPress={choose}
      />
      {file.imported || count === 0 ? (
        <Button grow label={t('common.done')} onPress={navigation.goBack} />
      ) : (
        <Button
          grow
          label={t('files.import.confirm', {count})}
          busy={busy}
          onPress={confirm}
        />
      )}
    </Row>
  ) : (
    <Button
      icon="folder-open-outline"
      label={t('files.import.choose')}
      busy={busy}
      onPress={choose}
    />
  );

  return (
    <Screen
      title={t(`files.import.title.${list}`)}
      scroll={!file}
      footer={
        <>
          <ImportFailure error={error} />
          {encoding && (
            <Labelled label={t('files.import.encoding')}>
              <Choice
                label={t('files.import.encoding')}
                options={csvEncodings.map(value => ({
                  value,
                  label: t(`files.import.encodings.${value}`),
                }))}
                {...encoding}
                disabled={busy}
              />
            </Labelled>
          )}
          {buttons}
        </>
      }>
      {file ? (
        <ImportRows list={list} file={file} />
      ) : (
        <Introduction list={list}>
          {list === 'contacts' && (
            <Card>
              <Labelled label={t('files.import.kind')}>
                <Choice
                  label={t('files.import.kind')}
                  options={contactKinds.map(value => ({
                    value,
                    label: t(`contactKinds.${value}`),
                  }))}
                  value={kind}
                  onChange={setKind}
                  disabled={busy}
                />
              </Labelled>
            </Card>
          )}
        </Introduction>
      )}
    </Screen>
  );
}
