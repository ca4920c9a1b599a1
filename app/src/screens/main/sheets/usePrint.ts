import {useCallback} from 'react';
import {reportError} from '../../../services/crash';
import {
  getPrinterDriver,
  printerFault,
  type PrinterFault,
} from '../../../services/printer';
import {loadRenderer, type Sheet} from '../../../services/sheets';
import {usePreference} from '../../../store/hooks';

/** Draws a sheet for this device's paper. */
export function useDraw() {
  const [paperMm] = usePreference('paperMm');
  return useCallback(
    async (sheet: Sheet) =>
      (await loadRenderer()).toDrawing(sheet, sheet.wide ? 'page' : paperMm),
    [paperMm],
  );
}

/** Prints in this device's way, and resolves with what went wrong, if anything. */
export function usePrint() {
  const [printer] = usePreference('printer');
  const [paperMm] = usePreference('paperMm');
  const draw = useDraw();
  return useCallback(
    async (sheet: Sheet): Promise<PrinterFault | undefined> => {
      const driver = getPrinterDriver();
      try {
        const {openPrintDialog} = await import('./printDialog');
        if (driver && printer) {
          const {toBytes} = await loadRenderer();
          await driver.print(printer.id, toBytes(sheet, paperMm));
        } else if (!driver && openPrintDialog) {
          openPrintDialog(await draw(sheet));
        } else {
          return 'noPrinter';
        }
      } catch (error) {
        const fault = printerFault(error);
        if (fault === 'unexpected') {
          reportError(error);
        }
        return fault;
      }
    },
    [printer, paperMm, draw],
  );
}
