import {endpoints} from '@steelyard/ledger';
import {route, type Route} from '../http/route';
import {runBatch} from './run';

export const batchRoutes: Route[] = [
  route(endpoints.postBatch, async call => ({
    items: await runBatch(
      call,
      call.params.stallId,
      call.caller,
      call.body.items,
    ),
  })),
];
