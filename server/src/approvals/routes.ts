import {
  endpoints,
  Refusal,
  type Approval,
  type BatchResult,
  type Endpoints,
} from '@steelyard/ledger';
import * as z from 'zod';
import {refused, runBatch} from '../batch/run';
import {statement} from '../db/sql';
import {readCursor, toPage} from '../http/paging';
import {found} from '../http/problem';
import {route, type Call, type Route} from '../http/route';
import {isReplay} from '../writer/group';
import {requestHash} from '../writer/requestHash';
import {askedBy, selectApprovals, toApproval, type ApprovalRow} from './rows';

const readOne = statement<ApprovalRow>(`${selectApprovals} AND id = $3`);

const list = statement<ApprovalRow>(
  `${selectApprovals} AND seq < $3 AND ($4::text IS NULL OR status = $4) ORDER BY seq DESC LIMIT $5`,
);

const insert = statement(`
  INSERT INTO approvals (stall_id, id, seq, changed_seq, request_hash, requests, roles, status, created_by, created_at)
  VALUES ($1, $2, $3, $3, $4, $5, $6, 'waiting', $7, $8)`);

// A batch may take several transactions. Naming the decider first keeps a decline from
// overtaking it, and if the server stops half-way, approving again finishes the work.
const beginApproving = statement(`
  UPDATE approvals SET decided_by = $3 WHERE stall_id = $1 AND id = $2 AND status = 'waiting'`);

const conclude = statement(`
  UPDATE approvals SET status = $3, results = $4, decided_by = $5, decided_at = $6, changed_seq = $7
  WHERE stall_id = $1 AND id = $2 AND status = 'waiting' AND ($3 = 'approved' OR decided_by IS NULL)`);

async function decide(
  {
    db,
    writer,
    now,
    caller,
    params: {stallId, id},
  }: Call<Endpoints['approve' | 'decline']>,
  status: Approval['status'],
  resultsOf: (waiting: ApprovalRow) => Promise<BatchResult[]>,
): Promise<Approval> {
  let row = found((await readOne(db, stallId, null, id))[0]);
  if (row.status === 'waiting') {
    const results = JSON.stringify(await resultsOf(row));
    row = await writer.change(stallId, async (tx, seq) => {
      await conclude(
        tx,
        stallId,
        id,
        status,
        results,
        caller.userId,
        now(),
        seq,
      );
      return (await readOne(tx, stallId, null, id))[0]!;
    });
  }
  if (row.status !== status) {
    throw new Refusal(
      'already_decided',
      'An Owner has already decided otherwise.',
    );
  }
  return toApproval(caller, row);
}

export const approvalRoutes: Route[] = [
  route(
    endpoints.createApproval,
    ({writer, now, caller, params: {stallId}, body, res}) =>
      writer.change(stallId, async (tx, seq) => {
        const hash = requestHash(body);
        const [earlier] = await readOne(tx, stallId, null, body.id);
        if (isReplay(earlier, caller.userId, hash)) {
          res.status(200);
        } else {
          await insert(
            tx,
            stallId,
            body.id,
            seq,
            hash,
            JSON.stringify(body.items),
            caller.roles,
            caller.userId,
            now(),
          );
        }
        return toApproval(
          caller,
          (await readOne(tx, stallId, null, body.id))[0]!,
        );
      }),
  ),

  route(
    endpoints.listApprovals,
    async ({db, caller, params, query: {cursor, status, limit}}) => {
      const before = readCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER;
      const rows = await list(
        db,
        params.stallId,
        askedBy(caller),
        before,
        status,
        limit + 1,
      );
      const {items, next} = toPage(rows, limit, row => row.seq);
      return {items: items.map(row => toApproval(caller, row)), next};
    },
  ),

  route(endpoints.readApproval, async ({db, caller, params: {stallId, id}}) =>
    toApproval(
      caller,
      found((await readOne(db, stallId, askedBy(caller), id))[0]),
    ),
  ),

  route(endpoints.approve, async call => {
    const {stallId, id} = call.params;
    await beginApproving(call.db, stallId, id, call.caller.userId);
    return decide(call, 'approved', row => {
      const approval = {by: call.caller.userId, askedAt: row.createdAt};
      return runBatch(
        call,
        stallId,
        {userId: row.createdBy, roles: row.roles, approval},
        toApproval(call.caller, row).requests,
      );
    });
  }),

  route(endpoints.decline, call =>
    decide(call, 'declined', async row =>
      toApproval(call.caller, row).requests.map(() =>
        refused(new Refusal('day_closed', 'An Owner declined this.')),
      ),
    ),
  ),
];
