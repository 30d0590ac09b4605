import { readFileSync } from 'node:fs';
import path from 'node:path';
import { roundDirection } from '../../src/domain/direction';
import { createHotspot } from '../../src/domain/hotspot';
import type { Panorama } from '../../src/services/api';
import type { ApiSession } from './ApiSession';
import type { Machine } from './createMachine';
import { uploadImage } from './images';
import { getDirection, positionsByPointCode } from './panorama/layout';

export function readPumpHouseImage(): Buffer {
  return readFileSync(path.join(__dirname, 'panorama/pumpHouse.jpg'));
}

/** Adds the pump house view to a location, with a hotspot for each point of `machines` that it shows. */
export async function seedPanorama(
  planner: ApiSession,
  locationId: string,
  machines: Machine[],
): Promise<Panorama> {
  const image = await uploadImage(planner, 'panorama', readPumpHouseImage());
  const panorama = await planner.post<Panorama>('/panoramas', {
    locationId,
    name: 'Pump aisle',
    imageUrl: image.url,
  });
  for (const point of machines.flatMap(machine => machine.points)) {
    const position = positionsByPointCode.get(point.code);
    if (position) {
      await planner.put(
        `/energy-points/${point.id}/hotspot`,
        createHotspot(panorama.id, roundDirection(getDirection(position))),
      );
    }
  }
  return panorama;
}
