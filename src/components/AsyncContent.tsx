import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { RowsSkeleton } from './Skeleton';

interface AsyncContentProps {
  hasData: boolean;
  isLoading: boolean;
  errorMessage?: string;
  onRetry: () => unknown;
  skeleton?: ReactNode;
  empty?: ReactNode;
  children?: ReactNode;
}

/** Selects content, skeleton, error or empty state. Cached data takes precedence over the others. */
export function AsyncContent({
  hasData,
  isLoading,
  errorMessage,
  onRetry,
  skeleton = <RowsSkeleton />,
  empty,
  children,
}: AsyncContentProps): ReactNode {
  if (hasData) {
    return children;
  }
  if (isLoading) {
    return skeleton;
  }
  if (errorMessage) {
    return <ErrorState message={errorMessage} onRetry={onRetry} />;
  }
  return empty;
}
