import type { CataloguePoint } from '../../../domain/cataloguePoint';
import { useEquipmentPoints } from '../../../hooks/useEquipmentPoints';
import { isPointArchived } from '../../../redux/catalogue/isPointArchived';
import { selectCatalogue } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';

/** Lists the points of `equipmentId` that are not archived. */
export function useActivePoints(equipmentId: string): CataloguePoint[] {
  const catalogue = useAppSelector(selectCatalogue);
  return useEquipmentPoints(equipmentId).filter(
    point => !isPointArchived(catalogue, point),
  );
}
