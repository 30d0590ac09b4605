import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { sortNaturally } from '../../domain/naturalOrder';
import { listRemainingSteps } from '../../domain/permitSteps';
import {
  isOpenOrDraft,
  isUserInvolved,
  type PermitView,
  type PermitWithPoints,
  type PointView,
} from '../../domain/permitView';
import { overlayQueue } from '../../domain/queueOverlay';
import { listTasks } from '../../domain/tasks';
import { selectPendingEntries } from '../queue/selectors';
import {
  selectCurrentUser,
  selectPermissions,
  selectUserId,
} from '../session/selectors';
import { STABLE_RESULT } from '../stableResult';
import type { RootState } from '../types';

export const selectIdArgument = (_state: RootState, id: string): string => id;

/** Memoised per permit, so that a change to one permit re-renders no other. */
const getOverlay = weakMapMemoize(overlayQueue);

const selectViewsById = createSelector(
  [
    (state: RootState) => state.permits,
    selectPendingEntries,
    selectCurrentUser,
  ],
  ({ permits, pointSets }, pendingEntries, user) => {
    const views = new Map<string | undefined, PermitWithPoints>();
    for (const permit of Object.values(permits)) {
      const pointSet = pointSets[permit.id];
      views.set(
        permit.id,
        user && pointSet?.snapshotVersion !== undefined
          ? getOverlay(permit, pointSet.rows, pendingEntries, user)
          : { permit },
      );
    }
    return views;
  },
);

export const selectPermitView = (
  state: RootState,
  permitId: string | undefined,
): PermitWithPoints | undefined => selectViewsById(state).get(permitId);

export const selectPermit = (
  state: RootState,
  permitId: string | undefined,
): PermitView | undefined => selectPermitView(state, permitId)?.permit;

/** In step order. Undefined until the points are downloaded. */
export const selectPermitPoints = (
  state: RootState,
  permitId: string | undefined,
): PointView[] | undefined => selectPermitView(state, permitId)?.points;

function listPermits(views: PermitWithPoints[]): PermitView[] {
  return views.map(view => view.permit);
}

const selectNumbersById = createSelector(
  [(state: RootState) => state.permits.permits],
  permits =>
    Object.fromEntries(
      Object.values(permits).map(({ id, number }) => [id, number]),
    ),
  STABLE_RESULT,
);

/** Newest first. Sorted again only when a permit is added, removed or renumbered. */
const selectSortedPermitIds = createSelector([selectNumbersById], numbersById =>
  sortNaturally(Object.entries(numbersById), ([, number]) => number)
    .map(([id]) => id)
    .reverse(),
);

const selectOpenAndDraftViews = createSelector(
  [selectSortedPermitIds, selectViewsById],
  (permitIds, views) =>
    permitIds
      .flatMap(id => views.get(id) ?? [])
      .filter(view => isOpenOrDraft(view.permit)),
);

export const selectOpenViews = createSelector(
  [selectOpenAndDraftViews],
  views => views.filter(view => view.permit.isOpen),
);

export const selectMyViews = createSelector(
  [selectOpenAndDraftViews, selectUserId],
  (views, userId) => views.filter(view => isUserInvolved(view, userId)),
);

/** Open and draft permits, newest first. */
export const selectPermits = createSelector(
  [selectOpenAndDraftViews],
  listPermits,
);

export const selectOpenPermits = createSelector([selectOpenViews], listPermits);

/** Open and draft permits that the user issued, is assigned to or has a lock in. */
export const selectMyPermits = createSelector([selectMyViews], listPermits);

export const selectStoppedPermits = createSelector([selectMyPermits], permits =>
  permits.filter(permit => permit.stopWorkReason !== undefined),
);

export const selectOpenPermitsAtPoint = createSelector(
  [selectOpenViews, selectIdArgument],
  (views, pointId) =>
    listPermits(
      views.filter(view => view.points?.some(row => row.pointId === pointId)),
    ),
);

export const selectOpenPermitsForEquipment = createSelector(
  [selectOpenPermits, selectIdArgument],
  (permits, equipmentId) =>
    permits.filter(permit => permit.equipmentId === equipmentId),
);

export const selectNextStep = createSelector(
  [selectPermit, selectPermitPoints, selectUserId],
  (permit, points, userId) =>
    permit && points && listRemainingSteps(permit, points, userId)[0],
);

/** `now` is in milliseconds since the epoch. */
export const selectMyTasks = createSelector(
  [
    selectMyViews,
    selectUserId,
    selectPermissions,
    (_state: RootState, now: number) => now,
  ],
  (views, userId, permissions, now) =>
    listTasks(views, { userId, permissions }, now),
);
