import {
  selectMyPermits,
  selectOpenPermitsAtPoint,
} from '../../redux/permits/selectors';
import type { RootState } from '../../redux/types';
import type { Permit } from '../../services/api';

/** Selects the open permits that contain `pointId` and involve the current user. */
export function selectMatchingPermits(
  state: RootState,
  pointId: string,
): Permit[] {
  const myPermitIds = new Set(selectMyPermits(state).map(permit => permit.id));
  return selectOpenPermitsAtPoint(state, pointId).filter(permit =>
    myPermitIds.has(permit.id),
  );
}
