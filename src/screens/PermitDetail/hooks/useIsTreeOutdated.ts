import { selectEquipment } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { Permit } from '../../../services/api';

/** Whether a newer tree was published after the permit was saved. */
export function useIsTreeOutdated(permit: Permit): boolean {
  return useAppSelector(
    state =>
      (selectEquipment(state, permit.equipmentId)?.treeVersion ?? 0) >
      permit.treeVersion,
  );
}
