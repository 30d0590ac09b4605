import {
  createListenerMiddleware,
  isAnyOf,
  type ListenerEffectAPI,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../services/api';
import { saveCache, selectCacheContent } from './cache/thunks';
import { catalogueCacheRead } from './catalogue/slice';
import { selectHasStaleRooms } from './live/selectors';
import { connectionDelayed, connectionRequested } from './live/slice';
import {
  connectRealtime,
  disconnectRealtime,
  joinStaleRooms,
} from './live/thunks';
import { clearImages } from './media/thunks';
import { prefetchPermitImages } from './offlineUse/thunks';
import { selectMyLocks } from './permits/lockSelectors';
import {
  permitReceived,
  pointsReceived,
  snapshotsReceived,
} from './permits/slice';
import { fetchMissingSnapshots } from './permits/thunks';
import { selectHasDeferredEntries } from './queue/selectors';
import { selectReminderSources, updateReminders } from './reminders/thunks';
import { signedOut } from './session/slice';
import { selectIsOnline, selectShouldConnect } from './sync/selectors';
import { checkpointReached } from './sync/slice';
import { syncNow } from './sync/thunks';
import type { AppDispatch, AppThunk, RootState } from './types';

const SYNC_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const CONNECTION_GRACE_PERIOD_MS = 3_000;
const THROTTLE_INTERVAL_MS = 1_000;

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch>;
type StatePredicate = (
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
) => boolean;

/** Mutations that change nothing, or whose response holds all that they change. */
const isSelfContainedMutation = isAnyOf(
  api.endpoints.createSession.matchFulfilled,
  api.endpoints.deleteSession.matchFulfilled,
  api.endpoints.getChanges.matchFulfilled,
  api.endpoints.listPermitSnapshots.matchFulfilled,
  api.endpoints.recordAction.matchFulfilled,
  api.endpoints.validateTree.matchFulfilled,
);

const isLiveEvent = isAnyOf(permitReceived, pointsReceived);

function matchChange(selector: (state: RootState) => unknown): StatePredicate {
  return (_action, state, previousState) =>
    selector(state) !== selector(previousState);
}

function selectShouldRetry(state: RootState): boolean {
  return (
    !selectIsOnline(state) ||
    state.sync.error !== undefined ||
    selectHasDeferredEntries(state) ||
    selectHasStaleRooms(state)
  );
}

/** Syncs every 30 s, or with backoff after a failure, until cancelled. */
async function runSyncLoop(listenerApi: ListenerApi): Promise<void> {
  const { condition, delay, dispatch, getState, pause } = listenerApi;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  for (;;) {
    await pause(dispatch(syncNow()));
    await pause(dispatch(joinStaleRooms()));
    if (!selectShouldRetry(getState())) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      await condition((_, state) => selectShouldRetry(state), SYNC_INTERVAL_MS);
    }
    if (selectShouldRetry(getState())) {
      await delay(retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, SYNC_INTERVAL_MS);
    }
  }
}

/** Dispatches `thunk` after a delay, during which the listener ignores further actions. */
async function dispatchThrottled(
  { delay, dispatch, subscribe, unsubscribe }: ListenerApi,
  thunk: AppThunk<Promise<void>>,
): Promise<void> {
  unsubscribe();
  await delay(THROTTLE_INTERVAL_MS);
  subscribe();
  await dispatch(thunk);
}

export function createListeners(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();

  // Sign-in, start, foreground and reconnection share this path.
  startListening({
    predicate: matchChange(selectShouldConnect),
    effect: async (_, listenerApi) => {
      listenerApi.cancelActiveListeners();
      if (selectShouldConnect(listenerApi.getState())) {
        listenerApi.dispatch(connectRealtime());
        await runSyncLoop(listenerApi);
      } else {
        listenerApi.dispatch(disconnectRealtime());
      }
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_, { dispatch }) => dispatch(clearImages()),
  });

  startListening({
    actionCreator: connectionRequested,
    effect: async (_, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(CONNECTION_GRACE_PERIOD_MS);
      dispatch(connectionDelayed());
    },
  });

  startListening({
    predicate: (_, state, previousState) =>
      state.live.isSynced && !previousState.live.isSynced,
    effect: (_, { dispatch }) => {
      // Refetches the online-only queries that are on screen.
      dispatch(api.internalActions.onOnline());
    },
  });

  startListening({
    predicate: action =>
      action.type === `${api.reducerPath}/executeMutation/fulfilled` &&
      !isSelfContainedMutation(action),
    effect: async (_, { dispatch }) => {
      await dispatch(syncNow());
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      state.permits.permits !== previousState.permits.permits &&
      !snapshotsReceived.match(action),
    effect: async (_, { dispatch }) => {
      await dispatch(fetchMissingSnapshots());
    },
  });

  // The lock may have been overridden, and only a sync carries the notice.
  startListening({
    actionCreator: pointsReceived,
    effect: async (_, { dispatch, getOriginalState, getState }) => {
      const previousLockCount = selectMyLocks(getOriginalState()).length;
      if (selectMyLocks(getState()).length < previousLockCount) {
        await dispatch(syncNow());
      }
    },
  });

  startListening({
    predicate: matchChange(selectCacheContent),
    effect: (_, listenerApi) => dispatchThrottled(listenerApi, saveCache()),
  });

  startListening({
    predicate: (action, ...states) =>
      !isLiveEvent(action) &&
      matchChange(selectReminderSources)(action, ...states),
    effect: (_, { dispatch }) => dispatch(updateReminders()),
  });

  // During a shutdown, several live events arrive every second.
  startListening({
    matcher: isLiveEvent,
    effect: (_, listenerApi) =>
      dispatchThrottled(listenerApi, updateReminders()),
  });

  startListening({
    matcher: isAnyOf(catalogueCacheRead, checkpointReached, snapshotsReceived),
    effect: (_, { dispatch }) => dispatch(prefetchPermitImages()),
  });

  return middleware as Middleware;
}
