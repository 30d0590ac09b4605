import {
  MAX_ZOOM,
  scaleSize,
  ZOOM_LEVELS,
  type Size,
  type Vector,
} from './planGeometry';
import { toVector, type PlacedPoint } from './planPosition';

/** The points that one marker stands for. */
export interface Cluster {
  /** The mean of the points' positions. */
  position: Vector;
  points: [PlacedPoint, ...PlacedPoint[]];
}

export interface ClusterSizes {
  /** The displayed size of the image at zoom 1. */
  image: Size;
  /** The space that a marker and its label take. */
  marker: Size;
}

function mergeClusters(first: Cluster, second: Cluster): Cluster {
  const points: Cluster['points'] = [...first.points, ...second.points];
  const weight = second.points.length / points.length;
  return {
    position: {
      x: first.position.x + (second.position.x - first.position.x) * weight,
      y: first.position.y + (second.position.y - first.position.y) * weight,
    },
    points,
  };
}

/** Groups `points` so that no two markers overlap at `zoom` or above. */
export function clusterPoints(
  points: readonly PlacedPoint[],
  { image, marker }: ClusterSizes,
  zoom: number,
): Cluster[] {
  const { width, height } = scaleSize(image, zoom);
  const clusters: Cluster[] = [];

  function addCluster(cluster: Cluster): void {
    const overlapping = clusters.find(
      ({ position }) =>
        Math.abs(position.x - cluster.position.x) * width < marker.width &&
        Math.abs(position.y - cluster.position.y) * height < marker.height,
    );
    if (overlapping) {
      clusters.splice(clusters.indexOf(overlapping), 1);
      // The merged cluster has a new position, where it may overlap another.
      addCluster(mergeClusters(overlapping, cluster));
    } else {
      clusters.push(cluster);
    }
  }

  for (const point of points) {
    addCluster({ position: toVector(point), points: [point] });
  }
  return clusters;
}

/** The first zoom level above `zoom` that splits `cluster`, or undefined if none does. */
export function findSplitZoom(
  cluster: Cluster,
  sizes: ClusterSizes,
  zoom: number,
): number | undefined {
  return ZOOM_LEVELS.find(
    level =>
      level > zoom && clusterPoints(cluster.points, sizes, level).length > 1,
  );
}

/** The first zoom level at which `point` shares its marker with as few others as it can. */
export function findUnclusteredZoom(
  point: PlacedPoint,
  points: readonly PlacedPoint[],
  sizes: ClusterSizes,
): number {
  function countMembers(zoom: number): number | undefined {
    return clusterPoints(points, sizes, zoom).find(cluster =>
      cluster.points.includes(point),
    )?.points.length;
  }
  const minMemberCount = countMembers(MAX_ZOOM);
  return (
    ZOOM_LEVELS.find(level => countMembers(level) === minMemberCount) ??
    MAX_ZOOM
  );
}
