import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';

import type { Permit, PermitEvent } from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';
import { useListPermitEventPagesInfiniteQuery } from '../../../services/pagedEndpoints';

interface PermitHistory {
  events: PermitEvent[];
  requestState: {
    isLoading: boolean;
    errorMessage?: string;
    onRetry: () => unknown;
  };
  fetchNextPage?: () => unknown;
}

/** Pages through the permit's events, and refetches them whenever the permit changes. */
export function usePermitHistory(
  permit: Permit,
  isEnabled: boolean,
): PermitHistory {
  const {
    data,
    error,
    isFetching,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useListPermitEventPagesInfiniteQuery(isEnabled ? permit.id : skipToken);
  const requestedVersion = useRef(permit.version);

  // RTK Query ignores refetch() during a request, so a change waits for that request to end.
  useEffect(() => {
    if (isFetching || requestedVersion.current === permit.version) {
      return;
    }
    requestedVersion.current = permit.version;
    if (isEnabled) {
      void refetch();
    }
  }, [permit.version, isEnabled, isFetching, refetch]);

  return {
    events: data?.pages.flatMap(page => page.items) ?? [],
    requestState: {
      isLoading: isFetching,
      errorMessage: error && getErrorMessage(error),
      onRetry: isFetchNextPageError ? fetchNextPage : refetch,
    },
    fetchNextPage: hasNextPage && !error ? fetchNextPage : undefined,
  };
}
