import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '@steelyard/ledger';

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  theme: 'system' | 'light' | 'dark';
  printer: {id: string; name: string} | null;
  paperMm: 58 | 80;
}

const initialState: Preferences = {
  language: null,
  theme: 'system',
  printer: null,
  paperMm: 58,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, {payload}: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {preferred} = preferencesSlice.actions;
