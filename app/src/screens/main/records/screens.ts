import type {Correcting, Screens} from '../../../navigation/types';

export type RecordsParams = {
  WriteOff: {id: string};
  WriteOffForm: {
    contactId?: string;
    ticketId?: string;
    truckloadId?: string;
  } & Correcting;
  Opening: {id: string};
  OpeningForm: {
    contactId?: string;
    accountId?: string;
    productId?: string;
  } & Correcting;
  CommissionChange: {id: string};
};

export const recordsScreens: Screens<RecordsParams> = {
  WriteOff: {
    path: 'write-offs/:id',
    needs: 'cash.keep',
    load: () => import('./WriteOffScreen'),
  },
  WriteOffForm: {
    path: 'write-off-form',
    needs: 'cash.keep',
    load: () => import('./WriteOffFormScreen'),
  },
  Opening: {
    path: 'openings/:id',
    needs: 'books.manage',
    load: () => import('./OpeningScreen'),
  },
  OpeningForm: {
    path: 'opening-form',
    needs: 'books.manage',
    load: () => import('./OpeningFormScreen'),
  },
  CommissionChange: {
    path: 'commission-changes/:id',
    needs: 'books.manage',
    load: () => import('./CommissionChangeScreen'),
  },
};
