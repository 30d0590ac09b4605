import { isOpenOrDraft } from '../../domain/permitView';
import {
  api,
  type PermitSnapshot,
  type PermitVersion,
} from '../../services/api';
import { toApiError, type ApiError } from '../../services/apiError';
import { selectIsPermitWatched } from '../live/selectors';
import type { AppThunk, RootState } from '../types';
import { permitsEvicted, snapshotsReceived } from './slice';
import { hasValidSnapshot } from './tables';

/** The `maxItems` of listPermitSnapshots' `ids`. */
const SNAPSHOT_BATCH_SIZE = 50;

/**
 * Downloads permits with their points, and removes those that the server leaves
 * out. With `isReset`, cached versions are ignored. Rejects with an ApiError.
 */
export function fetchSnapshots(
  permitIds: string[],
  isReset = false,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const snapshots: PermitSnapshot[] = [];
    const remainingIds = [...permitIds];
    while (remainingIds.length > 0) {
      const ids = remainingIds.splice(0, SNAPSHOT_BATCH_SIZE);
      const { items } = await dispatch(
        api.endpoints.listPermitSnapshots.initiate({ ids }, { track: false }),
      ).unwrap();
      snapshots.push(...items);
    }
    const receivedIds = new Set(snapshots.map(({ permit }) => permit.id));
    const removedIds = permitIds.filter(id => isReset || !receivedIds.has(id));
    dispatch(snapshotsReceived({ removedIds, snapshots }));
  };
}

/** A finished permit stays cached while it is on screen or has queue entries. */
function isRetained(state: RootState, permitId: string): boolean {
  const permit = state.permits.permits[permitId];
  return (
    (permit !== undefined && isOpenOrDraft(permit)) ||
    selectIsPermitWatched(state, permitId) ||
    state.queue.entries.some(entry => entry.permitId === permitId)
  );
}

/** Downloads the points of permits that arrived without them. Never rejects. */
export function fetchMissingSnapshots(): AppThunk<
  Promise<ApiError | undefined>
> {
  return (dispatch, getState, { runSnapshotFetch }) =>
    runSnapshotFetch(async () => {
      const state = getState();
      const { permits, pointSets } = state.permits;
      const ids = Object.keys(permits).filter(
        id => !hasValidSnapshot(pointSets[id]) && isRetained(state, id),
      );
      // After a failure, the next sync downloads them.
      return ids.length === 0
        ? undefined
        : dispatch(fetchSnapshots(ids)).then(() => undefined, toApiError);
    });
}

/**
 * Makes the cache match the server's list of open and draft permits. Unlisted
 * permits are downloaded too, not assumed finished: one may have arrived live
 * after the list was read.
 */
export function reconcilePermits(
  listedVersions: PermitVersion[],
  isReset: boolean,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { permits, pointSets } = getState().permits;
    const listedIds = new Set(listedVersions.map(({ id }) => id));
    const changedPermits = listedVersions.filter(
      ({ id, version }) =>
        isReset || (pointSets[id]?.snapshotVersion ?? -1) < version,
    );
    const unlistedPermits = Object.values(permits).filter(
      permit => !listedIds.has(permit.id) && (isReset || isOpenOrDraft(permit)),
    );
    const ids = [...changedPermits, ...unlistedPermits].map(({ id }) => id);
    return dispatch(fetchSnapshots(ids, isReset));
  };
}

export function evictFinishedPermits(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const ids = Object.keys(state.permits.permits);
    dispatch(permitsEvicted(ids.filter(id => !isRetained(state, id))));
  };
}
