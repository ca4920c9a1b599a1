import type {Screens} from '../../../navigation/types';

export type SheetsParams = {
  Printer: undefined;
};

export const sheetsScreens: Screens<SheetsParams> = {
  Printer: {path: 'printer', load: () => import('./PrinterScreen')},
};
