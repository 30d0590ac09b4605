import { z } from 'zod';

import type { EnergyPoint, PlanPosition } from '../services/api';
import type { Vector } from './planGeometry';

export type PlacedPoint = EnergyPoint & PlanPosition;

const fractionSchema = z.number().min(0).max(1);

export const planPositionSchema = z
  .object({ planId: z.string(), planX: fractionSchema, planY: fractionSchema })
  .nullable();

/** The server sets the three plan fields together. */
export function isPlaced(point: EnergyPoint): point is PlacedPoint {
  return point.planId !== undefined;
}

export function getPlanPosition(point?: EnergyPoint): PlanPosition | null {
  return point && isPlaced(point)
    ? { planId: point.planId, planX: point.planX, planY: point.planY }
    : null;
}

export function toVector({ planX, planY }: PlanPosition): Vector {
  return { x: planX, y: planY };
}

/** Rounds to four decimals, which is less than a pixel of the largest rendition. */
export function toPlanPosition(planId: string, { x, y }: Vector): PlanPosition {
  return { planId, planX: Number(x.toFixed(4)), planY: Number(y.toFixed(4)) };
}
