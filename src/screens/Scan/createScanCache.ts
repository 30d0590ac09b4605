import type { ScanCache } from '../../domain/resolveScan';
import { isPointArchived } from '../../redux/catalogue/isPointArchived';
import {
  selectCatalogue,
  selectEnergyPoint,
  selectIsCatalogueLoaded,
  selectTestPoint,
} from '../../redux/catalogue/selectors';
import { selectPermitPoints } from '../../redux/permits/selectors';
import type { RootState } from '../../redux/types';
import { selectMatchingPermits } from './selectMatchingPermits';

export function createScanCache(state: RootState): ScanCache {
  return {
    isLoaded: selectIsCatalogueLoaded(state),
    findPoint(pointType, pointId) {
      const point =
        pointType === 'energy'
          ? selectEnergyPoint(state, pointId)
          : selectTestPoint(state, pointId);
      return (
        point && {
          ...point,
          archived: isPointArchived(selectCatalogue(state), point),
        }
      );
    },
    findPermitPoints: permitId => selectPermitPoints(state, permitId),
    listMatchingPermits: pointId => selectMatchingPermits(state, pointId),
  };
}
