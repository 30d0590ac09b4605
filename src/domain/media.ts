import type { MediaKind, MediaRendition } from '../services/api';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The server enforces the same limits. */
export const maxMegabytesByKind: Record<MediaKind, number> = {
  photo: 10,
  document: 10,
  plan: 30,
  panorama: 30,
};

export type Rendition = Exclude<MediaRendition, 'original'>;

export interface ImageReference {
  /** The API's path, `/media/<id>`. Its content never changes. */
  url: string;
  rendition: Rendition;
}
