import {useCallback} from 'react';
import {shallowEqual} from 'react-redux';
import {sessionActions} from '../actions/session';
import {
  selectPhase,
  selectStallState,
  selectStrandedCount,
  selectWaitingCount,
} from '../selectors/session';
import {preferred, type Preferences} from '../state/preferences';
import {useActions, useEngine, useStored} from './engine';

/** Unlike `useSession`, it doesn't redraw its component on each Save. */
export const usePhase = () =>
  useStored(
    state => ({phase: selectPhase(state), stallId: state.session.stallId}),
    shallowEqual,
  );

export const useSession = () =>
  useStored(state => {
    const {serverUrl, user, stalls, stallId, expired} = state.session;
    return {
      ...{serverUrl, user, stalls, stallId, expired},
      phase: selectPhase(state),
      stallError: selectStallState(state).error,
      waitingCount: selectWaitingCount(state),
      strandedCount: selectStrandedCount(state),
    };
  }, shallowEqual);

export const useSessionActions = () => useActions(sessionActions);

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const {store} = useEngine();
  const value = useStored(state => state.preferences[name]);
  const setValue = useCallback(
    (next: Preferences[Name]) => {
      store.dispatch(preferred({[name]: next}));
    },
    [store, name],
  );
  return [value, setValue] as const;
}
