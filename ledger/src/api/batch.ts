import * as z from 'zod';
import {limits} from '../limits';
import {defineEndpoints, pageOf, pageQuery} from './endpoint';
import * as field from './fields';

/** A path such as "/tickets" or "/tickets/ID/void", and the body that it takes. */
const batchItem = z.object({path: field.text(200), body: z.unknown()});
export type BatchItem = z.infer<typeof batchItem>;

const items = field.list(batchItem, limits.batchItems, 0);

/** The body is the thing itself, or a problem. */
const batchResult = z.object({status: z.int(), body: z.unknown()});
export type BatchResult = z.infer<typeof batchResult>;

const approvalStatus = z.enum(['waiting', 'approved', 'declined']);

export const approval = z.object({
  id: z.string(),
  stallId: z.string(),
  status: approvalStatus,
  createdBy: z.string(),
  createdAt: z.string(),
  decidedBy: z.string().nullable(),
  decidedAt: z.string().nullable(),
  /** What was asked for. */
  requests: z.array(batchItem),
  /** The result of each request, once it is decided. */
  items: z.array(batchResult),
});
export type Approval = z.infer<typeof approval>;

const path = '/stalls/:stallId/approvals';

export const batchEndpoints = defineEndpoints({
  postBatch: {
    method: 'POST',
    path: '/stalls/:stallId/batch',
    summary:
      'Post creates and voids in order; a refused one does not stop the rest',
    access: 'member',
    body: z.object({items}),
    reply: z.object({items: z.array(batchResult)}),
  },
  createApproval: {
    method: 'POST',
    path,
    summary: 'Ask an Owner to let in a batch that needs one',
    access: 'member',
    status: 201,
    body: z.object({
      id: field.id,
      items: field.list(batchItem, limits.batchItems),
    }),
    reply: approval,
  },
  listApprovals: {
    method: 'GET',
    path,
    summary: 'List your own approvals, or all for an Owner, newest first',
    access: 'member',
    query: pageQuery.extend({status: approvalStatus.optional()}),
    reply: pageOf(approval),
  },
  readApproval: {
    method: 'GET',
    path: `${path}/:id`,
    summary: 'Read an approval',
    access: 'member',
    reply: approval,
  },
  approve: {
    method: 'POST',
    path: `${path}/:id/approve`,
    summary: 'Post the batch under the name of its author',
    access: 'books.oversee',
    reply: approval,
  },
  decline: {
    method: 'POST',
    path: `${path}/:id/decline`,
    summary: 'Turn the batch down',
    access: 'books.oversee',
    reply: approval,
  },
});
