import { shallowEqual } from 'react-redux';

import type { CataloguePoint } from '../domain/cataloguePoint';
import {
  selectEnergyPointTests,
  selectEquipmentEnergyPoints,
} from '../redux/catalogue/selectors';
import { useAppSelector } from '../redux/hooks';

/** Lists each energy point of `equipmentId`, followed by its test points. */
export function useEquipmentPoints(equipmentId: string): CataloguePoint[] {
  return useAppSelector(
    state =>
      selectEquipmentEnergyPoints(state, equipmentId).flatMap(point => [
        point,
        ...selectEnergyPointTests(state, point.id),
      ]),
    shallowEqual,
  );
}
