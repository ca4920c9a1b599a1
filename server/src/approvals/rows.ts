import {
  can,
  problem,
  type Approval,
  type Role,
  type Viewer,
} from '@steelyard/ledger';

export interface ApprovalRow extends Omit<Approval, 'requests' | 'items'> {
  requests: string;
  results: string;
  requestHash: string;
  roles: Role[];
  seq: number;
}

/** Selects the approvals of stall $1 that `askedBy` ($2) lets through. */
export const selectApprovals = `
  SELECT id, stall_id AS "stallId", status, created_by AS "createdBy", created_at AS "createdAt",
    decided_by AS "decidedBy", decided_at AS "decidedAt", requests, results,
    request_hash AS "requestHash", roles, seq
  FROM approvals WHERE stall_id = $1 AND ($2::uuid IS NULL OR created_by = $2)`;

/** Whose approvals a viewer sees: their own, or everyone's (null) for an Owner. */
export const askedBy = ({userId, roles}: Viewer): string | null =>
  can(roles, 'books.oversee') ? null : userId;

/** Results were written for the roles held at the asking. With one of those gone, only the outcomes show. */
function resultsFor({roles}: Viewer, row: ApprovalRow): Approval['items'] {
  const results: {status: number; body: {id?: string}}[] = JSON.parse(
    row.results,
  );
  if (
    can(roles, 'books.oversee') ||
    row.roles.every(role => roles.includes(role))
  ) {
    return results;
  }
  return results.map(({status, body}) => {
    if (status < 300) {
      return {status, body: {id: body.id}};
    }
    const {title, code, fields} = problem.parse(body);
    return {status, body: {title, status, code, detail: title, fields}};
  });
}

export const toApproval = (viewer: Viewer, row: ApprovalRow): Approval => ({
  id: row.id,
  stallId: row.stallId,
  status: row.status,
  createdBy: row.createdBy,
  createdAt: row.createdAt,
  decidedBy: row.decidedAt && row.decidedBy,
  decidedAt: row.decidedAt,
  requests: JSON.parse(row.requests),
  items: resultsFor(viewer, row),
});
