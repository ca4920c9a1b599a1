import {createAction, type Reducer} from '@reduxjs/toolkit';
import type {ApiError} from '../../services/backend';
import type {Mirror} from '../mirror';
import type {Queue} from '../queue/entry';
import {signedOut} from './session';

export interface Draft<Value = unknown> {
  id: string;
  form: string;
  keptAt: string;
  value: Value;
}

/** What this device has of one stall. */
export interface StallState {
  mirror: Mirror | null;
  queue: Queue;
  drafts: readonly Draft[];
  /** Why the latest try to hear from the server failed. */
  error: ApiError | null;
}

export const emptyStall: StallState = {
  mirror: null,
  queue: [],
  drafts: [],
  error: null,
};

export const stallChanged = createAction<
  {stallId: string} & Partial<StallState>
>('stalls/changed');

/** Not a slice, since Immer would walk thousands of rows on each Save. */
export const stallsReducer: Reducer<Record<string, StallState>> = (
  state = {},
  action,
) => {
  if (stallChanged.match(action)) {
    const {stallId, ...change} = action.payload;
    return {...state, [stallId]: {...emptyStall, ...state[stallId], ...change}};
  }
  return signedOut.match(action) ? {} : state;
};
