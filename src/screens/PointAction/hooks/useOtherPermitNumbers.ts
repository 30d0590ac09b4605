import { useAppSelector } from '../../../redux/hooks';
import { selectOtherPermitLocks } from '../../../redux/permits/lockSelectors';
import { usePointAction } from '../PointActionContext';

/** Returns the numbers of the other open permits with locks on this point or equipment. */
export function useOtherPermitNumbers(): string[] {
  const { permit, lockStep } = usePointAction();
  const otherLocks = useAppSelector(state =>
    selectOtherPermitLocks(state, permit.id, lockStep.pointId),
  );
  return [...new Set(otherLocks.map(otherLock => otherLock.permit.number))];
}
