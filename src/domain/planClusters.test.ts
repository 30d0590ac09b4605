import { buildId } from '../../test/builders';
import { buildPlacedPoint } from '../../test/builders/floorPlan';
import {
  clusterPoints,
  findSplitZoom,
  findUnclusteredZoom,
} from './planClusters';
import { ZOOM_LEVELS } from './planGeometry';

const sizes = {
  image: { width: 400, height: 400 },
  marker: { width: 72, height: 60 },
};

function buildPoints(positions: number[][]) {
  return positions.map(([planX, planY], index) =>
    buildPlacedPoint({ id: buildId(index), planX, planY }),
  );
}

/** 25 dp apart at zoom 1. */
const neighbours = buildPoints([
  [0.5, 0.5],
  [0.5625, 0.5],
]);

it('keeps distant points apart', () => {
  const points = buildPoints([
    [0.1, 0.1],
    [0.9, 0.1],
  ]);

  expect(clusterPoints(points, sizes, 1)).toHaveLength(2);
});

it('merges overlapping markers at their mean position', () => {
  expect(clusterPoints(neighbours, sizes, 1)).toEqual([
    { position: { x: 0.53125, y: 0.5 }, points: neighbours },
  ]);
});

it('finds the zoom that splits a cluster', () => {
  const [cluster] = clusterPoints(neighbours, sizes, 1);

  expect(findSplitZoom(cluster, sizes, 1)).toBe(4);
});

it('finds no zoom that splits points at one position', () => {
  const [cluster] = clusterPoints(
    buildPoints([
      [0.5, 0.5],
      [0.5, 0.5],
    ]),
    sizes,
    1,
  );

  expect(findSplitZoom(cluster, sizes, 1)).toBeUndefined();
});

it('finds the zoom at which a point has its own marker', () => {
  expect(findUnclusteredZoom(neighbours[0], neighbours, sizes)).toBe(4);
});

describe.each(ZOOM_LEVELS)('500 points at zoom %d', zoom => {
  const points = buildPoints(
    Array.from({ length: 500 }, (_, index) => [
      Math.sin(index) ** 2,
      Math.sin(index * index) ** 2,
    ]),
  );
  const clusters = clusterPoints(points, sizes, zoom);

  it('puts each point in exactly one cluster', () => {
    const clusteredIds = clusters.flatMap(cluster =>
      cluster.points.map(point => point.id),
    );

    expect(clusteredIds.sort()).toEqual(points.map(point => point.id));
  });

  it('has no overlapping markers', () => {
    const overlapping = clusters.filter(first =>
      clusters.some(
        second =>
          first !== second &&
          Math.abs(first.position.x - second.position.x) * 400 * zoom < 72 &&
          Math.abs(first.position.y - second.position.y) * 400 * zoom < 60,
      ),
    );

    expect(overlapping).toEqual([]);
  });
});
