import type {Correcting, Screens} from '../../../../navigation/types';
import type {DayRange} from '../../../../utils';

export type ProductFormParams = {id?: string; name?: string} & Correcting;

/** Narrows a page to one product, one truckload or both. */
export type LotFilter = {productId?: string; truckloadId?: string};

export type StockParams = {
  Products: undefined;
  ProductForm: ProductFormParams | undefined;
  StockLog: (LotFilter & DayRange) | undefined;
  Stocktake: {id: string};
  StocktakeForm: (LotFilter & Correcting) | undefined;
  Stocktakes: undefined;
  StockTransfer: {id: string};
  StockTransferForm: undefined;
};

const needs = 'stock.keep';

export const stockScreens: Screens<StockParams> = {
  Products: {
    path: 'products',
    needs: 'products.write',
    load: () => import('./ProductsScreen'),
  },
  ProductForm: {
    path: 'product-form',
    needs: 'products.write',
    load: () => import('./ProductFormScreen'),
  },
  StockLog: {path: 'stock-log', needs, load: () => import('./StockLogScreen')},
  Stocktake: {
    path: 'stocktakes/:id',
    needs,
    load: () => import('./StocktakeScreen'),
  },
  StocktakeForm: {
    path: 'stocktake-form',
    needs,
    load: () => import('./StocktakeFormScreen'),
  },
  Stocktakes: {
    path: 'stocktakes',
    needs,
    load: () => import('./StocktakesScreen'),
  },
  StockTransfer: {
    path: 'stock-transfers/:id',
    needs,
    load: () => import('./StockTransferScreen'),
  },
  StockTransferForm: {
    path: 'stock-transfer-form',
    needs,
    load: () => import('./StockTransferFormScreen'),
  },
};
