import { api, type Changes } from '../../services/api';
import { toApiError, type ApiError } from '../../services/apiError';
import { loadCatalogueCache, saveCache } from '../cache/thunks';
import { selectIsCatalogueLoaded } from '../catalogue/selectors';
import { catalogueChangesReceived } from '../catalogue/slice';
import { connectionSynced } from '../live/slice';
import { evictFinishedPermits, reconcilePermits } from '../permits/thunks';
import { replayQueue } from '../queue/replayQueue';
import { selectSessionGeneration } from '../session/selectors';
import type { AppThunk } from '../types';
import { checkpointReached, clockSet, syncFailed } from './slice';

interface Download {
  pages: Changes[];
  lastPage: Changes;
  /** The pages hold everything, and replace the cache. */
  isReset: boolean;
}

function downloadPages(since?: string): AppThunk<Promise<Download>> {
  return async dispatch => {
    let pages: Changes[] = [];
    let lastPage: Changes | undefined;
    do {
      lastPage = await dispatch(
        api.endpoints.getChanges.initiate(
          { since: lastPage?.cursor ?? since },
          { track: false },
        ),
      ).unwrap();
      pages = lastPage.isReset ? [lastPage] : [...pages, lastPage];
    } while (lastPage.hasMore);
    const isReset = since === undefined || pages.some(page => page.isReset);
    return { pages, lastPage, isReset };
  };
}

/** Applies the server's changes, and only then advances the cursor. */
function pullChanges(): AppThunk<Promise<{ isReset: boolean }>> {
  return async (dispatch, getState) => {
    const since = selectIsCatalogueLoaded(getState())
      ? getState().sync.checkpoint?.cursor
      : undefined;
    const { pages, lastPage, isReset } = await dispatch(downloadPages(since));
    const deviceTime = Date.now();
    const serverTime = Date.parse(lastPage.serverTime);
    dispatch(clockSet({ serverTime, deviceTime }));
    dispatch(catalogueChangesReceived({ pages, isReset }));
    if (lastPage.permits || isReset) {
      await dispatch(reconcilePermits(lastPage.permits ?? [], isReset));
    }
    dispatch(evictFinishedPermits());
    dispatch(
      checkpointReached({ cursor: lastPage.cursor, syncedAt: deviceTime }),
    );
    return { isReset };
  };
}

/**
 * Replays the queue, then downloads what has changed. Resolves to the error, or
 * to undefined once the cache reflects the server as of this call or later.
 */
export function syncNow(): AppThunk<Promise<ApiError | undefined>> {
  return (dispatch, getState, { runSync }) =>
    runSync(async () => {
      const { live, session, sync } = getState();
      const isSignedOut = (): boolean =>
        selectSessionGeneration(getState()) !== session.generation;

      function reportFailure(error: ApiError): ApiError {
        if (!isSignedOut()) {
          dispatch(syncFailed(error));
        }
        return error;
      }

      if (session.status !== 'signedIn') {
        return { code: 'cancelled' };
      }
      await Promise.all([
        dispatch(loadCatalogueCache()),
        sync.isNetworkConnected && dispatch(replayQueue()),
      ]);
      if (!sync.isNetworkConnected || isSignedOut()) {
        return reportFailure({ code: 'unreachable' });
      }
      try {
        const { isReset } = await dispatch(pullChanges());
        if (isReset) {
          // A reset ignores versions, so it may have overwritten a live update.
          await dispatch(pullChanges());
        }
      } catch (error) {
        return reportFailure(toApiError(error));
      }
      dispatch(connectionSynced(live.connectionId));
      void dispatch(saveCache());
      return undefined;
    });
}
