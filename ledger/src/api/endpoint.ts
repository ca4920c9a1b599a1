import * as z from 'zod';
import {limits} from '../limits';
import {reasons, statusOf, type ErrorCode, type Reason} from '../refusal';
import {roles, type Permission} from '../roles';
import * as field from './fields';

/**
 * One call under `/api/v1`. The server's routes, the app's backend interface and
 * the OpenAPI file are all made from these.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `user` takes a token, `member` also a role in the stall. */
  access: 'public' | 'user' | 'member' | Permission;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply?: z.ZodType;
  /** Of a success; 200 unless given. A 201 becomes 200 for a request sent again. */
  status?: 201 | 202 | 204;
  /** Set where the body is a file, not JSON. */
  upload?: {mostBytes: number};
  /** Set where the reply is a file, not JSON. */
  download?: {mediaType: string};
}

export const defineEndpoints = <const Table extends Record<string, Endpoint>>(
  table: Table,
): Table => table;

/** `{stallId: string; id: string}` for "/stalls/:stallId/tickets/:id". */
export type PathParams<Path extends string> = Record<ParamNames<Path>, string>;
type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export const pageQuery = z.object({
  cursor: field.text(1000).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(limits.pageItems)
    .default(50),
});

export const rangeQuery = z.object({
  from: field.day.optional(),
  to: field.day.optional(),
});

export const datedPageQuery = pageQuery.extend(rangeQuery.shape);

export const searchText = field.text(limits.nameChars).optional();

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), next: z.string().nullable()});

export const problem = z.looseObject({
  title: z.string(),
  status: z.int(),
  code: z.enum(Object.keys(statusOf) as ErrorCode[]),
  detail: z.string(),
  fields: z
    .array(
      z.object({
        path: z.string(),
        reason: z.enum(Object.keys(reasons) as Reason[]),
        message: z.string(),
      }),
    )
    .optional(),
  /** With `epoch_changed`, the roles that the caller holds now. */
  roles: z.array(z.enum(roles)).optional(),
});
export type Problem = z.infer<typeof problem>;
