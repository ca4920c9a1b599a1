import type {Screens} from '../../../navigation/types';

export type ProfileParams = {
  ProfileName: undefined;
  Password: undefined;
  Devices: undefined;
};

export const profileScreens: Screens<ProfileParams> = {
  ProfileName: {path: 'name', load: () => import('./NameScreen')},
  Password: {path: 'password', load: () => import('./PasswordScreen')},
  Devices: {path: 'devices', load: () => import('./DevicesScreen')},
};
