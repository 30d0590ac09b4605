import type { ScanCache } from '../../domain/resolveScan';
import { toPointReference } from '../../domain/tagRecord';
import { selectMatchingPermits } from '../permits/selectMatchingPermits';
import { selectPermitPoints } from '../permits/selectors';
import type { RootState } from '../types';
import { isPointArchived } from './isPointArchived';
import {
  selectCatalogue,
  selectIsCatalogueLoaded,
  selectScannablePoint,
} from './selectors';

export function createScanCache(state: RootState): ScanCache {
  return {
    isLoaded: selectIsCatalogueLoaded(state),
    findPoint(pointType, pointId) {
      const point = selectScannablePoint(state, pointId);
      return point && toPointReference(point).pointType === pointType
        ? { ...point, archived: isPointArchived(selectCatalogue(state), point) }
        : undefined;
    },
    findPermitPoints: permitId => selectPermitPoints(state, permitId),
    listMatchingPermits: pointId => selectMatchingPermits(state, pointId),
  };
}
