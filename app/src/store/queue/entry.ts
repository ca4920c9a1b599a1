import {
  creates,
  type BatchItem,
  type Command,
  type Problem,
  type Unsent,
  type VoidCommand,
} from '@steelyard/ledger';
import {ApiError} from '../../services/backend';

/** Why a record is not posted. `orphaned`: one that it depends on was discarded. */
export type Rejection =
  {by: 'server'; problem: Problem} | {by: 'owner' | 'orphaned'};

export function errorOf(rejection: Rejection): ApiError {
  if (rejection.by === 'server') {
    return new ApiError(rejection.problem.code, rejection);
  }
  return new ApiError(rejection.by === 'owner' ? 'day_closed' : 'not_found');
}

/** One saved create or void. It is stored just so, under a key of its own. */
export interface Entry extends Unsent {
  id: string;
  /** Its place in the queue. */
  order: number;
  /** The entry that it was saved together with, which must be posted first. */
  after?: string;
  /** The approval that it is part of. */
  approvalId?: string;
  rejection?: Rejection;
}

export type Queue = readonly Entry[];

export type Standing = Pick<Entry, 'sync' | 'approvalId' | 'rejection'>;

export const pending: Standing = {
  sync: 'pending',
  approvalId: undefined,
  rejection: undefined,
};

export const refused = (rejection: Rejection): Standing => ({
  ...pending,
  sync: 'refused',
  rejection,
});

export const needingOwner = (approvalId?: string): Standing => ({
  ...pending,
  sync: 'approval',
  approvalId,
});

export const approvalIdsIn = (queue: Queue): string[] => [
  ...new Set(queue.flatMap(entry => entry.approvalId ?? [])),
];

export const voidPath = ({kind, id}: VoidCommand['target']) =>
  `${creates[kind].path}/${id}/void`;

export const batchItemOf = (command: Command): BatchItem => ({
  path:
    command.kind === 'void'
      ? voidPath(command.target)
      : creates[command.kind].path,
  body: command.request,
});
