import { createSelector } from '@reduxjs/toolkit';

import { selectOpenViews, selectPermit, selectPermitPoints } from './selectors';

/** Other open permits with a lock on the permit's equipment or on any of its points. */
export const selectOverlappingPermits = createSelector(
  [selectOpenViews, selectPermit, selectPermitPoints],
  (views, ownPermit, ownPoints) => {
    const ownPointIds = new Set(ownPoints?.map(point => point.pointId));
    return views
      .filter(
        ({ permit }) => permit.id !== ownPermit?.id && permit.lockCount > 0,
      )
      .filter(
        ({ permit, points }) =>
          permit.equipmentId === ownPermit?.equipmentId ||
          points?.some(
            point => point.locks?.length && ownPointIds.has(point.pointId),
          ),
      )
      .map(({ permit }) => permit);
  },
);
