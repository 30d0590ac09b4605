import type { ReactElement } from 'react';

import { MarkerBadge } from '../../../components/MarkerBadge';
import { usePointsWatch } from '../../../hooks/useLiveWatch';
import { useAppSelector } from '../../../redux/hooks';
import { selectMarkerState } from '../../../redux/permits/lockSelectors';

/** Subscribes to the energy point's live updates, and displays its worst state across open permits. */
export function PointStateBadge({
  energyPointId,
}: {
  energyPointId: string;
}): ReactElement {
  const { isLive } = usePointsWatch([energyPointId]);
  const markerState = useAppSelector(state =>
    selectMarkerState(state, energyPointId),
  );
  return <MarkerBadge state={markerState ?? 'unlocked'} isLive={isLive} />;
}
