import { useMemo, useState } from 'react';

import {
  ALL_POINTS,
  OPEN_PERMITS,
  selectPlanPermitViews,
  selectScopePoints,
  type PlanScope,
} from '../../redux/floorPlans/markerSelectors';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import type { FloorPlan } from '../../services/api';

/**
 * Applies `requestedFilter` unless it names a permit that has closed or is not on `plan`. The
 * default is the open permits, if that displays a point and includes the highlighted one.
 */
export function usePlanScope(
  plan: FloorPlan,
  requestedFilter: string | undefined,
  highlightedPointId: string | undefined,
): PlanScope {
  const store = useAppStore();
  const [defaultFilter] = useState(() => {
    const points = selectScopePoints(store.getState(), {
      plan,
      filter: OPEN_PERMITS,
    });
    return points.some(
      ({ id }) => !highlightedPointId || id === highlightedPointId,
    )
      ? OPEN_PERMITS
      : ALL_POINTS;
  });
  const filter = useAppSelector(state => {
    const permitIds = selectPlanPermitViews(state, plan).map(
      view => view.permit.id,
    );
    const filters = [ALL_POINTS, OPEN_PERMITS, ...permitIds];
    return filters.find(value => value === requestedFilter) ?? defaultFilter;
  });
  return useMemo(() => ({ plan, filter }), [plan, filter]);
}
