import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { permitCacheRead } from '../permits/slice';
import { listSnapshotPermitIds } from '../permits/tables';
import { signedOut } from '../session/slice';

type ImageStatus = 'cached' | 'failed';

interface OfflineUseState {
  /** By URL. An image has no status until its first prefetch ends. */
  imageStatuses: Record<string, ImageStatus>;
  /** The permits whose points are on disk, with the catalogue. */
  savedPermitIds: string[];
  hasCacheSaveFailed: boolean;
}

const initialState: OfflineUseState = {
  imageStatuses: {},
  savedPermitIds: [],
  hasCacheSaveFailed: false,
};

export const offlineUseSlice = createSlice({
  name: 'offlineUse',
  initialState,
  reducers: {
    prefetchSettled(
      state,
      { payload }: PayloadAction<{ urls: string[]; status: ImageStatus }>,
    ) {
      for (const url of payload.urls) {
        state.imageStatuses[url] = payload.status;
      }
    },
    cacheSaved(state, { payload: permitIds }: PayloadAction<string[]>) {
      state.savedPermitIds = permitIds;
      state.hasCacheSaveFailed = false;
    },
    cacheSaveFailed(state) {
      state.hasCacheSaveFailed = true;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedOut, () => initialState)
      .addCase(permitCacheRead, (state, { payload }) => {
        state.savedPermitIds = listSnapshotPermitIds(payload);
      });
  },
});

export const { cacheSaved, cacheSaveFailed, prefetchSettled } =
  offlineUseSlice.actions;
