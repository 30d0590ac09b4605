import { shallowEqual } from 'react-redux';

import {
  selectEnergyPointTests,
  selectEquipmentEnergyPoints,
} from '../redux/catalogue/selectors';
import { useAppSelector } from '../redux/hooks';
import type { EnergyPoint, TestPoint } from '../services/api';

/** Lists each energy point of `equipmentId`, followed by its test points. */
export function useEquipmentPoints(
  equipmentId: string,
): (EnergyPoint | TestPoint)[] {
  return useAppSelector(
    state =>
      selectEquipmentEnergyPoints(state, equipmentId).flatMap(point => [
        point,
        ...selectEnergyPointTests(state, point.id),
      ]),
    shallowEqual,
  );
}
