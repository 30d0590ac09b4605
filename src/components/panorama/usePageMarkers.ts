import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { getHotspotDirection, type HotspotPoint } from '../../domain/hotspot';
import type { PageMarker } from '../../domain/panoramaProtocol';
import { usePointsWatch } from '../../hooks/useLiveWatch';
import { formatMarkerState } from '../../i18n/formatMarkerState';
import { formatPointName } from '../../i18n/formatPoint';
import { useAppSelector } from '../../redux/hooks';
import { selectMarkerState } from '../../redux/permits/markerSelectors';

/** Subscribes to the live state of `points`, and returns a marker for each. */
export function usePageMarkers(
  points: HotspotPoint[],
  selectedPointId?: string,
): { markers: PageMarker[]; isLive: boolean } {
  const pointIds = useMemo(() => points.map(point => point.id), [points]);
  const { isLive } = usePointsWatch(pointIds);
  const markerStates = useAppSelector(
    state => pointIds.map(pointId => selectMarkerState(state, pointId)),
    shallowEqual,
  );

  const markers = useMemo(
    () =>
      points.map((point, index): PageMarker => {
        const name = formatPointName(point);
        const state = markerStates[index] ?? 'unlocked';
        const statusText = formatMarkerState(state, isLive);
        return {
          pointId: point.id,
          code: point.code,
          name,
          statusText,
          accessibleName: [point.code, name, statusText].join(', '),
          direction: getHotspotDirection(point),
          state,
          isLive,
          isSelected: point.id === selectedPointId,
        };
      }),
    [points, markerStates, isLive, selectedPointId],
  );
  return { markers, isLive };
}
