import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import type { RoomKey } from '../redux/live/rooms';
import {
  selectHasAllOpenSnapshots,
  selectHasValidSnapshot,
  selectIsPermitMissing,
  selectIsRoomLive,
  selectRoomError,
} from '../redux/live/selectors';
import { joinRoom, unwatchRoom, watchRoom } from '../redux/live/thunks';
import { selectOpenViews } from '../redux/permits/selectors';
import { selectSyncedAt, selectSyncError } from '../redux/sync/selectors';
import { syncNow } from '../redux/sync/thunks';
import type { ApiError } from '../services/apiError';

export interface LiveWatch {
  /** The data is current, and changes arrive as they happen. */
  isLive: boolean;
  /** The time of the last sync, in milliseconds: the data's age while not live. */
  syncedAt?: number;
  error?: ApiError;
  /** `isLive` is false until it succeeds. Never rejects. */
  refetch(): Promise<void>;
}

function useRoomWatch(roomKeys: RoomKey[]): LiveWatch {
  const dispatch = useAppDispatch();
  const watchedKeys = useRef<RoomKey[]>([]);

  // New watchers are added first, so that a room in both lists stays joined.
  const replaceWatchedKeys = useCallback(
    (nextKeys: RoomKey[]) => {
      nextKeys.forEach(key => dispatch(watchRoom(key)));
      watchedKeys.current.forEach(key => dispatch(unwatchRoom(key)));
      watchedKeys.current = nextKeys;
    },
    [dispatch],
  );
  const serializedKeys = JSON.stringify(roomKeys);
  useEffect(() => {
    replaceWatchedKeys(JSON.parse(serializedKeys));
  }, [replaceWatchedKeys, serializedKeys]);
  useEffect(() => () => replaceWatchedKeys([]), [replaceWatchedKeys]);

  const refetch = useCallback(async () => {
    await Promise.all([
      dispatch(syncNow()),
      ...watchedKeys.current.map(key => dispatch(joinRoom(key))),
    ]);
  }, [dispatch]);

  const isLive = useAppSelector(state =>
    roomKeys.every(key => selectIsRoomLive(state, key)),
  );
  const error = useAppSelector(
    state =>
      roomKeys.map(key => selectRoomError(state, key)).find(Boolean) ??
      selectSyncError(state),
  );
  const syncedAt = useAppSelector(selectSyncedAt);
  return { isLive, syncedAt, error, refetch };
}

/** Watches a permit and its points, downloading and retaining it if necessary. */
export function usePermitWatch(permitId: string): LiveWatch {
  const { t } = useTranslation();
  const watch = useRoomWatch([`permit/${permitId}`]);
  const hasSnapshot = useAppSelector(state =>
    selectHasValidSnapshot(state, permitId),
  );
  const isMissing = useAppSelector(state =>
    selectIsPermitMissing(state, permitId),
  );
  return {
    ...watch,
    isLive: watch.isLive && hasSnapshot,
    error: isMissing
      ? { code: 'not_found', status: 404, reason: t('errors.permitMissing') }
      : watch.error,
  };
}

/** Watches every permit's own fields, but not their points. */
export function usePermitListWatch(): LiveWatch {
  return useRoomWatch(['permit-list']);
}

/** A marker spans all open permits, so it needs the points of each. */
function useMarkerWatch(roomKeys: RoomKey[]): LiveWatch {
  const watch = useRoomWatch(roomKeys);
  const hasAllSnapshots = useAppSelector(selectHasAllOpenSnapshots);
  return { ...watch, isLive: watch.isLive && hasAllSnapshots };
}

/** Watches the markers of the points placed on a floor plan. */
export function usePlanWatch(planId: string): LiveWatch {
  return useMarkerWatch([`plan/${planId}`]);
}

/** Watches the markers and locks of energy points in every open permit. */
export function usePointsWatch(energyPointIds: string[]): LiveWatch {
  const views = useAppSelector(selectOpenViews);
  const permitKeys = useMemo(() => {
    const pointIds = new Set(energyPointIds);
    return views
      .filter(view => view.points?.some(row => pointIds.has(row.pointId)))
      .map((view): RoomKey => `permit/${view.permit.id}`);
  }, [views, energyPointIds]);
  return useMarkerWatch(['permit-list', ...permitKeys]);
}
