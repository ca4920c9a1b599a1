import type {Screens} from '../../../navigation/types';

export type ReportsParams = {};

export const reportsScreens: Screens<ReportsParams> = {};
