import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Dependencies } from '../device/Dependencies';
import { api } from '../services/api';
import { CacheStore } from '../services/CacheStore';
import { MediaCache } from '../services/MediaCache';
import { createListeners } from './listeners';
import { rootReducer } from './rootReducer';
import { createSerialRunner } from './serialRunner';
import { endSession } from './session/thunks';
import { reachabilityChanged } from './sync/slice';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(dependencies: Dependencies): AppStore {
  const extra: ThunkExtra = {
    ...dependencies,
    cacheStore: new CacheStore(dependencies.fileStore),
    mediaCache: new MediaCache(dependencies.apiClient, dependencies.imageStore),
    runSync: createSerialRunner(),
    runReplay: createSerialRunner(),
    runSnapshotFetch: createSerialRunner(),
    runCatalogueRead: createSerialRunner(),
    runCacheSave: createSerialRunner(),
    runImagePrefetch: createSerialRunner(),
    runReminderUpdate: createSerialRunner(),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks traverse the whole catalogue on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners())
        .concat(api.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  dependencies.apiClient.setListener({
    onReachability: isReachable =>
      store.dispatch(reachabilityChanged(isReachable)),
    onSessionRefused: ({ code }) =>
      store.dispatch(endSession(code === 'disabled' ? 'disabled' : 'expired')),
  });
  return store;
}
