import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Stall, User} from '@steelyard/ledger';

export interface Session {
  serverUrl: string;
  user: User | null;
  /** The server ended the last session; the user didn't. */
  expired: boolean;
  stalls: Stall[];
  stallId: string | null;
  /** By user id. */
  lastStallIds: Record<string, string>;
  /** How far the server's clock is ahead of this device's. */
  clockOffsetMs: number;
  /** By stall id: the closed day whose new records are entered for the next. */
  nextDayAfter: Record<string, string | null>;
}

const initialState: Session = {
  serverUrl: '',
  user: null,
  expired: false,
  stalls: [],
  stallId: null,
  lastStallIds: {},
  clockOffsetMs: 0,
  nextDayAfter: {},
};

function listStalls(state: Session, stalls: Stall[], wanted?: string | null) {
  state.stalls = stalls;
  state.stallId = stalls.find(({id}) => id === wanted)?.id ?? null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverChosen(state, {payload}: PayloadAction<string>) {
      state.serverUrl = payload;
    },
    signedIn(state, {payload}: PayloadAction<{user: User; stalls: Stall[]}>) {
      state.user = payload.user;
      // Whoever was interrupted by a 401 goes straight back to work.
      const resumed = state.expired && state.lastStallIds[payload.user.id];
      listStalls(state, payload.stalls, resumed || null);
      state.expired = false;
    },
    signedOut(state, {payload}: PayloadAction<{expired: boolean}>) {
      state.user = null;
      state.expired = payload.expired;
      state.nextDayAfter = {};
      listStalls(state, []);
    },
    userRead(state, {payload}: PayloadAction<User>) {
      if (state.user?.id === payload.id) {
        state.user = payload;
      }
    },
    stallsListed(state, {payload}: PayloadAction<Stall[]>) {
      listStalls(state, payload, state.stallId);
    },
    stallRead(state, {payload}: PayloadAction<Stall>) {
      const index = state.stalls.findIndex(({id}) => id === payload.id);
      state.stalls[index < 0 ? state.stalls.length : index] = payload;
    },
    stallOpened(state, {payload}: PayloadAction<string | null>) {
      state.stallId = payload;
      if (state.user && payload) {
        state.lastStallIds[state.user.id] = payload;
      }
    },
    clockCorrected(state, {payload}: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    nextDayChosen(state, {payload}: PayloadAction<string | null>) {
      if (state.stallId) {
        state.nextDayAfter[state.stallId] = payload;
      }
    },
  },
});

export const {
  serverChosen,
  signedIn,
  signedOut,
  userRead,
  stallsListed,
  stallRead,
  stallOpened,
  clockCorrected,
  nextDayChosen,
} = sessionSlice.actions;
