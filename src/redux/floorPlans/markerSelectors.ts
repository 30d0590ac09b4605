import { createSelector } from '@reduxjs/toolkit';

import {
  getWorstMarkerState,
  type PermitWithPoints,
  type PointView,
} from '../../domain/permitView';
import type { PlacedPoint } from '../../domain/planPosition';
import type { EnergyPoint, FloorPlan, MarkerState } from '../../services/api';
import { selectCatalogue } from '../catalogue/selectors';
import { collectMarkerStates } from '../permits/lockSelectors';
import { selectOpenViews } from '../permits/selectors';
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

/** The open permits that have a point on the plan, or their equipment at its location. */
export const selectPlanPermitViews = createSelector(
  [
    selectOpenViews,
    selectCatalogue,
    (_state: RootState, plan: FloorPlan) => plan,
  ],
  (views, { equipment, energyPoints }, plan) =>
    views.filter(
      ({ permit, points }) =>
        equipment[permit.equipmentId]?.locationId === plan.locationId ||
        points?.some(row => energyPoints[row.pointId]?.planId === plan.id),
    ),
);

const selectScopeViews = createSelector(
  [
    (state: RootState, scope: PlanScope) =>
      selectPlanPermitViews(state, scope.plan),
    selectFilter,
  ],
  (views, filter): PermitWithPoints[] =>
    filter === ALL_POINTS || filter === OPEN_PERMITS
      ? views
      : views.filter(view => view.permit.id === filter),
);

const selectScopeStates = createSelector(
  [selectScopeViews],
  collectMarkerStates,
);

/** The worst state among `points`. A point in no open permit has no lock. */
export function selectWorstState(
  state: RootState,
  scope: PlanScope,
  points: readonly EnergyPoint[],
): MarkerState {
  const markerStates = selectScopeStates(state, scope);
  return points
    .map(point => markerStates.get(point.id) ?? 'unlocked')
    .reduce((worst, markerState) => getWorstMarkerState(worst, markerState));
}

/** The plan's points that pass the filter. Compare results with shallowEqual. */
export function selectScopePoints(
  state: RootState,
  scope: PlanScope,
): PlacedPoint[] {
  const points = selectPlanPoints(state, scope.plan.id);
  const markerStates = selectScopeStates(state, scope);
  return scope.filter === ALL_POINTS
    ? points
    : points.filter(point => markerStates.has(point.id));
}

/** The points that pass the filter but are not on the plan. Compare results with shallowEqual. */
export function selectMissingPoints(
  state: RootState,
  scope: PlanScope,
): EnergyPoint[] {
  const { plan, filter } = scope;
  const { energyPoints } = selectCatalogue(state);
  const points = new Set(
    filter === ALL_POINTS ? selectUnplacedPoints(state, plan.locationId) : [],
  );
  for (const pointId of selectScopeStates(state, scope).keys()) {
    const point = energyPoints[pointId];
    if (point && point.planId !== plan.id) {
      points.add(point);
    }
  }
  return [...points];
}

/** A failed test at the energy point that has a reading. Its other tests fail without one. */
export function selectFailedReading(
  state: RootState,
  scope: PlanScope,
  energyPointId: string,
): PointView | undefined {
  return selectScopeViews(state, scope)
    .map(view =>
      view.points?.find(
        row =>
          row.state === 'failed' &&
          row.energyPointId === energyPointId &&
          row.measuredValue !== undefined,
      ),
    )
    .find(Boolean);
}

/** The displayed points in `markerState`. Compare results with shallowEqual. */
export function selectPointsInState(
  state: RootState,
  scope: PlanScope,
  markerState: MarkerState,
): PlacedPoint[] {
  const markerStates = selectScopeStates(state, scope);
  return selectScopePoints(state, scope).filter(
    point => (markerStates.get(point.id) ?? 'unlocked') === markerState,
  );
}
