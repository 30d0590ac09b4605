import type { Permit } from '../services/api';
import { hasOwnLock, isPermitActive, type PointView } from './permitView';

export interface PermitStep {
  type: 'lock' | 'test' | 'confirm' | 'remove';
  point: PointView;
}

export function isRecorded(point: PointView): boolean {
  return point.kind === 'lock'
    ? point.state === 'locked'
    : point.state === 'tested' || point.hasPendingPass === true;
}

/**
 * Lists what is left to do, in order. For an active permit: its locks and
 * tests, then its confirmations. Otherwise: the removal of the locks of
 * `userId`, in reverse.
 */
export function listRemainingSteps(
  permit: Permit,
  points: PointView[],
  userId: string | undefined,
): PermitStep[] {
  if (!isPermitActive(permit)) {
    return points
      .filter(point => hasOwnLock(point, userId))
      .map((point): PermitStep => ({ type: 'remove', point }))
      .reverse();
  }
  const unrecordedSteps = points
    .filter(point => !isRecorded(point))
    .map((point): PermitStep => ({ type: point.kind, point }));
  const confirmationSteps = points
    .filter(point => isRecorded(point) && !point.isConfirmed)
    .map((point): PermitStep => ({ type: 'confirm', point }));
  return [...unrecordedSteps, ...confirmationSteps];
}
