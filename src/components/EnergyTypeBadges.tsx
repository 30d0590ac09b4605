import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EnergyType } from '../services/api';
import type { Tone } from '../theme/colors';
import { Badge } from './Badge';
import { BadgeGroup } from './BadgeGroup';
import { energyTypeIcons } from './EnergyTypeIcon';

interface EnergyTypeBadgesProps {
  energyTypes: readonly EnergyType[];
  tone?: Tone;
}

export function EnergyTypeBadges({
  energyTypes,
  tone,
}: EnergyTypeBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BadgeGroup>
      {energyTypes.map(energyType => (
        <Badge
          key={energyType}
          label={t(`common.energyTypes.${energyType}`)}
          icon={energyTypeIcons[energyType]}
          tone={tone}
        />
      ))}
    </BadgeGroup>
  );
}
