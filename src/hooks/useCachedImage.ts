import { useEffect, useReducer, useState } from 'react';

import type { Rendition } from '../domain/media';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { getKnownImageUri, loadImage } from '../redux/media/thunks';
import { selectIsOnline } from '../redux/sync/selectors';

export interface CachedImage {
  status: 'loading' | 'ready' | 'offline' | 'failed';
  /** A local URI. Set when `status` is `ready`. */
  uri?: string;
  retry(): void;
}

interface LoadOutcome {
  url: string;
  uri?: string;
}

/** Loads an image from the cache or the server, and again when the connection returns. */
export function useCachedImage(
  url: string | undefined,
  rendition: Rendition,
): CachedImage {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [attemptCount, countAttempt] = useReducer(count => count + 1, 0);
  const [lastOutcome, setLastOutcome] = useState<LoadOutcome>();

  useEffect(() => {
    if (!url) {
      return undefined;
    }
    let isCurrent = true;
    setLastOutcome(outcome => (outcome?.uri ? outcome : undefined));
    void dispatch(loadImage({ url, rendition })).then(({ data }) => {
      if (isCurrent) {
        setLastOutcome({ url, uri: data });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, url, rendition, isOnline, attemptCount]);

  // A recycled list row must never show the previous point's photo.
  const outcome = lastOutcome?.url === url ? lastOutcome : undefined;
  const uri =
    outcome?.uri ?? (url && dispatch(getKnownImageUri({ url, rendition })));
  if (uri) {
    return { status: 'ready', uri, retry: countAttempt };
  }
  if (!outcome) {
    return { status: 'loading', retry: countAttempt };
  }
  return { status: isOnline ? 'failed' : 'offline', retry: countAttempt };
}
