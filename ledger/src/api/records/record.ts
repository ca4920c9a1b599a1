import * as z from 'zod';
import type {Permission} from '../../roles';
import {datedPageQuery, pageOf} from '../endpoint';
import * as field from '../fields';

export const recordKinds = [
  'purchase',
  'ticket',
  'cashEntry',
  'stocktake',
  'stockTransfer',
  'opening',
  'writeOff',
  'commissionChange',
  'settlement',
] as const;
export const recordKind = z.enum(recordKinds);
export type RecordKind = z.infer<typeof recordKind>;

/** What every request for a record may carry. */
export const recordRequest = z.object({
  id: field.id,
  occurredAt: field.maybe(field.moment),
  nextDay: z.boolean().default(false),
});

export const voidRequest = recordRequest.extend({reason: field.reason});
export type VoidRequest = z.output<typeof voidRequest>;

/** What every record shows. */
export const recordHead = z.object({
  id: z.string(),
  stallId: z.string(),
  /** Its place in the stall's posting order. */
  seq: z.int(),
  day: z.string(),
  occurredAt: z.string(),
  createdAt: z.string(),
  createdBy: z.string(),
  approvedBy: z.string().nullable(),
  voidReason: z.string().nullable(),
  voided: z
    .object({
      id: z.string(),
      seq: z.int(),
      day: z.string(),
      occurredAt: z.string(),
      createdBy: z.string(),
    })
    .nullable(),
});
export type RecordHead = z.infer<typeof recordHead>;

export const recordView = <
  Kind extends RecordKind,
  Shape extends z.ZodRawShape,
>(
  kind: Kind,
  shape: Shape,
) => z.object({...recordHead.shape, recordKind: z.literal(kind), ...shape});

/** The calls that every kind of record has. Who may write one is the ledger's to say. */
export function recordCalls<
  Path extends string,
  Request extends z.ZodType,
  View extends z.ZodType,
  Filters extends z.ZodRawShape,
>(kind: {
  path: Path;
  noun: string;
  readers: Permission;
  request: Request;
  view: View;
  filters: Filters;
}) {
  const path = `/stalls/:stallId${kind.path}` as const;
  const write = {
    method: 'POST',
    access: 'member',
    status: 201,
    reply: kind.view,
  } as const;
  const read = {method: 'GET', access: kind.readers} as const;
  return {
    ...kind,
    create: {
      ...write,
      path,
      summary: `Post one ${kind.noun}`,
      body: kind.request,
    },
    void: {
      ...write,
      path: `${path}/:id/void`,
      summary: `Void one ${kind.noun}`,
      body: voidRequest,
    },
    read: {
      ...read,
      path: `${path}/:id`,
      summary: `Read one ${kind.noun}`,
      reply: kind.view,
    },
    list: {
      ...read,
      path,
      summary: `List each ${kind.noun}, newest first`,
      query: z.object({...datedPageQuery.shape, ...kind.filters}),
      reply: pageOf(kind.view),
    },
  } as const;
}
