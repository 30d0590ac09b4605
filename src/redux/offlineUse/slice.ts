import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../session/slice';

type ImageStatus = 'cached' | 'failed';

interface OfflineUseState {
  /** By URL. An image has no status until its first prefetch ends. */
  imageStatuses: Record<string, ImageStatus>;
  hasCacheSaveFailed: boolean;
}

const initialState: OfflineUseState = {
  imageStatuses: {},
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
    cacheSaved(state) {
      state.hasCacheSaveFailed = false;
    },
    cacheSaveFailed(state) {
      state.hasCacheSaveFailed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { cacheSaved, cacheSaveFailed, prefetchSettled } =
  offlineUseSlice.actions;
