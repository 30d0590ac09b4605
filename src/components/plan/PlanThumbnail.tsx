import type { ReactElement } from 'react';

import type { FloorPlan } from '../../services/api';
import { IconCircle } from '../IconCircle';
import { Thumbnail } from '../Thumbnail';

export function PlanThumbnail({ plan }: { plan: FloorPlan }): ReactElement {
  return (
    <Thumbnail
      url={plan.imageUrl}
      fallback={<IconCircle icon="map-outline" />}
    />
  );
}
