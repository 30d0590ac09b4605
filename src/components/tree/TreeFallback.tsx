import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/errorMessages';
import { AsyncContent } from '../AsyncContent';

export interface TreeRequest {
  isFetching: boolean;
  error?: unknown;
  refetch: () => unknown;
}

/** Replaces a tree that has not loaded. */
export function TreeFallback({
  request,
}: {
  request: TreeRequest;
}): ReactElement {
  return (
    <AsyncContent
      hasData={false}
      isLoading={request.isFetching}
      errorMessage={getErrorMessage(request.error)}
      onRetry={request.refetch}
    />
  );
}
