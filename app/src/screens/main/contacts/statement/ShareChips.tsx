import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, ErrorNotice, Row} from '../../../../components';
import type {Sheet} from '../../../../services/sheets';
import type {Download} from '../../../../store/hooks';
import {space} from '../../../../theme';
import {useTask} from '../../../../utils';
import {shareDownload} from '../../files/shareDownload';
import {useSheets} from '../../sheets';

interface Props {
  /** Gives nothing once it has said why there is no sheet. */
  makeSheet: () => Promise<Sheet | undefined>;
  makeSpreadsheet: () => Promise<Download>;
  /** Chips to stand before these. */
  children?: ReactNode;
}

export function ShareChips({makeSheet, makeSpreadsheet, children}: Props) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const sharing = useTask(async () => {
    const sheet = await makeSheet();
    if (sheet) {
      sheets.preview(sheet);
    }
  });
  const saving = useTask(async () => shareDownload(await makeSpreadsheet()));
  return (
    <>
      <Row style={styles.chips}>
        {children}
        <Chip
          icon={sharing.busy ? 'timer-sand' : 'share-variant'}
          label={t('common.share')}
          onPress={sharing.run}
        />
        <Chip
          icon={saving.busy ? 'timer-sand' : 'file-table-outline'}
          label={t('contacts.statement.spreadsheet')}
          onPress={saving.run}
        />
      </Row>
      <ErrorNotice error={sharing.error ?? saving.error} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: {rowGap: 0, marginVertical: space.xs - space.md},
});
