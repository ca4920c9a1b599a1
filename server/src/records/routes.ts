import {
  recordApi,
  recordFor,
  recordKinds,
  voidableKinds,
  type RecordKind,
} from '@steelyard/ledger';
import {ownerAccountIds} from '../fundAccounts/rows';
import {found} from '../http/problem';
import {route, type Route} from '../http/route';
import {answer, createRoute} from '../writer/routes';
import {listRecords} from './list';
import {readRecords} from './rows';

const listRoute = (kind: RecordKind) =>
  route(
    recordApi[kind].list,
    ({db, caller, params, query}) =>
      // The page holds this kind alone, which the types can't follow.
      listRecords(db, caller, params.stallId, kind, query) as Promise<never>,
  );

const readRoute = (kind: RecordKind) =>
  route(recordApi[kind].read, async ({db, caller, params: {stallId, id}}) => {
    const [record] = await readRecords(db, stallId, [id]);
    return found(
      record?.recordKind === kind
        ? recordFor(caller, record, await ownerAccountIds(db, stallId))
        : null,
    );
  });

const voidRoute = (kind: RecordKind) =>
  route(recordApi[kind].void, call =>
    answer(call, {
      kind: 'void',
      request: call.body,
      target: {kind, id: call.params.id},
    }),
  );

export const recordRoutes: Route[] = [
  ...recordKinds.flatMap(kind => [
    createRoute(recordApi[kind].create, kind),
    listRoute(kind),
    readRoute(kind),
  ]),
  ...voidableKinds.map(voidRoute),
];
