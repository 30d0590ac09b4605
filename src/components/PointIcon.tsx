import type { ReactElement } from 'react';

import type { EnergyPoint, PermitPoint, TestPoint } from '../services/api';
import { EnergyTypeIcon } from './EnergyTypeIcon';
import { IconCircle } from './IconCircle';

interface PointIconProps {
  point: EnergyPoint | TestPoint | PermitPoint;
}

/** The energy type of an energy point or lock step; a gauge for a test point or test step. */
export function PointIcon({ point }: PointIconProps): ReactElement {
  if ('device' in point || point.kind === 'lock') {
    return <EnergyTypeIcon energyType={point.energyType} />;
  }
  return <IconCircle icon="speedometer-outline" tone="neutral" />;
}
