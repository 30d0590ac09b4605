export const EDGE_ZONE_HEIGHT = 64;

const EDGE_SPEED_PER_MS = 0.6;
const MAX_EDGE_PENETRATION = 2;
const MIN_SCROLL_TRANSLATION = 16;

/** Returns the index of the row at `offset` from the top of the first row, or -1. */
export function findRowIndex(
  rowHeights: readonly number[],
  offset: number,
): number {
  let rowBottom = 0;
  return rowHeights.findIndex(height => {
    rowBottom += height;
    return offset >= 0 && offset < rowBottom;
  });
}

/**
 * Returns the index of the row boundary nearest to `cardOffset`. `rowHeights` excludes the dragged
 * row, so the result is independent of the placeholder and cannot oscillate between unequal rows.
 */
export function findDropIndex(
  rowHeights: readonly number[],
  cardOffset: number,
): number {
  let rowTop = 0;
  for (const [index, height] of rowHeights.entries()) {
    if (cardOffset < rowTop + height / 2) {
      return index;
    }
    rowTop += height;
  }
  return rowHeights.length;
}

/**
 * Returns the scroll velocity in points per millisecond. Only the edge that the pointer has moved
 * towards scrolls, so a row that starts in an edge zone can be dragged sideways.
 */
export function getEdgeScrollVelocity(
  pointerY: number,
  translationY: number,
  viewportHeight: number,
): number {
  const edgeDistance = translationY < 0 ? pointerY : viewportHeight - pointerY;
  if (
    edgeDistance >= EDGE_ZONE_HEIGHT ||
    Math.abs(translationY) < MIN_SCROLL_TRANSLATION
  ) {
    return 0;
  }
  const penetration = Math.min(
    1 - edgeDistance / EDGE_ZONE_HEIGHT,
    MAX_EDGE_PENETRATION,
  );
  return Math.sign(translationY) * EDGE_SPEED_PER_MS * penetration ** 2;
}
