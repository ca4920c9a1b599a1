import {useTranslation} from 'react-i18next';
import {Button, Card, Choice, Notice, Screen} from '../../../components';
import {getPrinterDriver} from '../../../services/printer';
import {paperWidths} from '../../../services/sheets';
import {usePreference, useStall} from '../../../store/hooks';
import {useTask} from '../../../utils';
import {Pairing} from './Pairing';
import {useSheets} from './SheetsProvider';

export default function PrinterScreen() {
  const {t} = useTranslation();
  const stall = useStall();
  const sheets = useSheets();
  const driver = getPrinterDriver();
  const [paperMm, setPaperMm] = usePreference('paperMm');
  const paper = t('sheets.printer.paper');
  const widthOf = (mm: number) => t('sheets.printer.mm', {mm});

  const testing = useTask(() =>
    sheets.print({
      issuer: stall.name,
      title: t('sheets.printer.testPage'),
      blocks: [
        {
          kind: 'rows',
          rows: [
            {label: paper, value: widthOf(paperMm)},
            {label: 'Steelyard 秤心', value: '0123456789'},
          ],
        },
        {kind: 'text', text: t('sheets.printer.testHint')},
      ],
    }),
  );

  return (
    <Screen
      title={t('sheets.printer.title')}
      footer={
        <Button
          icon="printer"
          label={t('sheets.printer.printTest')}
          busy={testing.busy}
          onPress={testing.run}
        />
      }>
      <Card title={paper}>
        <Choice
          label={paper}
          options={paperWidths.map(mm => ({value: mm, label: widthOf(mm)}))}
          value={paperMm}
          onChange={setPaperMm}
        />
      </Card>
      {driver ? (
        <Pairing driver={driver} />
      ) : (
        <Notice message={t('sheets.printer.inBrowser')} />
      )}
    </Screen>
  );
}
