import type {Endpoint, PathParams} from '@steelyard/ledger';
import type {Request, Response} from 'express';
import type * as z from 'zod';
import type {Caller} from '../auth/identify';
import type {Services} from '../services';

type Parsed<Schema, Otherwise> = Schema extends z.ZodType
  ? z.output<Schema>
  : Otherwise;

/** A request that has passed its endpoint's checks of token, role and schema. */
export interface Call<E extends Endpoint> extends Services {
  caller: E['access'] extends 'public' ? undefined : Caller;
  params: PathParams<E['path']>;
  query: Parsed<E['query'], undefined>;
  body: E['upload'] extends object ? Buffer : Parsed<E['body'], undefined>;
  req: Request;
  /** For another status than the endpoint's own, or a download. */
  res: Response;
}

export interface Route {
  endpoint: Endpoint;
  handle: (call: never) => Promise<unknown>;
}

/** A handler returns the reply, or throws a `Refusal`. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Parsed<E['reply'], void>>,
): Route => ({endpoint, handle});
