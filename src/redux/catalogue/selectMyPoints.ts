import type { CataloguePoint } from '../../domain/cataloguePoint';
import { selectMyViews } from '../permits/selectors';
import type { RootState } from '../types';
import { selectPoint } from './selectors';

/** The points of the user's open permits, none of which can be archived. Not memoised. */
export function selectMyPoints(state: RootState): CataloguePoint[] {
  return selectMyViews(state)
    .filter(view => view.permit.isOpen)
    .flatMap(view => view.points ?? [])
    .flatMap(row => selectPoint(state, row.pointId) ?? []);
}
