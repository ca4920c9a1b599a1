import type {Endpoints, PathParams} from '@steelyard/ledger';
import type * as z from 'zod';

export type CallName = keyof Endpoints;

export interface Download {
  bytes: Uint8Array;
  mediaType: string;
  fileName: string | null;
}

type OptionalIfEmpty<Key extends string, Value> =
  Record<never, never> extends Value
    ? {[K in Key]?: Value}
    : {[K in Key]: Value};

type ParamsOf<Call extends {path: string}> = OptionalIfEmpty<
  'params',
  Omit<PathParams<Call['path']>, 'stallId'> & {stallId?: string}
>;

type QueryOf<Call> = Call extends {query: infer Schema}
  ? OptionalIfEmpty<'query', z.input<Schema>>
  : unknown;

type BodyOf<Call> = Call extends {upload: object}
  ? {body: Uint8Array}
  : Call extends {body: infer Schema}
    ? {body: z.input<Schema>}
    : unknown;

/** Without a `stallId`, a call is about the open stall. */
export type Args<Name extends CallName> = ParamsOf<Endpoints[Name]> &
  QueryOf<Endpoints[Name]> &
  BodyOf<Endpoints[Name]>;

/** The arguments as a rest parameter, which a call that needs none may leave out. */
export type ArgList<Name extends CallName, Or = never> =
  Record<never, never> extends Args<Name>
    ? [args?: Args<Name> | Or]
    : [args: Args<Name> | Or];

export type Reply<Name extends CallName> = Endpoints[Name] extends {
  download: object;
}
  ? Download
  : Endpoints[Name] extends {reply: infer Schema}
    ? z.output<Schema>
    : void;

/** The arguments of any call, for code that passes them on unread. */
export interface AnyArgs {
  params?: Record<string, string | null | undefined>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Another server than the session's. It is never sent the token. */
  serverUrl?: string;
}

/** The whole API. Each call rejects with an `ApiError`. */
export type Backend = {
  [Name in CallName]: (
    args: Args<Name>,
    options?: CallOptions,
  ) => Promise<Reply<Name>>;
};

/** Makes a call whose name is known only when the app runs. */
export const callByName = (backend: Backend, name: CallName, args: AnyArgs) =>
  (backend[name] as (args: AnyArgs) => Promise<unknown>)(args);
