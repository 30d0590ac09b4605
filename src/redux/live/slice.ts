import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../services/apiError';
import { reachabilityChanged } from '../sync/slice';
import type { RoomKey } from './rooms';

/** `live` means joined on this connection, and refetched after the join. */
export type WatchStatus = 'stale' | 'joining' | 'live' | 'refused';

interface Watch {
  watcherCount: number;
  status: WatchStatus;
  /** The join in progress. Results of any other attempt are ignored. */
  attemptId?: string;
  /** The last refetch succeeded. */
  isFetched?: boolean;
  error?: ApiError;
}

interface LiveState {
  /** Set while the socket is ready. Every connection has a new one. */
  connectionId?: string;
  isConnecting: boolean;
  /** A sync that began on this connection has succeeded. */
  isSynced: boolean;
  watches: Record<string, Watch>;
}

interface JoinAttempt {
  roomKey: RoomKey;
  attemptId: string;
}

const initialState: LiveState = {
  isConnecting: false,
  isSynced: false,
  watches: {},
};

function resetConnection(state: LiveState, connectionId?: string): void {
  state.connectionId = connectionId;
  state.isSynced = false;
  for (const watch of Object.values(state.watches)) {
    watch.status = 'stale';
    watch.attemptId = undefined;
  }
}

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    connectionRequested(state) {
      state.isConnecting = true;
    },
    connectionDelayed(state) {
      state.isConnecting = false;
    },
    connectionOpened(state, { payload: connectionId }: PayloadAction<string>) {
      resetConnection(state, connectionId);
    },
    connectionClosed(state) {
      resetConnection(state);
      state.isConnecting = false;
    },
    connectionSynced(state, { payload }: PayloadAction<string | undefined>) {
      state.isSynced = payload !== undefined && payload === state.connectionId;
    },
    watcherAdded(state, { payload: roomKey }: PayloadAction<RoomKey>) {
      const watch = (state.watches[roomKey] ??= {
        watcherCount: 0,
        status: 'joining',
      });
      watch.watcherCount += 1;
    },
    watcherRemoved(state, { payload: roomKey }: PayloadAction<RoomKey>) {
      const watch = state.watches[roomKey];
      if (watch && watch.watcherCount > 1) {
        watch.watcherCount -= 1;
      } else {
        delete state.watches[roomKey];
      }
    },
    joinStarted(state, { payload }: PayloadAction<JoinAttempt>) {
      const watch = state.watches[payload.roomKey];
      if (watch) {
        watch.status = 'joining';
        watch.attemptId = payload.attemptId;
      }
    },
    joinSettled(
      state,
      { payload }: PayloadAction<JoinAttempt & Pick<Watch, 'status' | 'error'>>,
    ) {
      const watch = state.watches[payload.roomKey];
      if (watch?.attemptId === payload.attemptId) {
        watch.status = payload.status;
        watch.isFetched = !payload.error;
        watch.error = payload.error;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(reachabilityChanged, (state, { payload: isReachable }) => {
      // A dead socket looks connected until its heartbeat times out.
      state.isSynced &&= isReachable;
    });
  },
});

export const {
  connectionClosed,
  connectionDelayed,
  connectionOpened,
  connectionRequested,
  connectionSynced,
  joinSettled,
  joinStarted,
  watcherAdded,
  watcherRemoved,
} = liveSlice.actions;
