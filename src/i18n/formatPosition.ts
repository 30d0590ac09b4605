import type { Vector } from '../domain/planGeometry';
import { i18n } from './index';

/** "25% across, 75% down" */
export function formatPosition({ x, y }: Vector): string {
  return i18n.t('floorPlan.position', {
    x: Math.round(x * 100),
    y: Math.round(y * 100),
  });
}
