import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import type { Choice } from '../../../components/choices';
import type { PermitView } from '../../../domain/permitView';
import { usePermitListWatch } from '../../../hooks/useLiveWatch';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectPermits } from '../../../redux/permits/selectors';
import { selectSyncedAt, selectSyncError } from '../../../redux/sync/selectors';
import { syncNow } from '../../../redux/sync/thunks';
import { getErrorMessage } from '../../../services/errorMessages';
import { useListPermitPagesInfiniteQuery } from '../../../services/pagedEndpoints';
import {
  filterPermits,
  isServerFilter,
  PERMIT_FILTERS,
  searchPermits,
  type PermitFilter,
} from '../permitFilters';

const SEARCH_DELAY_MS = 300;

interface PermitListState {
  permits: PermitView[];
  filterOptions: Choice<PermitFilter>[];
  isLoading: boolean;
  errorMessage?: string;
  refetch: () => unknown;
  fetchNextPage?: () => unknown;
}

export function usePermitList(
  filter: PermitFilter,
  query: string,
): PermitListState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cachedPermits = useAppSelector(selectPermits);
  const isSynced = useAppSelector(state => selectSyncedAt(state) !== undefined);
  const syncError = useAppSelector(selectSyncError);
  usePermitListWatch();

  const [search] = useDebounce(query.trim(), SEARCH_DELAY_MS);
  const pages = useListPermitPagesInfiniteQuery(
    isServerFilter(filter)
      ? { state: filter, search: search || undefined }
      : skipToken,
  );

  const matchingPermits = useMemo(
    () => searchPermits(cachedPermits, query),
    [cachedPermits, query],
  );
  const filterOptions = PERMIT_FILTERS.map(value => {
    const name =
      value === 'open'
        ? t('permits.list.open')
        : t(`common.permitStates.${value}`);
    const count = isServerFilter(value)
      ? 0
      : filterPermits(matchingPermits, value).length;
    return { value, label: count > 0 ? `${name} ${count}` : name };
  });

  if (isServerFilter(filter)) {
    return {
      permits: pages.currentData?.pages.flatMap(page => page.items) ?? [],
      filterOptions,
      isLoading: pages.isFetching,
      errorMessage: pages.error && getErrorMessage(pages.error),
      refetch: () =>
        pages.isFetchNextPageError ? pages.fetchNextPage() : pages.refetch(),
      fetchNextPage:
        pages.hasNextPage && !pages.isError ? pages.fetchNextPage : undefined,
    };
  }
  return {
    permits: filterPermits(matchingPermits, filter),
    filterOptions,
    isLoading: !isSynced && !syncError,
    errorMessage:
      !isSynced && syncError ? getErrorMessage(syncError) : undefined,
    refetch: () => dispatch(syncNow()),
  };
}
