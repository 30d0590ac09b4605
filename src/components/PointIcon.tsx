import type { ReactElement } from 'react';

import type { CataloguePoint } from '../domain/cataloguePoint';
import type { PermitPoint } from '../services/api';
import { EnergyTypeIcon } from './EnergyTypeIcon';
import { IconCircle } from './IconCircle';
import { Thumbnail } from './Thumbnail';

interface PointIconProps {
  point: CataloguePoint | PermitPoint;
}

/** The photo or energy type of an energy point or lock step; a gauge for a test point or test step. */
export function PointIcon({ point }: PointIconProps): ReactElement {
  if ('device' in point || point.kind === 'lock') {
    return (
      <Thumbnail
        url={point.photoUrl}
        fallback={<EnergyTypeIcon energyType={point.energyType} />}
      />
    );
  }
  return <IconCircle icon="speedometer-outline" tone="neutral" />;
}
