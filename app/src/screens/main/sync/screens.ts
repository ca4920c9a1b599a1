import type {Screens} from '../../../navigation/types';

export type SyncParams = {
  PendingSync: undefined;
  Approvals: undefined;
};

export const syncScreens: Screens<SyncParams> = {
  PendingSync: {
    path: 'pending-sync',
    load: () => import('./PendingSyncScreen'),
  },
  Approvals: {
    path: 'approvals',
    needs: 'books.oversee',
    load: () => import('./ApprovalsScreen'),
  },
};
