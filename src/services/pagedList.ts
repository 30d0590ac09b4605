import { getErrorMessage } from './errorMessages';

interface InfiniteQueryResult<Item> {
  currentData?: { pages: { items: Item[] }[] };
  error?: unknown;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export interface PagedList<Item> {
  items: Item[];
  /** The props of AsyncContent and PagingFooter. */
  requestState: {
    isLoading: boolean;
    errorMessage?: string;
    onRetry: () => unknown;
  };
  /** Undefined on the last page and after an error, which only `onRetry` repeats. */
  fetchNextPage?: () => unknown;
}

export function toPagedList<Item>(
  query: InfiniteQueryResult<Item>,
): PagedList<Item> {
  return {
    items: query.currentData?.pages.flatMap(page => page.items) ?? [],
    requestState: {
      isLoading: query.isFetching,
      errorMessage: query.error ? getErrorMessage(query.error) : undefined,
      onRetry: () =>
        query.isFetchNextPageError ? query.fetchNextPage() : query.refetch(),
    },
    fetchNextPage:
      query.hasNextPage && !query.error ? query.fetchNextPage : undefined,
  };
}
