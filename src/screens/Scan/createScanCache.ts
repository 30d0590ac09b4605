import type { ScanCache } from '../../domain/resolveScan';
import { toPointReference } from '../../domain/tagRecord';
import { isPointArchived } from '../../redux/catalogue/isPointArchived';
import {
  selectCatalogue,
  selectIsCatalogueLoaded,
  selectScannablePoint,
} from '../../redux/catalogue/selectors';
import { selectPermitPoints } from '../../redux/permits/selectors';
import type { RootState } from '../../redux/types';
import { selectMatchingPermits } from './selectMatchingPermits';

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
