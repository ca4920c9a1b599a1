import {useTranslation} from 'react-i18next';
import {Button, Group, ListRow, Notice} from '../../../components';
import type {PrinterDriver} from '../../../services/printer';
import {usePairing} from './usePairing';

export function Pairing({driver}: {driver: PrinterDriver}) {
  const {t} = useTranslation();
  const {printer, found, fault, searching, pairingWith, pair, forget} =
    usePairing(driver);
  return (
    <>
      <Group title={t('sheets.printer.bluetooth')}>
        {printer ? (
          <ListRow
            icon="printer-check"
            title={printer.name}
            subtitle={t('sheets.printer.paired')}
            right={
              <Button
                kind="clear"
                label={t('sheets.printer.forget')}
                onPress={forget}
              />
            }
          />
        ) : (
          <ListRow
            icon="printer-off-outline"
            title={t('sheets.printer.none')}
            subtitle={t('sheets.printer.noneHint')}
          />
        )}
      </Group>
      <Button
        kind="outline"
        icon="bluetooth"
        label={t('sheets.printer.search')}
        busy={searching.busy}
        onPress={searching.run}
      />
      {fault && <Notice tone="error" message={t(`sheets.faults.${fault}`)} />}
      {found?.length === 0 && !searching.busy && !fault && (
        <Notice tone="warning" message={t('sheets.printer.nothingFound')} />
      )}
      {found && found.length > 0 && (
        <Group title={t('sheets.printer.nearby')}>
          {found.map(device => (
            <ListRow
              key={device.address}
              icon={device.likelyPrinter ? 'printer' : 'bluetooth'}
              title={device.name}
              subtitle={device.address}
              value={t(
                `sheets.printer.${device.address === pairingWith ? 'pairing' : 'pair'}`,
              )}
              onPress={() => pair(device)}
            />
          ))}
        </Group>
      )}
    </>
  );
}
