import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { formatClusterLabel } from '../../../components/plan/MarkerBody';
import {
  MarkerLayer,
  type MarkerProps,
} from '../../../components/plan/MarkerLayer';
import { PointSheet } from '../../../components/plan/PointSheet';
import { PositionMarker } from '../../../components/plan/PositionMarker';
import type { PlanViewport } from '../../../components/plan/usePlanViewport';
import { PressableScale } from '../../../components/PressableScale';
import type { Cluster } from '../../../domain/planClusters';
import type { PlacedPoint } from '../../../domain/planPosition';
import type { EnergyPoint } from '../../../services/api';
import type { PointDrag } from '../hooks/usePointDrag';

interface EditableMarkersProps {
  planId: string;
  viewport: PlanViewport;
  points: readonly PlacedPoint[];
  drag: PointDrag;
  isDisabled: boolean;
  onSelect: (point: EnergyPoint) => void;
}

export function EditableMarkers({
  planId,
  viewport,
  points,
  drag,
  isDisabled,
  onSelect,
}: EditableMarkersProps): ReactElement {
  const { t } = useTranslation();
  const [stackedPoints, setStackedPoints] = useState<Cluster['points']>();

  const selectPoints = useCallback(
    (selectedPoints: Cluster['points']) =>
      selectedPoints.length === 1
        ? onSelect(selectedPoints[0])
        : setStackedPoints(selectedPoints),
    [onSelect],
  );
  const renderMarker = useCallback(
    ({ cluster, onPress }: MarkerProps) => {
      const [point] = cluster.points;
      const isSingle = cluster.points.length === 1;
      return (
        <GestureDetector
          gesture={drag
            .createMarkerGesture(point)
            .enabled(isSingle && !isDisabled)}
        >
          <View collapsable={false}>
            <PressableScale
              label={
                isSingle
                  ? t('floorPlan.editor.move', { code: point.code })
                  : formatClusterLabel(cluster)
              }
              disabled={isDisabled}
              onPress={onPress}
            >
              <PositionMarker cluster={cluster} />
            </PressableScale>
          </View>
        </GestureDetector>
      );
    },
    [drag, isDisabled, t],
  );

  return (
    <>
      <MarkerLayer
        viewport={viewport}
        points={points}
        renderMarker={renderMarker}
        onSelect={selectPoints}
      />
      {stackedPoints && (
        <PointSheet
          title={t('floorPlan.list.samePosition')}
          points={stackedPoints}
          planId={planId}
          onSelect={onSelect}
          onClose={() => setStackedPoints(undefined)}
        />
      )}
    </>
  );
}
