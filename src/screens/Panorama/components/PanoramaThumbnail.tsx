import type { ReactElement } from 'react';

import { IconCircle } from '../../../components/IconCircle';
import { Thumbnail } from '../../../components/Thumbnail';
import type { Panorama } from '../../../services/api';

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
