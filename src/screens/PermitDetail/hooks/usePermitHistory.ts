import { skipToken } from '@reduxjs/toolkit/query';

import { useRefetchOnChange } from '../../../hooks/useRefetchOnChange';
import type { Permit, PermitEvent } from '../../../services/api';
import { useListPermitEventPagesInfiniteQuery } from '../../../services/pagedEndpoints';
import { toPagedList, type PagedList } from '../../../services/pagedList';

export function usePermitHistory(
  permit: Permit,
  isEnabled: boolean,
): PagedList<PermitEvent> {
  const query = useListPermitEventPagesInfiniteQuery(
    isEnabled ? permit.id : skipToken,
  );
  useRefetchOnChange(query, permit.version);
  return toPagedList(query);
}
