import {
  layOver,
  parseCommand,
  type Approval,
  type BatchItem,
  type Command,
  type Onlooker,
  type StallRows,
} from '@steelyard/ledger';
import {dependentsOf} from '../queue/dependencies';
import {errorOf} from '../queue/entry';
import type {State} from '../state';
import {memoised} from './memoised';
import {selectOnlooker, selectRows} from './rows';
import {selectMirror, selectQueue} from './session';

/** The queue as Pending sync lists it: what needs the user comes first. */
export const selectQueued = memoised(
  [selectQueue, selectMirror],
  (queue, mirror) => {
    const waiting = new Set(
      dependentsOf(queue, mirror, ({sync}) => sync !== 'pending'),
    );
    return queue
      .map(entry => ({
        ...entry,
        waits: waiting.has(entry),
        error: entry.rejection && errorOf(entry.rejection),
      }))
      .sort((a, b) => Number(!a.error) - Number(!b.error) || a.order - b.order);
  },
);
export type Queued = ReturnType<typeof selectQueued>[number];

/** Oldest first. */
export const selectWaitingApprovals = memoised(
  [(state: State) => selectMirror(state).approvals],
  approvals =>
    [...approvals.values()]
      .filter(({status}) => status === 'waiting')
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

/** Another program may have asked for anything at all. */
function commandOf(item: BatchItem): Command | null {
  try {
    return parseCommand(item);
  } catch {
    return null;
  }
}

function preview(approval: Approval, rows: StallRows, {stall}: Onlooker) {
  const ids = new Set<string>();
  const requests = approval.requests.map(item => {
    const command = commandOf(item);
    // Of two with one id the server posts the first, so that is the one to show.
    const isFirst =
      command && !ids.has(command.request.id) && ids.add(command.request.id);
    return {path: item.path, command: isFirst ? command : null};
  });
  const unsent = requests.flatMap(({command}) =>
    command
      ? {command, sync: 'approval' as const, savedAt: approval.createdAt}
      : [],
  );
  const author = {userId: approval.createdBy, stall};
  return {...approval, requests, rows: layOver(rows, unsent, author)};
}

/** Each waiting approval, with the stall's rows as they would be if it were let in. */
export const selectApprovalPreviews = memoised(
  [selectWaitingApprovals, selectRows, selectOnlooker],
  (approvals, rows, onlooker) =>
    approvals.map(approval => preview(approval, rows, onlooker)),
);
export type ApprovalPreview = ReturnType<typeof preview>;
