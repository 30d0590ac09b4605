import type { Size } from '../../domain/planGeometry';
import type { EnergyPoint } from '../../services/api';

export const MARKER_DIAMETER = 38;
export const LABEL_HEIGHT = 18;
export const MAX_LABEL_SCALE = 1.5;

const CHARACTER_WIDTH = 8.5;
const LABEL_PADDING = 14;
// The minimum holds a cluster's label. Past the maximum, a code is shortened in the middle.
const MIN_LABEL_WIDTH = 72;
const MAX_LABEL_WIDTH = 128;
const MARKER_GAP = 4;

/** The space that each marker needs for the longest code among `points`. */
export function getMarkerSize(
  points: readonly EnergyPoint[],
  fontScale: number,
): Size {
  const labelScale = Math.min(fontScale, MAX_LABEL_SCALE);
  const labelWidth = points.reduce(
    (width, { code }) =>
      Math.max(width, code.length * CHARACTER_WIDTH + LABEL_PADDING),
    MIN_LABEL_WIDTH,
  );
  return {
    width: Math.min(labelWidth, MAX_LABEL_WIDTH) * labelScale,
    height: MARKER_DIAMETER + LABEL_HEIGHT * labelScale + MARKER_GAP,
  };
}
