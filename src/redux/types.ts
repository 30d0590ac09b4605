import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Dependencies } from '../device/Dependencies';
import type { ApiError } from '../services/apiError';
import type { CacheStore } from '../services/CacheStore';
import type { MediaCache } from '../services/MediaCache';
import type { ReplayOutcomes } from './queue/replayQueue';
import type { rootReducer } from './rootReducer';
import type { SerialRunner } from './serialRunner';

export interface ThunkExtra extends Dependencies {
  cacheStore: CacheStore;
  mediaCache: MediaCache;
  runSync: SerialRunner<ApiError | undefined>;
  runReplay: SerialRunner<ReplayOutcomes>;
  runSnapshotFetch: SerialRunner<ApiError | undefined>;
  runCatalogueRead: SerialRunner<void>;
  runCacheSave: SerialRunner<void>;
  runImagePrefetch: SerialRunner<void>;
  runReminderUpdate: SerialRunner<void>;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
