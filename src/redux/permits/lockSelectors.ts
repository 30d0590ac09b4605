import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  type LockView,
  type PermitView,
  type PermitWithPoints,
  type PointView,
} from '../../domain/permitView';
import { selectUserId } from '../session/selectors';
import type { RootState } from '../types';
import { selectIdArgument, selectOpenViews, selectPermit } from './selectors';

export interface AppliedLock {
  permit: PermitView;
  point: PointView;
  lock: LockView;
}

/** Includes rejected locks, whose padlocks may still be on the device. */
const listLocks = weakMapMemoize(
  ({ permit, points = [] }: PermitWithPoints): AppliedLock[] =>
    points.flatMap(
      point => point.locks?.map(lock => ({ permit, point, lock })) ?? [],
    ),
);

const selectAllLocks = createSelector([selectOpenViews], views =>
  views.flatMap(view => listLocks(view)),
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
const selectOtherPermitLocks = createSelector(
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
