import type {Screens} from '../../../navigation/types';

export type HomeParams = {};

export const homeScreens: Screens<HomeParams> = {};
