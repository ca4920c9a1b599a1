import type {Purchase} from '@steelyard/ledger';
import type {Correcting, Screens} from '../../../../navigation/types';

export type PurchasingParams = {
  Purchase: {id: string};
  PurchaseForm:
    ({type?: Purchase['type']; contactId?: string} & Correcting) | undefined;
  PurchaseLookup: {productId?: string; contactId?: string} | undefined;
  Truckload: {id: string};
  Truckloads: undefined;
};

const needs = 'stock.keep';

export const purchasingScreens: Screens<PurchasingParams> = {
  Purchase: {
    path: 'purchases/:id',
    needs,
    load: () => import('./PurchaseScreen'),
  },
  PurchaseForm: {
    path: 'purchase-form',
    needs,
    load: () => import('./PurchaseFormScreen'),
  },
  PurchaseLookup: {
    path: 'purchases',
    needs,
    load: () => import('./PurchaseLookupScreen'),
  },
  Truckload: {path: 'truckloads/:id', load: () => import('./TruckloadScreen')},
  Truckloads: {path: 'truckloads', load: () => import('./TruckloadsScreen')},
};
