import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** State of this process; never persisted. */
export type StatusState = {
  /** The time that selectors see. It advances once a minute. */
  nowMs: number;
  /** The API is unreachable, failing or slow. */
  isOffline: boolean;
  hasWriteFailure: boolean;
};

const statusSlice = createSlice({
  name: 'status',
  initialState: (): StatusState => ({
    nowMs: Date.now(),
    isOffline: false,
    hasWriteFailure: false,
  }),
  reducers: {
    statusChanged(state, { payload }: PayloadAction<Partial<StatusState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { statusChanged } = statusSlice.actions;
export const statusReducer = statusSlice.reducer;
