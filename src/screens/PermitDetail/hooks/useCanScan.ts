import {
  hasOwnLock,
  isPermitActive,
  isPermitAssignee,
} from '../../../domain/permitView';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { useAppSelector } from '../../../redux/hooks';
import { selectUserId } from '../../../redux/session/selectors';
import type { PermitProps } from '../types';

/** Whether the user can lock, test, confirm or remove something by scanning a tag. */
export function useCanScan({ permit, points }: PermitProps): boolean {
  const userId = useAppSelector(selectUserId);
  const canIssue = useHasPermission('issue_permit');
  const canConfirm =
    canIssue &&
    permit.startBlockers.some(({ code }) => code === 'scan_required');

  return (
    points.some(point => hasOwnLock(point, userId)) ||
    (isPermitActive(permit) && (isPermitAssignee(permit, userId) || canConfirm))
  );
}
