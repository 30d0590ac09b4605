import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MarkerLayer,
  type MarkerProps,
} from '../../../components/plan/MarkerLayer';
import type { PlanViewport } from '../../../components/plan/usePlanViewport';
import type { Cluster } from '../../../domain/planClusters';
import { selectScopePoints } from '../../../redux/floorPlans/markerSelectors';
import { useAppSelector } from '../../../redux/hooks';
import type { ScopeProps } from '../types';
import { LiveMarker } from './LiveMarker';
import { LivePointSheet } from './LivePointSheet';

interface LiveMarkersProps extends ScopeProps {
  viewport: PlanViewport;
  highlightedPointId?: string;
}

export function LiveMarkers({
  scope,
  isLive,
  viewport,
  highlightedPointId,
}: LiveMarkersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useAppSelector(state => selectScopePoints(state, scope));
  const [stackedPoints, setStackedPoints] = useState<Cluster['points']>();

  const openPoints = useCallback(
    (selectedPoints: Cluster['points']) => {
      if (selectedPoints.length === 1) {
        navigation.navigate('PointDetail', { pointId: selectedPoints[0].id });
      } else {
        setStackedPoints(selectedPoints);
      }
    },
    [navigation],
  );
  const renderMarker = useCallback(
    (props: MarkerProps) => (
      <LiveMarker
        {...props}
        scope={scope}
        isLive={isLive}
        isHighlighted={props.cluster.points.some(
          ({ id }) => id === highlightedPointId,
        )}
      />
    ),
    [scope, isLive, highlightedPointId],
  );

  return (
    <>
      <MarkerLayer
        viewport={viewport}
        points={points}
        focusedPointId={highlightedPointId}
        renderMarker={renderMarker}
        onSelect={openPoints}
      />
      {stackedPoints && (
        <LivePointSheet
          scope={scope}
          isLive={isLive}
          title={t('floorPlan.list.samePosition')}
          points={points.filter(point =>
            stackedPoints.some(({ id }) => id === point.id),
          )}
          onClose={() => setStackedPoints(undefined)}
        />
      )}
    </>
  );
}
