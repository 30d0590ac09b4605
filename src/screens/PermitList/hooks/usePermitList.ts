import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Choice } from '../../../components/choices';
import type { PermitView } from '../../../domain/permitView';
import { useFirstSync } from '../../../hooks/useFirstSync';
import { usePermitListWatch } from '../../../hooks/useLiveWatch';
import { useRefetchOnChange } from '../../../hooks/useRefetchOnChange';
import { useServerSearch } from '../../../hooks/useServerSearch';
import { useAppSelector } from '../../../redux/hooks';
import { selectPermits } from '../../../redux/permits/selectors';
import { useListPermitPagesInfiniteQuery } from '../../../services/pagedEndpoints';
import { toPagedList, type PagedList } from '../../../services/pagedList';
import {
  filterPermits,
  isServerFilter,
  PERMIT_FILTERS,
  searchPermits,
  type PermitFilter,
} from '../permitFilters';

interface PermitListState extends PagedList<PermitView> {
  filterOptions: Choice<PermitFilter>[];
}

export function usePermitList(
  filter: PermitFilter,
  query: string,
): PermitListState {
  const { t } = useTranslation();
  const cachedPermits = useAppSelector(selectPermits);
  const firstSync = useFirstSync();
  usePermitListWatch();

  const search = useServerSearch(query);
  const pages = useListPermitPagesInfiniteQuery(
    isServerFilter(filter) ? { state: filter, search } : skipToken,
  );
  // A permit leaves `cachedPermits` when it is closed or cancelled.
  useRefetchOnChange(pages, cachedPermits.length);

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
    return { ...toPagedList(pages), filterOptions };
  }
  return {
    items: filterPermits(matchingPermits, filter),
    filterOptions,
    requestState: firstSync,
  };
}
