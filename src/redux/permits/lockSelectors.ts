import { createSelector } from '@reduxjs/toolkit';
import {
  getWorstMarkerState,
  type LockView,
  type PermitView,
  type PointView,
} from '../../domain/permitView';
import type { MarkerState } from '../../services/api';
import { selectUserId } from '../session/selectors';
import type { RootState } from '../types';
import { selectIdArgument, selectOpenViews, selectPermit } from './selectors';

export interface PlacedLock {
  permit: PermitView;
  point: PointView;
  lock: LockView;
}

/** Includes rejected locks, whose padlocks may still be on the device. */
const selectAllLocks = createSelector(
  [selectOpenViews],
  (views): PlacedLock[] =>
    views.flatMap(({ permit, points = [] }) =>
      points.flatMap(
        point => point.locks?.map(lock => ({ permit, point, lock })) ?? [],
      ),
    ),
);

export const selectMyLocks = createSelector(
  [selectAllLocks, selectUserId],
  (locks, userId) => locks.filter(({ lock }) => lock.ownerId === userId),
);

export const selectLocksAtPoint = createSelector(
  [selectAllLocks, selectIdArgument],
  (locks, energyPointId) =>
    locks.filter(({ point }) => point.pointId === energyPointId),
);

/** The locks of other open permits on the same energy point or equipment. */
export const selectOtherPermitLocks = createSelector(
  [
    selectAllLocks,
    selectPermit,
    (_state: RootState, _permitId: string, energyPointId: string) =>
      energyPointId,
  ],
  (locks, ownPermit, energyPointId) =>
    locks.filter(
      ({ permit, point }) =>
        permit.id !== ownPermit?.id &&
        (point.pointId === energyPointId ||
          permit.equipmentId === ownPermit?.equipmentId),
    ),
);

export const selectOtherPermitNumbers = createSelector(
  [selectOtherPermitLocks],
  locks => [...new Set(locks.map(({ permit }) => permit.number))],
);

/** The worst marker of each energy point across permits, given the rows of each. */
export function collectMarkerStates(
  rowLists: (PointView[] | undefined)[],
): Map<string, MarkerState> {
  const markerStates = new Map<string, MarkerState>();
  for (const rows of rowLists) {
    for (const { energyPointId, markerState } of rows ?? []) {
      if (markerState) {
        markerStates.set(
          energyPointId,
          getWorstMarkerState(markerState, markerStates.get(energyPointId)),
        );
      }
    }
  }
  return markerStates;
}

const selectMarkerStates = createSelector([selectOpenViews], views =>
  collectMarkerStates(views.map(view => view.points)),
);

/** Undefined if no open permit contains the point. */
export const selectMarkerState = (
  state: RootState,
  energyPointId: string,
): MarkerState | undefined => selectMarkerStates(state).get(energyPointId);
