import type * as z from 'zod';
import {parseOrRefuse, Refusal} from '../refusal';
import type {BatchItem} from './batch';
import {contactRequest} from './contacts';
import * as field from './fields';
import {fundAccountRequest} from './fundAccounts';
import {productRequest} from './products';
import {
  recordApi,
  recordKinds,
  voidRequest,
  type RecordKind,
  type VoidRequest,
} from './records';

/** Everything that a batch can create. */
export const creates = {
  contact: {path: '/contacts', request: contactRequest},
  product: {path: '/products', request: productRequest},
  fundAccount: {path: '/fund-accounts', request: fundAccountRequest},
  ...recordApi,
} as const;
export type CreateKind = keyof typeof creates;

export type RequestInput<Kind extends CreateKind> = z.input<
  (typeof creates)[Kind]['request']
>;
export type RequestOf<Kind extends CreateKind> = z.output<
  (typeof creates)[Kind]['request']
>;

export type CreateCommand = {
  [Kind in CreateKind]: {kind: Kind; request: RequestOf<Kind>};
}[CreateKind];

export interface VoidCommand {
  kind: 'void';
  request: VoidRequest;
  target: {kind: RecordKind; id: string};
}

/** A checked request to create or void something. */
export type Command = CreateCommand | VoidCommand;

const createKinds = Object.keys(creates) as CreateKind[];

/** A change of commission is undone by another. */
export const voidableKinds = recordKinds.filter(
  kind => kind !== 'commissionChange',
);

export function parseCommand({path, body}: BatchItem): Command {
  const kind = createKinds.find(each => creates[each].path === path);
  if (kind) {
    return {
      kind,
      request: parseOrRefuse(creates[kind].request, body),
    } as CreateCommand;
  }
  const [, base, id] = /^(\/[a-z-]+)\/([^/]+)\/void$/.exec(path) ?? [];
  const targetKind = voidableKinds.find(each => creates[each].path === base);
  const targetId = field.id.safeParse(id).data;
  if (!targetKind || !targetId) {
    throw new Refusal(
      'not_found',
      'A path is that of a create or a void, such as /tickets or /tickets/ID/void.',
    );
  }
  return {
    kind: 'void',
    request: parseOrRefuse(voidRequest, body),
    target: {kind: targetKind, id: targetId},
  };
}
