import type {CashCategory} from '@steelyard/ledger';
import type {Correcting, Screens} from '../../../navigation/types';

export type CashierParams = {
  CashEntry: {id: string};
  ReceiptForm:
    | ({
        category?: CashCategory;
        contactId?: string;
        ticketId?: string;
      } & Correcting)
    | undefined;
  PaymentForm:
    | ({
        category?: CashCategory;
        contactId?: string;
        truckloadId?: string;
      } & Correcting)
    | undefined;
  TransferForm: ({fromAccountId?: string} & Correcting) | undefined;
  Settlements: undefined;
  Settlement: {id: string};
};

export const cashierScreens: Screens<CashierParams> = {
  CashEntry: {
    path: 'cash-entries/:id',
    needs: 'cash.keep',
    load: () => import('./CashEntryScreen'),
  },
  ReceiptForm: {
    path: 'receipt-form',
    needs: 'cash.keep',
    load: () => import('./ReceiptFormScreen'),
  },
  PaymentForm: {
    path: 'payment-form',
    needs: 'cash.keep',
    load: () => import('./PaymentFormScreen'),
  },
  TransferForm: {
    path: 'transfer-form',
    needs: 'cash.keep',
    load: () => import('./TransferFormScreen'),
  },
  Settlements: {
    path: 'settlements',
    needs: 'cash.keep',
    load: () => import('./settlement/SettlementsScreen'),
  },
  Settlement: {
    path: 'settlements/:id',
    needs: 'cash.keep',
    load: () => import('./settlement/SettlementScreen'),
  },
};
