import { prefetchImages } from '../media/thunks';
import { selectSessionGeneration } from '../session/selectors';
import type { AppThunk } from '../types';
import { selectMissingImageUrls, selectOfflinePermits } from './selectors';
import { prefetchSettled } from './slice';

/**
 * Downloads the images of the user's permits, a permit at a time. Offline, it
 * only finds those that are on disk. Never rejects.
 */
export function prefetchPermitImages(): AppThunk<Promise<void>> {
  return (dispatch, getState, { runImagePrefetch }) =>
    runImagePrefetch(async () => {
      const generation = selectSessionGeneration(getState());
      for (const permit of selectOfflinePermits(getState())) {
        const urls = selectMissingImageUrls(getState(), permit.id);
        const isCached = await dispatch(
          prefetchImages(urls.map(url => ({ url, rendition: 'display' }))),
        );
        if (selectSessionGeneration(getState()) !== generation) {
          return;
        }
        dispatch(
          prefetchSettled({ urls, status: isCached ? 'cached' : 'failed' }),
        );
      }
    });
}
