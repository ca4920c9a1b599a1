import {endpoints, languages} from '@steelyard/ledger';
import {nilId} from '../db/sql';
import {momentKey, readCursor, toPage} from '../http/paging';
import {found} from '../http/problem';
import {route} from '../http/route';
import {acceptInvites} from '../members/accept';
import {redeemCode, sendCode} from './codes';
import {changePassword, checkPassword, wrongCredentials} from './passwords';
import {networkOf} from './quotas';
import {endSession, lapseMoment, listSessions, startSession} from './sessions';
import {sweepHourly} from './sweep';
import {findAccount, readAccount, toUser, updateProfile} from './users';

export const authRoutes = [
  route(endpoints.health, async ({db, mail, now}) => {
    await db.query('SELECT 1');
    return {
      status: 'ok' as const,
      mail: mail !== null,
      now: now().toISOString(),
    };
  }),

  route(endpoints.requestCode, async call => {
    const {db, req, body} = call;
    await sweepHourly(call);
    const language =
      body.language ??
      (await findAccount(db, body.email))?.language ??
      (req.acceptsLanguages(...languages) === 'zh' ? 'zh' : 'en');
    await sendCode(
      call,
      {email: body.email, network: networkOf(req)},
      language,
    );
  }),

  route(endpoints.signIn, async call => {
    const {email, code, password = '', deviceName = ''} = call.body;
    await sweepHourly(call);
    const visitor = {email, network: networkOf(call.req)};
    const byCode = code !== undefined;
    const account = byCode
      ? await redeemCode(call, visitor, code)
      : await checkPassword(call, visitor, password);
    const token = await startSession(call, account, {deviceName, byCode});
    if (!token) {
      throw wrongCredentials();
    }
    await acceptInvites(call, account.id);
    return {token, user: toUser(account)};
  }),

  route(endpoints.signOut, async ({db, caller}) => {
    await endSession(db, caller.userId, caller.sessionId);
  }),

  route(endpoints.listDevices, async ({db, now, caller, query}) => {
    const rows = await listSessions(
      db,
      caller.userId,
      caller.sessionId,
      lapseMoment(now()),
      ...(readCursor(momentKey, query.cursor) ?? ['infinity', nilId]),
      query.limit + 1,
    );
    return toPage(rows, query.limit, row => [row.createdAt, row.id]);
  }),

  route(endpoints.signOutDevice, async ({db, caller, params}) => {
    found((await endSession(db, caller.userId, params.id))[0]);
  }),

  route(endpoints.readMe, async ({db, caller}) =>
    toUser(await readAccount(db, caller.userId)),
  ),

  route(endpoints.updateMe, async ({db, caller, body}) => {
    const [account] = await updateProfile(
      db,
      caller.userId,
      body.displayName,
      body.language,
    );
    return toUser(account!);
  }),

  route(endpoints.setPassword, call =>
    changePassword(call, call.caller, networkOf(call.req), call.body),
  ),
];
