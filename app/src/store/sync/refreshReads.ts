import {selectStallState} from '../selectors/session';
import type {State, Store} from '../state';
import {readsForgotten, readsOutdated} from '../state/reads';

// In a rush the stall changes many times a second.
const quietMs = 1_000;

function look(state: State) {
  const {mirror, error} = selectStallState(state);
  return {
    userId: state.session.user?.id,
    epoch: mirror?.head.epoch,
    seq: mirror?.head.seq,
    failing: error !== null,
  };
}

/** Keeps what screens have read from the server as fresh as the mirror. Returns how to stop. */
export function refreshReads(store: Store): () => void {
  let seen = look(store.getState());
  let timer: ReturnType<typeof setTimeout> | undefined;
  let due = false;

  function refresh() {
    timer = due ? setTimeout(refresh, quietMs) : undefined;
    if (due) {
      due = false;
      store.dispatch(readsOutdated());
    }
  }

  const unsubscribe = store.subscribe(() => {
    const before = seen;
    seen = look(store.getState());
    const left = (key: 'userId' | 'epoch') =>
      before[key] && before[key] !== seen[key];
    if (left('userId') || left('epoch')) {
      // It was read with roles that may be held no longer.
      store.dispatch(readsForgotten());
    } else if (
      (before.epoch && before.seq !== seen.seq) ||
      (before.failing && !seen.failing)
    ) {
      due = true;
      if (!timer) {
        refresh();
      }
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
    store.dispatch(readsForgotten());
  };
}
