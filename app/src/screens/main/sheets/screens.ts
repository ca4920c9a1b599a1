import type {Screens} from '../../../navigation/types';
import {unbuilt} from '../../../navigation/unbuilt';

export type SheetsParams = {
  Printer: undefined;
};

export const sheetsScreens: Screens<SheetsParams> = {
  Printer: {path: 'printer', load: unbuilt},
};
