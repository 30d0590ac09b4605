import type { PermitView } from '../../../domain/permitView';
import type { Task } from '../../../domain/tasks';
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
  const canView = useHasPermission('view');
  const canIssue = useHasPermission('issue_permit');
  const isWorker = useHasPermission('lock', 'test') && !canIssue;
  const ownPermits = useAppSelector(selectMyPermits);
  const isOverview = canView && !isWorker && ownPermits.length === 0;
  const permits = useAppSelector(
    isOverview ? selectOpenPermits : selectMyPermits,
  );
  const tasks = useAppSelector(state => selectMyTasks(state, now));
  return { isOverview, permits, tasks };
}
