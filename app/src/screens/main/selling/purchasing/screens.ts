import type {Purchase} from '@steelyard/ledger';
import type {Correcting, Screens} from '../../../../navigation/types';
import {unbuilt} from '../../../../navigation/unbuilt';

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
  Purchase: {path: 'purchases/:id', needs, load: unbuilt},
  PurchaseForm: {path: 'purchase-form', needs, load: unbuilt},
  PurchaseLookup: {path: 'purchases', needs, load: unbuilt},
  Truckload: {path: 'truckloads/:id', load: unbuilt},
  Truckloads: {path: 'truckloads', load: unbuilt},
};
