import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { useCachedImage } from '../hooks/useCachedImage';

interface ThumbnailProps {
  url?: string;
  /** Displayed without `url`, and until the image is available. */
  fallback: ReactElement;
  size?: number;
}

/** A decorative square image at the start of a row. */
export function Thumbnail({
  url,
  fallback,
  size = 44,
}: ThumbnailProps): ReactElement {
  const { uri } = useCachedImage(url, 'thumbnail');
  if (!uri) {
    return fallback;
  }
  return (
    <Image
      // Without a key, a recycled row keeps its previous image while the next one decodes.
      key={uri}
      aria-hidden
      source={{ uri }}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
