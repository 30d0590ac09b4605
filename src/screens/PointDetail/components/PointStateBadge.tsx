import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MarkerBadge } from '../../../components/MarkerBadge';
import { useCanReadAllPermits } from '../../../hooks/useCanReadAllPermits';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { usePointsWatch } from '../../../hooks/useLiveWatch';
import { formatMarkerState } from '../../../i18n/formatMarkerState';
import { useAppSelector } from '../../../redux/hooks';
import { selectMarkerState } from '../../../redux/permits/markerSelectors';

/** Subscribes to the energy point's live updates, and displays its worst state across open permits. */
export function PointStateBadge({
  energyPointId,
}: {
  energyPointId: string;
}): ReactElement | null {
  const { isLive } = usePointsWatch([energyPointId]);
  const defaultState = useCanReadAllPermits() ? 'unlocked' : undefined;
  const markerState = useAppSelector(
    state => selectMarkerState(state, energyPointId) ?? defaultState,
  );
  const isFocused = useIsFocused();
  useChangeAnnouncement(
    markerState && isFocused && isLive
      ? formatMarkerState(markerState, isLive)
      : undefined,
  );
  return markerState ? (
    <MarkerBadge state={markerState} isLive={isLive} />
  ) : null;
}
