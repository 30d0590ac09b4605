import pLimit from 'p-limit';
import type { ImageReference } from '../../domain/media';
import type { ApiResult } from '../../services/ApiClient';
import { selectIsOnline } from '../sync/selectors';
import type { AppThunk } from '../types';

// Lower than the cache's own limit, so an image on screen never queues behind a prefetch.
const MAX_CONCURRENT_PREFETCHES = 2;

export function getKnownImageUri(
  image: ImageReference,
): AppThunk<string | undefined> {
  return (_dispatch, _getState, { mediaCache }) =>
    mediaCache.getKnownUri(image);
}

/** Resolves to the URI of the cached file, which it downloads first if necessary. */
function cacheImage(
  image: ImageReference,
): AppThunk<Promise<ApiResult<string>>> {
  return async (_dispatch, getState, { apiClient, mediaCache }) => {
    const uri = await mediaCache.findUri(image);
    if (uri) {
      return { data: uri };
    }
    return selectIsOnline(getState()) && apiClient.getSession()
      ? mediaCache.downloadImage(image)
      : { error: { code: 'unreachable' } };
  };
}

/** Resolves to a URI to display. A cached display rendition can serve as the thumbnail. */
export function loadImage(
  image: ImageReference,
): AppThunk<Promise<ApiResult<string>>> {
  return async (dispatch, _getState, { mediaCache }) => {
    const uri =
      (await mediaCache.findUri(image)) ??
      (await mediaCache.findUri({ ...image, rendition: 'display' }));
    return uri ? { data: uri } : dispatch(cacheImage(image));
  };
}

/** Resolves to the display rendition as a data URL, for a page with no file access. */
export function readImageDataUrl(
  url: string,
): AppThunk<Promise<ApiResult<string>>> {
  return async (dispatch, _getState, { mediaCache }) => {
    const image: ImageReference = { url, rendition: 'display' };
    const result = await dispatch(cacheImage(image));
    return result.error ? result : mediaCache.readDataUrl(image);
  };
}

/** Resolves to whether all of `images` are now cached. */
export function prefetchImages(
  images: readonly ImageReference[],
): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const runLimited = pLimit(MAX_CONCURRENT_PREFETCHES);
    const results = await Promise.all(
      images.map(image => runLimited(() => dispatch(cacheImage(image)))),
    );
    return results.every(({ error }) => !error);
  };
}

export function clearImages(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { mediaCache }) => mediaCache.clear();
}
