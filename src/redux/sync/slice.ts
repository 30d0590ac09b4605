import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { advanceClock, type ServerClock } from '../../domain/serverClock';
import type { ApiError } from '../../services/apiError';
import { signedOut } from '../session/slice';

/** The position up to which the cached data is complete. */
export interface Checkpoint {
  cursor: string;
  /** Device time, in milliseconds since the epoch. */
  syncedAt: number;
}

interface SyncState {
  isForeground: boolean;
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  checkpoint?: Checkpoint;
  clock?: ServerClock;
  error?: ApiError;
}

const initialState: SyncState = {
  isForeground: true,
  isNetworkConnected: true,
  isServerReachable: true,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.isNetworkConnected = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    clockSet(state, { payload }: PayloadAction<ServerClock>) {
      state.clock = payload;
    },
    clockTicked(state, { payload: deviceTime }: PayloadAction<number>) {
      state.clock &&= advanceClock(state.clock, deviceTime);
    },
    checkpointReached(state, { payload }: PayloadAction<Checkpoint>) {
      state.checkpoint = payload;
      state.error = undefined;
    },
    syncFailed(state, { payload }: PayloadAction<ApiError>) {
      state.error = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, state => {
      state.checkpoint = undefined;
      state.clock = undefined;
      state.error = undefined;
    });
  },
});

export const {
  checkpointReached,
  clockSet,
  clockTicked,
  foregroundChanged,
  networkChanged,
  reachabilityChanged,
  syncFailed,
} = syncSlice.actions;
