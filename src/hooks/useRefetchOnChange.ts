import { useEffect, useRef } from 'react';

interface RefetchableQuery {
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
}

/** Refetches an RTK Query result whenever `revision` changes, unless the query is skipped. */
export function useRefetchOnChange(
  { isFetching, isUninitialized, refetch }: RefetchableQuery,
  revision: number,
): void {
  const requestedRevision = useRef(revision);

  // RTK Query ignores refetch() during a request, so a change waits for that request to end.
  useEffect(() => {
    if (isFetching || requestedRevision.current === revision) {
      return;
    }
    requestedRevision.current = revision;
    if (!isUninitialized) {
      refetch();
    }
  }, [revision, isFetching, isUninitialized, refetch]);
}
