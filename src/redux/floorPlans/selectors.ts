import { createSelector } from '@reduxjs/toolkit';

import { sortNaturally } from '../../domain/naturalOrder';
import { isPlaced, type PlacedPoint } from '../../domain/planPosition';
import type { EnergyPoint, Equipment, FloorPlan } from '../../services/api';
import { isPointArchived } from '../catalogue/isPointArchived';
import {
  selectAllFloorPlans,
  selectCatalogue,
  selectEnergyPoint,
  selectFloorPlan,
  selectTestPoint,
} from '../catalogue/selectors';
import type { CatalogueTables } from '../catalogue/slice';
import {
  selectIdArgument,
  selectMyPermits,
  selectOpenPermits,
  selectPermitPoints,
} from '../permits/selectors';
import type { RootState } from '../types';

/** The matching energy points that are not archived, by code. */
function listPoints(
  catalogue: CatalogueTables,
  isMatch: (point: EnergyPoint) => boolean,
): EnergyPoint[] {
  const points = Object.values(catalogue.energyPoints).filter(
    point => isMatch(point) && !isPointArchived(catalogue, point),
  );
  return sortNaturally(points, point => point.code);
}

function isWithinLocation(
  { locations }: CatalogueTables,
  equipment: Equipment | undefined,
  ancestorId: string,
): boolean {
  let locationId = equipment?.locationId;
  while (locationId !== undefined && locationId !== ancestorId) {
    locationId = locations[locationId]?.parentId;
  }
  return locationId === ancestorId;
}

export const selectPlanPoints = createSelector(
  [selectCatalogue, selectIdArgument],
  (catalogue, planId): PlacedPoint[] =>
    listPoints(catalogue, point => point.planId === planId).filter(isPlaced),
);

/** The points at a location, or below it, that are on no plan. */
export const selectUnplacedPoints = createSelector(
  [selectCatalogue, selectIdArgument],
  (catalogue, locationId) =>
    listPoints(
      catalogue,
      point =>
        point.planId === undefined &&
        isWithinLocation(
          catalogue,
          catalogue.equipment[point.equipmentId],
          locationId,
        ),
    ),
);

export const selectSitePoints = createSelector(
  [selectCatalogue, (_state: RootState, siteId?: string) => siteId],
  (catalogue, siteId) =>
    listPoints(
      catalogue,
      point => catalogue.equipment[point.equipmentId]?.siteId === siteId,
    ),
);

/** The plans at the equipment's site. Those of its own location come first. */
export const selectEquipmentPlans = createSelector(
  [selectCatalogue, selectAllFloorPlans, selectIdArgument],
  ({ equipment, locations }, plans, equipmentId) => {
    const { siteId, locationId } = equipment[equipmentId] ?? {};
    const sitePlans = plans.filter(
      plan => locations[plan.locationId]?.siteId === siteId,
    );
    return [
      ...sitePlans.filter(plan => plan.locationId === locationId),
      ...sitePlans.filter(plan => plan.locationId !== locationId),
    ];
  },
);

/** The energy point whose marker stands for `pointId`, which may be a test point's. */
export function selectMarkerPoint(
  state: RootState,
  pointId: string | undefined,
): EnergyPoint | undefined {
  const energyPointId = selectTestPoint(state, pointId)?.energyPointId;
  return selectEnergyPoint(state, energyPointId ?? pointId);
}

export function selectPointPlan(
  state: RootState,
  pointId: string | undefined,
): FloorPlan | undefined {
  return selectFloorPlan(state, selectMarkerPoint(state, pointId)?.planId);
}

/** The plan of the permit's first point that has one. */
export function selectPermitPlan(
  state: RootState,
  permitId: string | undefined,
): FloorPlan | undefined {
  const placedRow = selectPermitPoints(state, permitId)?.find(row =>
    selectPointPlan(state, row.energyPointId),
  );
  return selectPointPlan(state, placedRow?.energyPointId);
}

/** The plan of the user's newest permit, else that of any open permit, else the first by name. */
export function selectDefaultPlan(state: RootState): FloorPlan | undefined {
  const permit = [...selectMyPermits(state), ...selectOpenPermits(state)].find(
    ({ id, isOpen }) => isOpen && selectPermitPlan(state, id),
  );
  return selectPermitPlan(state, permit?.id) ?? selectAllFloorPlans(state)[0];
}
