import {endpoints} from '@steelyard/ledger';
import {nilId} from '../db/sql';
import {momentKey, readCursor, toPage} from '../http/paging';
import {found} from '../http/problem';
import {route} from '../http/route';
import {changeMember} from './change';
import {inviteMember} from './invite';
import {findMember, listMembers} from './rows';

export const memberRoutes = [
  route(endpoints.createMember, async call => {
    const {caller, params, res} = call;
    const {status, body} = await inviteMember(
      call,
      caller,
      params.stallId,
      call.body,
    );
    res.status(status);
    return body;
  }),

  route(endpoints.listMembers, async ({db, params, query}) => {
    const after = readCursor(momentKey, query.cursor) ?? ['-infinity', nilId];
    const rows = await listMembers(
      db,
      params.stallId,
      ...after,
      query.limit + 1,
    );
    return toPage(rows, query.limit, row => [row.createdAt, row.id]);
  }),

  route(endpoints.readMember, async ({db, params}) =>
    found(await findMember(db, params.stallId, params.id)),
  ),

  route(endpoints.updateMember, call =>
    changeMember(call, call.caller, call.params, call.body),
  ),
];
