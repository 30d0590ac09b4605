import { createSelector } from '@reduxjs/toolkit';
import {
  selectCatalogue,
  selectIsCatalogueLoaded,
} from '../catalogue/selectors';
import { selectHasValidSnapshot } from '../live/selectors';
import { selectMyPermits, selectPermitPoints } from '../permits/selectors';
import { selectIsOnline } from '../sync/selectors';
import type { RootState } from '../types';

export type OfflineReadiness = 'ready' | 'downloading' | 'incomplete';

/** The permits whose images are prefetched. */
export const selectOfflinePermits = createSelector([selectMyPermits], permits =>
  permits.filter(permit => permit.isOpen),
);

/** The photos of a permit's points, and the plans that they are placed on. */
const selectImageUrls = createSelector(
  [selectPermitPoints, selectCatalogue],
  (points = [], { energyPoints, floorPlans }) => {
    const urls = points.flatMap(({ pointId, photoUrl }) => {
      const planId = energyPoints[pointId]?.planId;
      return [photoUrl, planId && floorPlans[planId]?.imageUrl];
    });
    return [...new Set(urls)].filter(url => url !== undefined);
  },
);

export const selectMissingImageUrls = createSelector(
  [selectImageUrls, (state: RootState) => state.offlineUse.imageStatuses],
  (urls, imageStatuses) => urls.filter(url => imageStatuses[url] !== 'cached'),
);

export function selectOfflineReadiness(
  state: RootState,
  permitId: string,
): OfflineReadiness {
  const { hasCacheSaveFailed, imageStatuses, savedPermitIds } =
    state.offlineUse;
  const missingUrls = selectMissingImageUrls(state, permitId);
  if (
    hasCacheSaveFailed ||
    missingUrls.some(url => imageStatuses[url] === 'failed')
  ) {
    return 'incomplete';
  }
  if (
    missingUrls.length === 0 &&
    savedPermitIds.includes(permitId) &&
    selectIsCatalogueLoaded(state) &&
    selectHasValidSnapshot(state, permitId)
  ) {
    return 'ready';
  }
  return selectIsOnline(state) ? 'downloading' : 'incomplete';
}
