import type { PlacedPoint } from '../../src/domain/planPosition';
import type { FloorPlan } from '../../src/services/api';
import { buildEnergyPoint } from './catalogue';
import { buildId, ids } from './ids';

export function buildFloorPlan(overrides: Partial<FloorPlan> = {}): FloorPlan {
  return {
    id: buildId(900),
    locationId: ids.site,
    name: 'Pump house',
    imageUrl: `/media/${buildId(901)}`,
    widthPx: 1000,
    heightPx: 1000,
    isReviewRequired: false,
    version: 1,
    ...overrides,
  };
}

export function buildPlacedPoint(
  overrides: Partial<PlacedPoint> = {},
): PlacedPoint {
  return {
    ...buildEnergyPoint(),
    planId: buildFloorPlan().id,
    planX: 0.25,
    planY: 0.25,
    ...overrides,
  };
}
