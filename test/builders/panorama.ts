import type { Panorama } from '../../src/services/api';
import { buildId, ids } from './ids';

export function buildPanorama(overrides: Partial<Panorama> = {}): Panorama {
  return {
    id: buildId(900_360),
    locationId: ids.site,
    name: 'Pump aisle',
    imageUrl: `/media/${buildId(900_361)}`,
    version: 1,
    ...overrides,
  };
}
