import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarkerState } from '../services/api';
import { markerAppearances } from '../theme/markers';
import { Badge } from './Badge';

interface MarkerBadgeProps {
  state: MarkerState;
  isLive: boolean;
}

export function MarkerBadge({ state, isLive }: MarkerBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = markerAppearances[state];
  return (
    <Badge
      label={t(`common.markerStates.${state}`)}
      tone={tone}
      icon={isLive ? icon : `${icon}-outline`}
      isOutlined={!isLive}
    />
  );
}
