import type { Permit } from '../../services/api';
import type { RootState } from '../types';
import { selectMyPermits, selectOpenPermitsAtPoint } from './selectors';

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
