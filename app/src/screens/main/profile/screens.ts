import type {Screens} from '../../../navigation/types';
import {unbuilt} from '../../../navigation/unbuilt';

export type ProfileParams = {
  ProfileName: undefined;
  Password: undefined;
  Devices: undefined;
};

export const profileScreens: Screens<ProfileParams> = {
  ProfileName: {path: 'name', load: unbuilt},
  Password: {path: 'password', load: unbuilt},
  Devices: {path: 'devices', load: unbuilt},
};
