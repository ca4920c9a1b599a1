import {can, dayOf, isClosed, sum, type Permission} from '@steelyard/ledger';
import type {Mirror} from '../mirror';
import type {State} from '../state';
import {emptyStall, type StallState} from '../state/stalls';
import {memoised} from './memoised';

export type Phase = 'signedOut' | 'pickStall' | 'loadingStall' | 'ready';

export const selectStallState = ({session, stalls}: State): StallState =>
  stalls[session.stallId ?? ''] ?? emptyStall;

export const selectQueue = (state: State) => selectStallState(state).queue;

export const selectQueueCounts = memoised([selectQueue], queue => {
  const refused = queue.filter(({sync}) => sync === 'refused').length;
  return {refused, pending: queue.length - refused};
});

export function selectPhase(state: State): Phase {
  if (!state.session.user) {
    return 'signedOut';
  }
  if (!state.session.stallId) {
    return 'pickStall';
  }
  return selectStallState(state).mirror ? 'ready' : 'loadingStall';
}

const countQueued = (state: State, counts: (stallId: string) => boolean) =>
  sum(
    Object.entries(state.stalls)
      .filter(([stallId]) => counts(stallId))
      .map(([, {queue}]) => queue.length),
  );

/** The user's unsent records, in all stalls. */
export const selectWaitingCount = (state: State) =>
  countQueued(state, () => true);

/** Those of them whose stall the user has been removed from. */
export const selectStrandedCount = (state: State) =>
  countQueued(state, id => !state.session.stalls.some(each => each.id === id));

export function selectMirror(state: State): Mirror {
  const {mirror} = selectStallState(state);
  if (!mirror) {
    throw new Error('This needs an open stall that has loaded.');
  }
  return mirror;
}

export function selectUser({session: {user}}: State) {
  if (!user) {
    throw new Error('This needs a signed-in user.');
  }
  return user;
}

export const selectStall = (state: State) => selectMirror(state).head.stall;

export const selectCan = memoised(
  [(state: State) => selectStall(state).roles],
  roles => (permission: Permission) => can(roles, permission),
);

export const selectToday = memoised(
  [(state: State) => state.status.minute, selectStall],
  dayOf,
);

export const selectClosedDay = memoised(
  [selectStall, selectToday, (state: State) => state.session.nextDayAfter],
  (stall, today, nextDayAfter) => {
    const closed = isClosed(stall, today);
    return {closed, forNextDay: closed && nextDayAfter[stall.id] === today};
  },
);
