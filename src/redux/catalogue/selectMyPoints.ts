import type { EnergyPoint, TestPoint } from '../../services/api';
import { selectMyViews } from '../permits/selectors';
import type { RootState } from '../types';
import { selectPoint } from './selectors';

/** The points of the user's open permits, none of which can be archived. Not memoised. */
export function selectMyPoints(state: RootState): (EnergyPoint | TestPoint)[] {
  return selectMyViews(state)
    .filter(view => view.permit.isOpen)
    .flatMap(view => view.points ?? [])
    .flatMap(row => selectPoint(state, row.pointId) ?? []);
}
