import type {Correcting, Screens} from '../../../../navigation/types';
import {unbuilt} from '../../../../navigation/unbuilt';

export type StockParams = {
  Stocktake: {id: string};
  StocktakeForm:
    ({productId?: string; truckloadId?: string} & Correcting) | undefined;
  StockTransfer: {id: string};
  ProductForm: ({id?: string; name?: string} & Correcting) | undefined;
};

export const stockScreens: Screens<StockParams> = {
  Stocktake: {path: 'stocktakes/:id', needs: 'stock.keep', load: unbuilt},
  StocktakeForm: {path: 'stocktake-form', needs: 'stock.keep', load: unbuilt},
  StockTransfer: {
    path: 'stock-transfers/:id',
    needs: 'stock.keep',
    load: unbuilt,
  },
  ProductForm: {path: 'product-form', needs: 'products.write', load: unbuilt},
};
