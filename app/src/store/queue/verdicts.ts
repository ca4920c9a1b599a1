import {
  problem as problemSchema,
  type Approval,
  type BatchResult,
  type Problem,
} from '@steelyard/ledger';
import type {Mirror} from '../mirror';
import {Prerequisites} from './dependencies';
import {
  approvalIdsIn,
  needingOwner,
  pending,
  refused,
  type Queue,
  type Standing,
} from './entry';

/** Whether it is an answer to the request, and not a reason to try later. */
export const isFinal = (
  problem: Problem | null | undefined,
): problem is Problem =>
  !!problem && problem.status < 500 && ![401, 429].includes(problem.status);

/** What the server's results mean for the entries that it was sent. */
export function readResults(
  sent: Queue,
  results: readonly (BatchResult | undefined)[],
  mirror: Mirror | null,
) {
  const acceptedIds: string[] = [];
  const unansweredIds: string[] = [];
  const standings = new Map<string, Standing>();
  const failed = new Prerequisites(mirror);
  sent.forEach((entry, index) => {
    const result = results[index];
    if (result && result.status < 300) {
      acceptedIds.push(entry.id);
      return;
    }
    const problem = problemSchema.safeParse(result?.body).data;
    // One that failed for want of an earlier one is not at fault, and only waits.
    if (!failed.areNeededBy(entry)) {
      if (!isFinal(problem)) {
        unansweredIds.push(entry.id);
      } else if (problem.code === 'day_closed') {
        standings.set(entry.id, needingOwner());
      } else {
        standings.set(entry.id, refused({by: 'server', problem}));
      }
    }
    failed.add(entry);
  });
  return {acceptedIds, unansweredIds, standings};
}

function readDecision(asked: Queue, approval: Approval, mirror: Mirror | null) {
  if (approval.status === 'declined') {
    return asked.map(({id}) => [id, refused({by: 'owner'})] as const);
  }
  const results = new Map(
    approval.requests.map(({body}, index) => [
      (body as {id: string}).id,
      approval.items[index],
    ]),
  );
  const {standings} = readResults(
    asked,
    asked.map(({id}) => results.get(id)),
    mirror,
  );
  return asked.map(({id}) => [id, standings.get(id) ?? pending] as const);
}

/** What becomes of the entries that are still queued though an Owner has decided. */
export const readDecisions = (queue: Queue, mirror: Mirror | null) =>
  new Map(
    approvalIdsIn(queue).flatMap(id => {
      const approval = mirror?.approvals.get(id);
      if (!approval || approval.status === 'waiting') {
        return [];
      }
      const asked = queue.filter(entry => entry.approvalId === id);
      return readDecision(asked, approval, mirror);
    }),
  );
