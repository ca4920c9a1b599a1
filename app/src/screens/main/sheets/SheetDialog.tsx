import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Notice, Row} from '../../../components';
import {useNav} from '../../../navigation/hooks';
import type {PrinterFault} from '../../../services/printer';
import {
  shareFiles,
  sharesByDownload,
  sheetName,
  type Drawing,
  type Sheet,
} from '../../../services/sheets';
import {useTask} from '../../../utils';
import {SheetPreview} from './SheetPreview';
import {useImages} from './useImages';
import {useDraw, usePrint} from './usePrint';

interface Props {
  sheet: Sheet;
  /** Why it was not printed. */
  fault?: PrinterFault;
  onClose: () => void;
}

export default function SheetDialog({
  sheet,
  fault: firstFault,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNav();
  const [fault, setFault] = useState(firstFault);

  const draw = useDraw();
  const [drawing, setDrawing] = useState<Drawing>();
  useEffect(() => {
    draw(sheet).then(setDrawing, () => setFault('unexpected'));
  }, [draw, sheet]);

  const print = usePrint();
  const printing = useTask(async () => {
    setFault(undefined);
    const found = await print(sheet);
    setFault(found);
    if (!found) {
      onClose();
    }
  });

  const {easel, makeImages} = useImages();
  const sharing = useTask(async () =>
    shareFiles(await makeImages(await draw(sheet), sheetName(sheet))),
  );

  const openSettings = () => {
    onClose();
    navigation.navigate('Printer');
  };

  const footer = (
    <>
      {fault && (
        <Notice tone="error" message={t(`sheets.faults.${fault}`)}>
          <Button
            kind="clear"
            label={t('sheets.printerSettings')}
            onPress={openSettings}
          />
        </Notice>
      )}
      {sharing.error ? (
        <Notice tone="error" message={t('sheets.notShared')} />
      ) : null}
      <Row>
        <Button
          grow
          kind={fault ? 'outline' : 'solid'}
          icon="printer"
          label={t('common.print')}
          busy={printing.busy}
          onPress={printing.run}
        />
        <Button
          grow
          kind={fault ? 'solid' : 'outline'}
          icon={sharesByDownload ? 'download' : 'share-variant'}
          label={t(sharesByDownload ? 'sheets.saveImage' : 'sheets.shareImage')}
          busy={sharing.busy}
          onPress={sharing.run}
        />
      </Row>
    </>
  );

  return (
    <Dialog
      title={firstFault ? t('sheets.notPrinted') : sheet.title}
      onClose={onClose}
      scroll={false}
      wide={sheet.wide}
      footer={footer}>
      <SheetPreview drawing={drawing} behind={easel} />
    </Dialog>
  );
}
