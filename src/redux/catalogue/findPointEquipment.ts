import type { CataloguePoint } from '../../domain/cataloguePoint';
import type { Equipment } from '../../services/api';
import type { selectCatalogue } from './selectors';

export function findPointEquipment(
  catalogue: ReturnType<typeof selectCatalogue>,
  point: CataloguePoint,
): Equipment | undefined {
  const energyPoint =
    'energyPointId' in point
      ? catalogue.energyPoints[point.energyPointId]
      : point;
  return energyPoint && catalogue.equipment[energyPoint.equipmentId];
}
