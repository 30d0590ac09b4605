import { shallowEqual } from 'react-redux';

import type { PermitView } from '../../../domain/permitView';
import { useAppSelector } from '../../../redux/hooks';
import { selectOverlappingPermits } from '../../../redux/permits/overlapSelectors';

export function useOverlappingPermits(permit: PermitView): PermitView[] {
  return useAppSelector(
    state => selectOverlappingPermits(state, permit.id),
    shallowEqual,
  );
}
