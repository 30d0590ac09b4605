import { z } from 'zod';

import type { EnergyPoint, Hotspot } from '../services/api';
import type { Direction } from './direction';

export const hotspotSchema = z.object({
  panoramaId: z.string(),
  panoYaw: z.number(),
  panoPitch: z.number(),
});

export function getPointHotspot(point?: EnergyPoint): Hotspot | null {
  return hotspotSchema.safeParse(point).data ?? null;
}

export function createHotspot(
  panoramaId: string,
  direction: Direction,
): Hotspot {
  return { panoramaId, panoYaw: direction.yaw, panoPitch: direction.pitch };
}

export function getHotspotDirection(hotspot: Hotspot): Direction {
  return { yaw: hotspot.panoYaw, pitch: hotspot.panoPitch };
}

export type HotspotPoint = EnergyPoint & Hotspot;

/** The server sets the three hotspot fields together. */
export function hasHotspot(point: EnergyPoint): point is HotspotPoint {
  return point.panoramaId !== undefined;
}
