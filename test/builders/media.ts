import type { PickedImage } from '../../src/device/ImagePicker';
import type { Media } from '../../src/services/api';
import { buildId } from './ids';

export function buildMedia(overrides: Partial<Media> = {}): Media {
  return {
    url: `/media/${buildId(900)}`,
    widthPx: 4000,
    heightPx: 2000,
    ...overrides,
  };
}

export function buildPickedImage(
  overrides: Partial<PickedImage> = {},
): PickedImage {
  const uri = 'file:///picked.jpg';
  return {
    uri,
    byteCount: 2_000_000,
    formValue: { uri, name: 'picked.jpg', type: 'image/jpeg' },
    ...overrides,
  };
}
