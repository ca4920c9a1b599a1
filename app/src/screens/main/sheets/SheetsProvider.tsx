import {
  createContext,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {onDemand} from '../../../components';
import type {PrinterFault} from '../../../services/printer';
import {loadRenderer, type Sheet} from '../../../services/sheets';
import {usePrint} from './usePrint';

const SheetDialog = onDemand(() => import('./SheetDialog'));

/** Fetches what printing needs, while there is a signal. */
export const preloadSheets = () =>
  Promise.all([SheetDialog.preload(), loadRenderer(), import('./printDialog')]);

interface Sheets {
  /** Shows the sheet, with Print and Share. */
  preview(sheet: Sheet): void;
  /** Never rejects: with no printer, or after a failure, it says why and offers the image. */
  print(sheet: Sheet): Promise<void>;
}

const SheetsContext = createContext<Sheets | null>(null);

export function useSheets(): Sheets {
  const sheets = useContext(SheetsContext);
  if (!sheets) {
    throw new Error('useSheets needs a SheetsProvider above it');
  }
  return sheets;
}

/** Stands above the screens, since a clerk has often moved on by the time a print fails. */
export function SheetsProvider({children}: PropsWithChildren) {
  const print = usePrint();
  const [open, setOpen] = useState<{sheet: Sheet; fault?: PrinterFault}[]>([]);
  const sheets = useMemo<Sheets>(
    () => ({
      preview: sheet => setOpen(below => [{sheet}, ...below]),
      async print(sheet) {
        const fault = await print(sheet);
        if (fault) {
          setOpen(below => [{sheet, fault}, ...below]);
        }
      },
    }),
    [print],
  );
  const [onTop] = open;
  return (
    <SheetsContext value={sheets}>
      {children}
      {onTop && (
        <SheetDialog
          key={open.length}
          {...onTop}
          onClose={() => setOpen(all => all.filter(each => each !== onTop))}
        />
      )}
    </SheetsContext>
  );
}
