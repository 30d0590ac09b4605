import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { PermitView } from '../../../domain/permitView';
import type { Task } from '../../../domain/tasks';
import { useCanReadAllPermits } from '../../../hooks/useCanReadAllPermits';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../redux/hooks';
import {
  selectMyPermits,
  selectMyTasks,
  selectOpenPermits,
} from '../../../redux/permits/selectors';

export interface HomeData {
  /** `permits` are the whole plant's, because the user oversees work and has none. */
  isOverview: boolean;
  permits: PermitView[];
  tasks: Task[];
}

export function useHomeData(): HomeData {
  const now = useNow();
  const canReadAllPermits = useCanReadAllPermits();
  const canIssue = useHasPermission('issue_permit');
  const isWorker = useHasPermission('lock', 'test') && !canIssue;
  const hasOwnPermits = useAppSelector(
    state => selectMyPermits(state).length > 0,
  );
  const isOverview = canReadAllPermits && !isWorker && !hasOwnPermits;
  const permits = useAppSelector(
    isOverview ? selectOpenPermits : selectMyPermits,
    shallowEqual,
  );
  const tasks = useAppSelector(
    state => selectMyTasks(state, now),
    shallowEqual,
  );
  return useMemo(
    () => ({ isOverview, permits, tasks }),
    [isOverview, permits, tasks],
  );
}
