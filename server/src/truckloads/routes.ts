import {endpoints, truckloadFor} from '@steelyard/ledger';
import {found} from '../http/problem';
import {route} from '../http/route';
import {readAccountOfSales} from './accountOfSales';
import {readGoods} from './goods';
import {listTruckloads, readTruckload} from './list';

export const truckloadRoutes = [
  route(endpoints.listTruckloads, async ({db, caller, params, query}) => {
    const {items, next} = await listTruckloads(db, params.stallId, query, {
      withOwn: true,
    });
    return {items: items.map(each => truckloadFor(caller.roles, each)), next};
  }),

  route(endpoints.readTruckload, async ({db, caller, params}) => {
    const truckload = await readTruckload(db, params.stallId, params.id);
    return truckloadFor(caller.roles, found(truckload));
  }),

  route(endpoints.readTruckloadGoods, async ({db, params}) => {
    const truckload = await readTruckload(db, params.stallId, params.id);
    return {goods: await readGoods(db, found(truckload))};
  }),

  route(endpoints.readAccountOfSales, ({db, params}) =>
    readAccountOfSales(db, params),
  ),
];
