import { selectEquipmentEnergyPoints } from '../redux/catalogue/selectors';
import { useAppSelector } from '../redux/hooks';

/**
 * Lists the equipment's unarchived energy points that `steps` do not lock, such as one added
 * after the tree was published. Empty `steps` have not been downloaded yet, and omit nothing.
 */
export function useOmittedPointCodes(
  equipmentId: string,
  steps: readonly { pointId: string }[],
): string[] {
  const energyPoints = useAppSelector(state =>
    selectEquipmentEnergyPoints(state, equipmentId),
  );
  if (steps.length === 0) {
    return [];
  }
  const stepPointIds = new Set(steps.map(step => step.pointId));
  return energyPoints
    .filter(point => !point.archived && !stepPointIds.has(point.id))
    .map(point => point.code);
}
