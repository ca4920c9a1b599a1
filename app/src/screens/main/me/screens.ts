import type {Screens} from '../../../navigation/types';

export type MeParams = {};

export const meScreens: Screens<MeParams> = {};
