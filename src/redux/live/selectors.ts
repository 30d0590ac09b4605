import { createSelector } from '@reduxjs/toolkit';
import { isUserInvolved } from '../../domain/permitView';
import type { ApiError } from '../../services/apiError';
import { selectPermitView } from '../permits/selectors';
import { hasValidSnapshot } from '../permits/tables';
import { selectConnectionStatus } from '../sync/selectors';
import type { RootState } from '../types';
import type { RoomKey } from './rooms';

/** The socket is ready, and a sync has succeeded since it connected. */
export const selectIsConnectionLive = (state: RootState): boolean =>
  selectConnectionStatus(state) === 'live';

export const selectIsRoomLive = (state: RootState, roomKey: RoomKey): boolean =>
  selectIsConnectionLive(state) &&
  state.live.watches[roomKey]?.status === 'live';

export const selectRoomError = (
  state: RootState,
  roomKey: RoomKey,
): ApiError | undefined => state.live.watches[roomKey]?.error;

export const selectIsPermitWatched = (
  state: RootState,
  permitId: string,
): boolean => `permit/${permitId}` in state.live.watches;

/** The server was asked for the watched permit, and left it out. */
export const selectIsPermitMissing = (
  state: RootState,
  permitId: string,
): boolean =>
  state.live.watches[`permit/${permitId}`]?.isFetched === true &&
  !(permitId in state.permits.permits);

export const selectStaleRoomKeys = createSelector(
  [(state: RootState) => state.live.watches],
  watches =>
    (Object.keys(watches) as RoomKey[]).filter(
      roomKey => watches[roomKey]?.status === 'stale',
    ),
);

/** The socket is ready, but a sync or a join has yet to succeed on it. */
export const selectHasStaleRooms = (state: RootState): boolean =>
  state.live.connectionId !== undefined &&
  (!state.live.isSynced || selectStaleRoomKeys(state).length > 0);

export const selectHasValidSnapshot = (
  state: RootState,
  permitId: string,
): boolean => hasValidSnapshot(state.permits.pointSets[permitId]);

/** Until this holds, an open permit may contain a point without the app knowing. */
export const selectHasAllOpenSnapshots = createSelector(
  [(state: RootState) => state.permits],
  ({ permits, pointSets }) =>
    Object.values(permits).every(
      permit => !permit.isOpen || hasValidSnapshot(pointSets[permit.id]),
    ),
);

/** Whether the permit's own fields are current. Its points may not be. */
export function selectIsPermitLive(
  state: RootState,
  permitId: string,
): boolean {
  const view = selectPermitView(state, permitId);
  if (!view || !selectIsConnectionLive(state)) {
    return false;
  }
  return (
    selectIsRoomLive(state, 'permit-list') ||
    selectIsRoomLive(state, `permit/${permitId}`) ||
    isUserInvolved(view, state.session.account?.user.id)
  );
}

/** Whether the points are current in a permit that involves the user. */
export const selectAreOwnPointsLive = (
  state: RootState,
  permitId: string,
): boolean =>
  selectIsConnectionLive(state) && selectHasValidSnapshot(state, permitId);
