import type { ReactElement } from 'react';

import type { Panorama } from '../../services/api';
import { IconCircle } from '../IconCircle';
import { Thumbnail } from '../Thumbnail';

export function PanoramaThumbnail({
  panorama,
}: {
  panorama: Panorama;
}): ReactElement {
  return (
    <Thumbnail
      url={panorama.imageUrl}
      fallback={<IconCircle icon="globe-outline" />}
    />
  );
}
