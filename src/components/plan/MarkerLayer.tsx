import {
  memo,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  findSplitZoom,
  findUnclusteredZoom,
  type Cluster,
  type ClusterSizes,
} from '../../domain/planClusters';
import { MIN_ZOOM, toViewportOffset } from '../../domain/planGeometry';
import { toVector, type PlacedPoint } from '../../domain/planPosition';
import { getMarkerSize, MARKER_DIAMETER } from './markerSize';
import { ZOOM_STEP } from './planGestures';
import type { PlanViewport } from './usePlanViewport';
import { useVisibleClusters } from './useVisibleClusters';

export interface MarkerProps {
  cluster: Cluster;
  onPress: () => void;
}

interface MarkerLayerProps {
  viewport: PlanViewport;
  points: readonly PlacedPoint[];
  /** On mount, the camera zooms to this point if a cluster hides it. */
  focusedPointId?: string;
  /** Memoise it and `onSelect`: a new function renders every marker again. */
  renderMarker: (props: MarkerProps) => ReactNode;
  /** Called for a pressed marker that zooming cannot split: one point, or several at one position. */
  onSelect?: (points: Cluster['points']) => void;
}

/** Clusters `points` for the current zoom, and positions a marker for each cluster in view. */
export function MarkerLayer({
  viewport,
  points,
  focusedPointId,
  renderMarker,
  onSelect,
}: MarkerLayerProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { image } = viewport.layout;
  const sizes = useMemo(
    (): ClusterSizes => ({ image, marker: getMarkerSize(points, fontScale) }),
    [image, points, fontScale],
  );
  const clusters = useVisibleClusters(points, sizes, viewport);

  const zoomToFocusedPoint = useEffectEvent(() => {
    const point = points.find(({ id }) => id === focusedPointId);
    const zoom = point ? findUnclusteredZoom(point, points, sizes) : MIN_ZOOM;
    if (point && zoom > MIN_ZOOM) {
      viewport.animateCamera({ ...toVector(point), zoom });
    }
  });
  useEffect(() => zoomToFocusedPoint(), []);

  const openCluster = useCallback(
    (cluster: Cluster) => {
      if (viewport.hasPanJustEnded()) {
        return;
      }
      const { zoom } = viewport.getCamera();
      const splitZoom = findSplitZoom(cluster, sizes, zoom);
      if (splitZoom === undefined) {
        onSelect?.(cluster.points);
      } else {
        viewport.animateCamera({
          ...cluster.position,
          zoom: Math.max(splitZoom, zoom * ZOOM_STEP),
        });
      }
    },
    [viewport, sizes, onSelect],
  );

  return clusters.map(cluster => (
    <PositionedMarker
      key={cluster.points[0].id}
      cluster={cluster}
      width={sizes.marker.width}
      viewport={viewport}
      renderMarker={renderMarker}
      onPress={openCluster}
    />
  ));
}

interface PositionedMarkerProps extends Pick<
  MarkerLayerProps,
  'viewport' | 'renderMarker'
> {
  cluster: Cluster;
  width: number;
  onPress: (cluster: Cluster) => void;
}

const PositionedMarker = memo(function PositionedMarker({
  cluster,
  width,
  viewport: { camera, layout },
  renderMarker,
  onPress,
}: PositionedMarkerProps): ReactElement {
  const { position } = cluster;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toViewportOffset(position, camera.get(), layout);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View
      style={[styles.marker, { width, left: -width / 2 }, positionStyle]}
    >
      {renderMarker({ cluster, onPress: () => onPress(cluster) })}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -MARKER_DIAMETER / 2,
    pointerEvents: 'box-none',
  },
});
