import type {Screens} from '../../../navigation/types';

export type MeParams = {
  StallSettings: undefined;
};

export const meScreens: Screens<MeParams> = {
  StallSettings: {
    path: 'stall-settings',
    needs: 'stall.manage',
    load: () => import('./StallSettingsScreen'),
  },
};
