import {endpoints} from '@steelyard/ledger';
import {nilId} from '../db/sql';
import {momentKey, readCursor, toPage} from '../http/paging';
import {route} from '../http/route';
import {acceptInvites} from '../members/accept';
import {createStall} from './create';
import {listStallsOfUser, readStall} from './rows';
import {changeSettings} from './settings';

export const stallRoutes = [
  route(endpoints.listStalls, async call => {
    const {db, caller, query} = call;
    const after = readCursor(momentKey, query.cursor) ?? ['-infinity', nilId];
    await acceptInvites(call, caller.userId);
    const rows = await listStallsOfUser(
      db,
      caller.userId,
      ...after,
      query.limit + 1,
    );
    return toPage(rows, query.limit, row => [row.createdAt, row.id]);
  }),

  route(endpoints.createStall, async call => {
    const {status, body} = await createStall(
      call,
      call.caller.userId,
      call.body,
    );
    call.res.status(status);
    return body;
  }),

  route(endpoints.readStall, ({db, caller, params}) =>
    readStall(db, params.stallId, caller.roles),
  ),

  route(endpoints.updateStall, call =>
    changeSettings(call, call.caller, call.params.stallId, call.body),
  ),
];
