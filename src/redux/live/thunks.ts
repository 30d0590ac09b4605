import { nanoid } from '@reduxjs/toolkit';
import { toApiError, type ApiError } from '../../services/apiError';
import type { JoinResult } from '../../services/RealtimeClient';
import { permitReceived, pointsReceived } from '../permits/slice';
import { fetchSnapshots } from '../permits/thunks';
import { selectServerUrl } from '../session/selectors';
import { syncNow } from '../sync/thunks';
import type { AppThunk } from '../types';
import { parseRoomKey, type RoomKey } from './rooms';
import { selectStaleRoomKeys } from './selectors';
import {
  connectionClosed,
  connectionOpened,
  connectionRequested,
  joinSettled,
  joinStarted,
  watcherAdded,
  watcherRemoved,
  type WatchStatus,
} from './slice';

function refetchRoom(
  roomKey: RoomKey,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const room = parseRoomKey(roomKey);
    if (room.name !== 'permit') {
      return dispatch(syncNow());
    }
    if (!getState().sync.isNetworkConnected) {
      return { code: 'unreachable' };
    }
    return dispatch(fetchSnapshots([room.payload.permitId])).then(
      () => undefined,
      toApiError,
    );
  };
}

function getWatchStatus(join: JoinResult, error?: ApiError): WatchStatus {
  if (error) {
    return 'stale';
  }
  if (join.code === 'permission_denied' || join.code === 'not_found') {
    return 'refused';
  }
  return join.isJoined ? 'live' : 'stale';
}

/**
 * Joins, then refetches: every change is then in the response or in a later
 * event. Without a socket it still refetches. Never rejects.
 */
export function joinRoom(roomKey: RoomKey): AppThunk<Promise<void>> {
  return async (dispatch, getState, { realtimeClient }) => {
    const attempt = { roomKey, attemptId: nanoid() };
    dispatch(joinStarted(attempt));
    const join = getState().live.connectionId
      ? await realtimeClient.joinRoom(parseRoomKey(roomKey))
      : { isJoined: false };
    const error = await dispatch(refetchRoom(roomKey));
    const status = getWatchStatus(join, error);
    dispatch(joinSettled({ ...attempt, status, error }));
  };
}

export function joinStaleRooms(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const roomKeys = selectStaleRoomKeys(getState());
    await Promise.all(roomKeys.map(roomKey => dispatch(joinRoom(roomKey))));
  };
}

/** Watchers of one room share a subscription. Pair with `unwatchRoom`. */
export function watchRoom(roomKey: RoomKey): AppThunk {
  return (dispatch, getState) => {
    dispatch(watcherAdded(roomKey));
    if (getState().live.watches[roomKey]?.watcherCount === 1) {
      void dispatch(joinRoom(roomKey));
    }
  };
}

export function unwatchRoom(roomKey: RoomKey): AppThunk {
  return (dispatch, getState, { realtimeClient }) => {
    dispatch(watcherRemoved(roomKey));
    if (!(roomKey in getState().live.watches)) {
      realtimeClient.leaveRoom(parseRoomKey(roomKey));
    }
  };
}

export function connectRealtime(): AppThunk {
  return (dispatch, getState, { realtimeClient }) => {
    const serverUrl = selectServerUrl(getState());
    if (!serverUrl) {
      return;
    }
    dispatch(connectionRequested());
    realtimeClient.connect(serverUrl, {
      onReady() {
        dispatch(connectionOpened(nanoid()));
        void dispatch(syncNow());
        void dispatch(joinStaleRooms());
      },
      onDisconnect: () => dispatch(connectionClosed()),
      onPermit: permit => dispatch(permitReceived(permit)),
      onPoints: points => dispatch(pointsReceived(points)),
      onPlanChange(planId) {
        if (`plan/${planId}` in getState().live.watches) {
          void dispatch(joinRoom(`plan/${planId}`));
        }
      },
    });
  };
}

export function disconnectRealtime(): AppThunk {
  return (dispatch, _getState, { realtimeClient }) => {
    realtimeClient.disconnect();
    dispatch(connectionClosed());
  };
}
