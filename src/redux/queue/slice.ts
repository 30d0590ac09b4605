import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueEntry } from '../../domain/queuedAction';
import type { QueueContent } from '../../services/QueueStore';
import { signedOut } from '../session/slice';

interface QueueState extends QueueContent {
  /** Actions whose sheet is still waiting for the first outcome. */
  awaitedActionIds: string[];
}

const initialState: QueueState = {
  entries: [],
  unreadableFileNames: [],
  awaitedActionIds: [],
};

/** Mirrors the signed-in user's queue files. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueLoaded: (_, { payload }: PayloadAction<QueueContent>) => ({
      ...initialState,
      ...payload,
    }),
    entryAppended(state, { payload }: PayloadAction<QueueEntry>) {
      state.entries.push(payload);
      state.awaitedActionIds.push(payload.action.actionId);
    },
    submissionSettled(state, { payload: actionId }: PayloadAction<string>) {
      state.awaitedActionIds = state.awaitedActionIds.filter(
        id => id !== actionId,
      );
    },
    entryRefused(state, { payload }: PayloadAction<QueueEntry>) {
      state.entries = state.entries.map(entry =>
        entry.action.actionId === payload.action.actionId ? payload : entry,
      );
    },
    entryRemoved(state, { payload: actionId }: PayloadAction<string>) {
      state.entries = state.entries.filter(
        entry => entry.action.actionId !== actionId,
      );
    },
    unreadableFileRemoved(state, { payload }: PayloadAction<string>) {
      state.unreadableFileNames = state.unreadableFileNames.filter(
        fileName => fileName !== payload,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const {
  entryAppended,
  entryRefused,
  entryRemoved,
  queueLoaded,
  submissionSettled,
  unreadableFileRemoved,
} = queueSlice.actions;
