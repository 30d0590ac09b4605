import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clusterPoints,
  type Cluster,
  type ClusterSizes,
} from '../../domain/planClusters';
import {
  getZoomLevel,
  toViewportOffset,
  type Camera,
  type PlanLayout,
} from '../../domain/planGeometry';
import type { PlacedPoint } from '../../domain/planPosition';
import type { PlanViewport } from './usePlanViewport';

/** The distance of a pan, in dp, after which the set of mounted markers is updated. */
const UPDATE_DISTANCE = 96;
/** Markers are mounted this far outside the viewport, so that they are ready when panned in. */
const OVERSCAN = 144;

function roundCamera(camera: Camera, { image }: PlanLayout): Camera {
  'worklet';
  const zoom = getZoomLevel(camera.zoom);
  const stepX = UPDATE_DISTANCE / (image.width * zoom);
  const stepY = UPDATE_DISTANCE / (image.height * zoom);
  return {
    x: Math.round(camera.x / stepX) * stepX,
    y: Math.round(camera.y / stepY) * stepY,
    zoom,
  };
}

function isNearViewport(
  cluster: Cluster,
  camera: Camera,
  layout: PlanLayout,
): boolean {
  const { x, y } = toViewportOffset(cluster.position, camera, layout);
  const { width, height } = layout.viewport;
  return (
    x > -OVERSCAN &&
    x < width + OVERSCAN &&
    y > -OVERSCAN &&
    y < height + OVERSCAN
  );
}

/** Follows a rounded camera, so that a gesture causes a few renders instead of one per frame. */
export function useVisibleClusters(
  points: readonly PlacedPoint[],
  sizes: ClusterSizes,
  { camera, layout, getCamera }: PlanViewport,
): Cluster[] {
  const [initialCamera] = useState(() => roundCamera(getCamera(), layout));
  const [roundedCamera, setRoundedCamera] = useState(initialCamera);
  useAnimatedReaction(
    () => roundCamera(camera.get(), layout),
    (next, previous) => {
      const { x, y, zoom } = previous ?? initialCamera;
      if (next.x !== x || next.y !== y || next.zoom !== zoom) {
        scheduleOnRN(setRoundedCamera, next);
      }
    },
  );

  const clusters = useMemo(
    () => clusterPoints(points, sizes, roundedCamera.zoom),
    [points, sizes, roundedCamera.zoom],
  );
  return clusters.filter(cluster =>
    isNearViewport(cluster, roundedCamera, layout),
  );
}
