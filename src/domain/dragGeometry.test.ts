import {
  findDropIndex,
  findRowIndex,
  getEdgeScrollVelocity,
} from './dragGeometry';

const rowHeights = [60, 300, 80];

it.each([
  [-1, -1],
  [0, 0],
  [60, 1],
  [359, 1],
  [360, 2],
  [440, -1],
])('finds the row at offset %d', (offset, expected) => {
  expect(findRowIndex(rowHeights, offset)).toBe(expected);
});

it.each([
  [-50, 0],
  [29, 0],
  [30, 1],
  [209, 1],
  [210, 2],
  [900, 3],
])(
  'drops a card at offset %d on the nearest row boundary',
  (offset, expected) => {
    expect(findDropIndex(rowHeights, offset)).toBe(expected);
  },
);

describe('getEdgeScrollVelocity', () => {
  it.each([
    ['is zero between the edge zones', 300, 100, 0],
    ['is negative at the top edge', 0, -100, -0.6],
    ['is lower inside the zone than at the edge', 568, 100, 0.15],
    ['has a maximum beyond the edge', 2000, 100, 2.4],
    ['is zero for a sideways drag in an edge zone', 590, 5, 0],
    ['is zero for a drag away from the edge', 570, -20, 0],
  ])('%s', (_name, pointerY, translationY, expected) => {
    expect(getEdgeScrollVelocity(pointerY, translationY, 600)).toBeCloseTo(
      expected,
    );
  });
});
