import type { ScanCache } from '../../domain/resolveScan';
import {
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
    findPoint: (pointType, pointId) =>
      pointType === 'energy'
        ? selectEnergyPoint(state, pointId)
        : selectTestPoint(state, pointId),
    findPermitPoints: permitId => selectPermitPoints(state, permitId),
    listMatchingPermits: pointId => selectMatchingPermits(state, pointId),
  };
}
