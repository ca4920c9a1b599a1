import {
  Refusal,
  type Command,
  type CreateCommand,
  type CreateKind,
  type Endpoint,
} from '@steelyard/ledger';
import type {Response} from 'express';
import type {Caller} from '../auth/identify';
import type {Route} from '../http/route';
import type {Writer} from './writer';

interface WriteCall {
  writer: Writer;
  caller: Caller;
  params: {stallId: string};
  body: unknown;
  res: Response;
}

/** Sends one command through the writer, and answers with its outcome. */
export async function answer<Reply>(
  {writer, caller, params, res}: WriteCall,
  command: Command,
): Promise<Reply> {
  const outcome = (await writer.post(params.stallId, caller, [command]))[0]!;
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  res.status(outcome.status);
  return outcome.body as Reply;
}

export const createRoute = (endpoint: Endpoint, kind: CreateKind): Route => ({
  endpoint,
  handle: (call: WriteCall) =>
    answer(call, {kind, request: call.body} as CreateCommand),
});
