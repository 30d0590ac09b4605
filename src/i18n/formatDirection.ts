import { roundDirection, type Direction } from '../domain/direction';
import { i18n } from '.';
import { formatReading, joinDetails } from './format';

const yawKeys = { negative: 'left', zero: 'ahead', positive: 'right' } as const;
const pitchKeys = { negative: 'down', zero: 'level', positive: 'up' } as const;

function formatAngle(
  angle: number,
  keys: typeof yawKeys | typeof pitchKeys,
): string {
  if (angle === 0) {
    return i18n.t(`panorama.direction.${keys.zero}`);
  }
  return i18n.t(
    `panorama.direction.${angle < 0 ? keys.negative : keys.positive}`,
    {
      angle: formatReading(Math.abs(angle)),
    },
  );
}

/** "32.5° right · 4° down" */
export function formatDirection(direction: Direction): string {
  const { yaw, pitch } = roundDirection(direction);
  return joinDetails(formatAngle(yaw, yawKeys), formatAngle(pitch, pitchKeys));
}
