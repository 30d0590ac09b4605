import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  getWorstMarkerState,
  type PermitWithPoints,
  type PointView,
} from '../../domain/permitView';
import type { PlacedPoint } from '../../domain/planPosition';
import type { EnergyPoint, FloorPlan, MarkerState } from '../../services/api';
import { selectCatalogue } from '../catalogue/selectors';
import type { CatalogueTables } from '../catalogue/slice';
import { collectMarkerStates } from '../permits/markerSelectors';
import { selectOpenViews } from '../permits/selectors';
import { STABLE_RESULT } from '../stableResult';
import type { RootState } from '../types';
import { selectPlanPoints, selectUnplacedPoints } from './selectors';

export const ALL_POINTS = 'allPoints';
export const OPEN_PERMITS = 'openPermits';

/** What a plan displays. Selectors are memoised by its identity. */
export interface PlanScope {
  plan: FloorPlan;
  /** ALL_POINTS, OPEN_PERMITS or the id of an open permit. */
  filter: string;
}

const selectFilter = (_state: RootState, scope: PlanScope): string =>
  scope.filter;

/** Memoised per permit, so that a live update examines only the one that changed. */
const isPermitOnPlan = weakMapMemoize(
  (
    { permit, points = [] }: PermitWithPoints,
    { equipment, energyPoints }: CatalogueTables,
    plan: FloorPlan,
  ): boolean =>
    equipment[permit.equipmentId]?.locationId === plan.locationId ||
    points.some(row => energyPoints[row.pointId]?.planId === plan.id),
);

/** The open permits that have a point on the plan, or their equipment at its location. */
export const selectPlanPermitViews = createSelector(
  [
    selectOpenViews,
    selectCatalogue,
    (_state: RootState, plan: FloorPlan) => plan,
  ],
  (views, catalogue, plan) =>
    views.filter(view => isPermitOnPlan(view, catalogue, plan)),
);

/** The rows of each permit that passes the filter. */
const selectScopeRowLists = createSelector(
  [
    (state: RootState, scope: PlanScope) =>
      selectPlanPermitViews(state, scope.plan),
    selectFilter,
  ],
  (views, filter) =>
    views
      .filter(({ permit }) =>
        [ALL_POINTS, OPEN_PERMITS, permit.id].includes(filter),
      )
      .map(view => view.points),
  STABLE_RESULT,
);

const selectScopeStates = createSelector(
  [selectScopeRowLists],
  collectMarkerStates,
);

/** The worst state among `points`. A point in no open permit has no lock. */
export function selectWorstState(
  state: RootState,
  scope: PlanScope,
  points: readonly [EnergyPoint, ...EnergyPoint[]],
): MarkerState {
  const markerStates = selectScopeStates(state, scope);
  return points.reduce<MarkerState>(
    (worst, point) =>
      getWorstMarkerState(worst, markerStates.get(point.id) ?? 'unlocked'),
    'tested',
  );
}

/** The plan's points that pass the filter. */
export const selectScopePoints = createSelector(
  [
    (state: RootState, scope: PlanScope) =>
      selectPlanPoints(state, scope.plan.id),
    selectScopeStates,
    selectFilter,
  ],
  (points, markerStates, filter) =>
    filter === ALL_POINTS
      ? points
      : points.filter(point => markerStates.has(point.id)),
  STABLE_RESULT,
);

export const selectPointsByState = createSelector(
  [selectScopePoints, selectScopeStates],
  (points, markerStates) => {
    const groups: Record<MarkerState, PlacedPoint[]> = {
      unlocked: [],
      locked: [],
      tested: [],
      failed: [],
    };
    for (const point of points) {
      groups[markerStates.get(point.id) ?? 'unlocked'].push(point);
    }
    return groups;
  },
);

/** The points that pass the filter but are not on the plan. */
export const selectMissingPoints = createSelector(
  [
    selectCatalogue,
    selectScopeStates,
    (state: RootState, { plan, filter }: PlanScope) =>
      filter === ALL_POINTS
        ? selectUnplacedPoints(state, plan.locationId)
        : undefined,
    (_state: RootState, scope: PlanScope) => scope.plan.id,
  ],
  ({ energyPoints }, markerStates, unplacedPoints, planId) => {
    const points = new Set(unplacedPoints);
    for (const pointId of markerStates.keys()) {
      const point = energyPoints[pointId];
      if (point && point.planId !== planId) {
        points.add(point);
      }
    }
    return [...points];
  },
  STABLE_RESULT,
);

/** A failed test at the energy point that has a reading. Its other tests fail without one. */
export function selectFailedReading(
  state: RootState,
  scope: PlanScope,
  energyPointId: string,
): PointView | undefined {
  return selectScopeRowLists(state, scope)
    .map(rows =>
      rows?.find(
        row =>
          row.state === 'failed' &&
          row.energyPointId === energyPointId &&
          row.measuredValue !== undefined,
      ),
    )
    .find(Boolean);
}
