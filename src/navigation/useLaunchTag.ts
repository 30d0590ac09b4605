import { useEffect, useState } from 'react';

import { useDependencies } from '../device/DependenciesContext';
import { resolveTag } from '../domain/resolveTag';
import type { ScannedTag } from '../domain/tagRecord';
import { createScanCache } from '../redux/catalogue/createScanCache';
import { selectIsCatalogueLoaded } from '../redux/catalogue/selectors';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectSessionStatus } from '../redux/session/selectors';
import { syncNow } from '../redux/sync/thunks';
import type { AppThunk } from '../redux/types';
import { navigationRef } from './navigationRef';

/** A phone that stays near the tag it has just scanned detects that tag again. */
function isActionSheetOpenFor(tag: ScannedTag): boolean {
  const params = navigationRef.getCurrentRoute()?.params;
  return (
    params !== undefined && 'tagUid' in params && params.tagUid === tag.uid
  );
}

function openLaunchTag(tag: ScannedTag): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (isActionSheetOpenFor(tag)) {
      return;
    }

    const { outcome } = resolveTag(tag, createScanCache(getState()));
    if (outcome === 'unregistered' || outcome === 'uid_mismatch') {
      // After a launch, the cached catalogue can be older than the tag.
      await dispatch(syncNow());
    }

    const resolution = resolveTag(tag, createScanCache(getState()));
    if (resolution.outcome === 'matched') {
      navigationRef.navigate('PointDetail', { pointId: resolution.point.id });
    } else {
      // The Scan tab explains why the tag identifies no point.
      navigationRef.navigate(
        'Tabs',
        { screen: 'Scan', params: { tag } },
        { pop: true },
      );
    }
  };
}

/**
 * Starts NFC, and opens the point of a tag that is tapped outside a scan screen (Android). The tag
 * waits for sign-in and for the catalogue. By then the user may have left the point, and Android
 * replays old launch intents, so the tap never counts as a scan.
 */
export function useLaunchTag(): void {
  const { tagIO } = useDependencies();
  const dispatch = useAppDispatch();
  const [pendingTag, setPendingTag] = useState<ScannedTag>();
  const isReady = useAppSelector(
    state =>
      selectSessionStatus(state) === 'signedIn' &&
      selectIsCatalogueLoaded(state),
  );

  useEffect(() => tagIO.start(setPendingTag), [tagIO]);

  useEffect(() => {
    if (pendingTag && isReady) {
      setPendingTag(undefined);
      void dispatch(openLaunchTag(pendingTag));
    }
  }, [dispatch, pendingTag, isReady]);
}
