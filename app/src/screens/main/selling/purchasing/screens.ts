import type {Correcting, Screens} from '../../../../navigation/types';
import {unbuilt} from '../../../../navigation/unbuilt';

export type PurchasingParams = {
  Purchase: {id: string};
  PurchaseForm:
    | ({type?: 'own' | 'consignment'; contactId?: string} & Correcting)
    | undefined;
  Truckload: {id: string};
};

export const purchasingScreens: Screens<PurchasingParams> = {
  Purchase: {path: 'purchases/:id', needs: 'stock.keep', load: unbuilt},
  PurchaseForm: {path: 'purchase-form', needs: 'stock.keep', load: unbuilt},
  Truckload: {path: 'truckloads/:id', load: unbuilt},
};
