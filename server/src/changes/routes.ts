import {endpoints} from '@steelyard/ledger';
import {route, type Route} from '../http/route';
import {readChanges} from './read';
import {head} from './sql';

export const changeRoutes: Route[] = [
  route(endpoints.readChanges, async call => {
    const {
      db,
      writer,
      caller,
      params: {stallId},
      query,
    } = call;
    const [stall] = await head(db, stallId, caller.userId);
    if (
      stall?.seq === query.since &&
      stall.epoch === (query.epoch ?? stall.epoch)
    ) {
      await writer.news.wait(stallId, query.since, query.waitMs);
    }
    return readChanges(call, stallId, caller.userId, query);
  }),

  route(endpoints.loadStall, call =>
    readChanges(call, call.params.stallId, call.caller.userId, {
      since: 0,
      ...call.body,
    }),
  ),
];
