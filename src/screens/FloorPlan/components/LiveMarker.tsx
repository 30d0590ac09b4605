import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatClusterLabel,
  MarkerBody,
  SYMBOL_DIAMETER,
} from '../../../components/plan/MarkerBody';
import type { MarkerProps } from '../../../components/plan/MarkerLayer';
import { PressableScale } from '../../../components/PressableScale';
import { StateMarker } from '../../../components/StateMarker';
import { formatMarkerState } from '../../../i18n/formatMarkerState';
import { selectWorstState } from '../../../redux/floorPlans/markerSelectors';
import { useAppSelector } from '../../../redux/hooks';
import type { ScopeProps } from '../types';

interface LiveMarkerProps extends MarkerProps, ScopeProps {
  isHighlighted: boolean;
}

/** Subscribes to its own state, so that a live update renders no other marker. */
export function LiveMarker({
  cluster,
  scope,
  isLive,
  isHighlighted,
  onPress,
}: LiveMarkerProps): ReactElement {
  const { t } = useTranslation();
  const markerState = useAppSelector(state =>
    selectWorstState(state, scope, cluster.points),
  );
  const label = t('floorPlan.markerLabel', {
    count: cluster.points.length,
    label: formatClusterLabel(cluster),
    state: formatMarkerState(markerState, isLive),
  });

  return (
    <PressableScale label={label} onPress={onPress}>
      <MarkerBody cluster={cluster} isHighlighted={isHighlighted}>
        <StateMarker
          state={markerState}
          isLive={isLive}
          size={SYMBOL_DIAMETER}
        />
      </MarkerBody>
    </PressableScale>
  );
}
