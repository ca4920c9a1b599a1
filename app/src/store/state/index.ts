import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {persistReducer, type Storage} from 'redux-persist';
import type {Backend} from '../../services/backend';
import {preferencesSlice} from './preferences';
import {reads} from './reads';
import {sessionSlice} from './session';
import {stallsReducer} from './stalls';
import {statusSlice} from './status';

const reducer = combineReducers({
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  status: statusSlice.reducer,
  stalls: stallsReducer,
  reads: reads.reducer,
});
export type State = ReturnType<typeof reducer>;

/**
 * redux-persist keeps the session and the preferences. It can't tell whether a
 * write succeeded, so a stall's queue and rows are stored by `LocalStall`.
 */
export const createStore = (storage: Storage, backend: Backend) =>
  configureStore({
    reducer: persistReducer<State>(
      {
        key: 'settings',
        version: 1,
        storage,
        whitelist: ['preferences', 'session'],
        timeout: 0,
      },
      reducer,
    ),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: backend},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(reads.middleware),
    enhancers: defaults => defaults({autoBatch: {type: 'tick'}}),
    devTools: false,
  });
export type Store = ReturnType<typeof createStore>;
