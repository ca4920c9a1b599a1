import {endpoints, Refusal} from '@steelyard/ledger';
import {identify} from '../auth/identify';
import {route, type Route} from '../http/route';
import {readChanges} from './read';
import {head} from './sql';

/** In a rush a device is behind each time it asks. Without a pause, it would read after every commit. */
const gatherMs = 200;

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
      await writer.news.wait(stallId, query.since, query.waitMs, call.res);
    } else if (query.since > 0 && query.waitMs > 0) {
      const waitMs = Math.min(query.waitMs, gatherMs);
      await writer.news.wait(stallId, Infinity, waitMs, call.res);
    }
    if (call.req.socket.destroyed) {
      throw new Refusal('unavailable', 'The device has hung up.');
    }
    // The device may have been signed out while it waited.
    await identify(call, call.req.headers.authorization, stallId);
    return readChanges(call, stallId, caller.userId, query);
  }),

  route(endpoints.loadStall, call =>
    readChanges(call, call.params.stallId, call.caller.userId, {
      since: 0,
      ...call.body,
    }),
  ),
];
