import type {Screens} from '../../../navigation/types';
import {unbuilt} from '../../../navigation/unbuilt';

export type SyncParams = {
  PendingSync: undefined;
  Approvals: undefined;
};

export const syncScreens: Screens<SyncParams> = {
  PendingSync: {path: 'pending-sync', load: unbuilt},
  Approvals: {path: 'approvals', load: unbuilt},
};
