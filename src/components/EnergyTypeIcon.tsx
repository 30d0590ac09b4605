import type { ReactElement } from 'react';

import type { EnergyType } from '../services/api';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

export const energyTypeIcons: Record<EnergyType, IconName> = {
  electrical: 'flash',
  pneumatic: 'speedometer',
  hydraulic: 'water',
  mechanical: 'cog',
  thermal: 'thermometer',
  chemical: 'flask',
  gravitational: 'arrow-down-circle',
  other: 'shapes',
};

interface EnergyTypeIconProps {
  energyType: EnergyType;
  size?: number;
}

export function EnergyTypeIcon({
  energyType,
  size,
}: EnergyTypeIconProps): ReactElement {
  return <IconCircle icon={energyTypeIcons[energyType]} size={size} />;
}
