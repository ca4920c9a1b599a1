import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const statusSlice = createSlice({
  name: 'status',
  initialState: {
    /** Whether our API answered the latest call. */
    online: true,
    /** The start of the present minute by the server's clock, which turns the day. */
    minute: '',
  },
  reducers: {
    reached(state, {payload}: PayloadAction<boolean>) {
      state.online = payload;
    },
    ticked(state, {payload}: PayloadAction<string>) {
      state.minute = payload;
    },
  },
});

export const {reached, ticked} = statusSlice.actions;
