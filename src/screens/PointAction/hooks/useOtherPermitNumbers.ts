import { useAppSelector } from '../../../redux/hooks';
import { selectOtherPermitNumbers } from '../../../redux/permits/lockSelectors';
import { usePointAction } from '../PointActionContext';

/** Returns the numbers of the other open permits with locks on this point or equipment. */
export function useOtherPermitNumbers(): string[] {
  const { permit, lockStep } = usePointAction();
  return useAppSelector(state =>
    selectOtherPermitNumbers(state, permit.id, lockStep.pointId),
  );
}
