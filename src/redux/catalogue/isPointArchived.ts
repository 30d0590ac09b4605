import type { CataloguePoint } from '../../domain/cataloguePoint';
import type { CatalogueTables } from './slice';

/** Archiving a parent archives the points below it without setting their `archived` field. */
export function isPointArchived(
  catalogue: CatalogueTables,
  point: CataloguePoint,
): boolean {
  if (point.archived) {
    return true;
  }
  if ('equipmentId' in point) {
    return catalogue.equipment[point.equipmentId]?.archived ?? false;
  }
  const energyPoint = catalogue.energyPoints[point.energyPointId];
  return energyPoint !== undefined && isPointArchived(catalogue, energyPoint);
}
