import { isRecorded } from './permitSteps';
import {
  isPermitActive,
  isPermitAssignee,
  type PermitView,
  type PointView,
} from './permitView';
import type { LockView } from './permitView';

export type TestStep = PointView & Required<Pick<PointView, 'test'>>;

/** An energy point within one permit: its lock step and the tests that verify it. */
export interface PointSteps {
  lockStep: PointView;
  testSteps: TestStep[];
}

/** What the user is doing at an energy point. */
export type PointTask =
  | { type: 'overview' }
  | { type: 'lock' }
  | { type: 'test'; step: TestStep }
  | { type: 'confirm'; step: PointView }
  | { type: 'remove'; lock: LockView };

export interface TaskSituation extends PointSteps {
  permit: PermitView;
  /** The scanned or selected point: the energy point or one of its test points. */
  pointId: string;
  userId?: string;
  isScanned: boolean;
  hasLockPermission: boolean;
  hasTestPermission: boolean;
  hasIssuePermission: boolean;
}

export function isTestStep(step: PointView): step is TestStep {
  return step.test !== undefined;
}

export function findPointSteps(
  points: PointView[],
  pointId: string,
): PointSteps | undefined {
  const energyPointId = points.find(
    point => point.pointId === pointId,
  )?.energyPointId;
  const steps = points.filter(point => point.energyPointId === energyPointId);
  const lockStep = steps.find(step => step.kind === 'lock');
  return lockStep && { lockStep, testSteps: steps.filter(isTestStep) };
}

/** Rejected locks do not count. */
export function isLastLock(lockStep: PointView, lock: LockView): boolean {
  return (
    !lock.isRejected &&
    !lockStep.locks?.some(other => other.id !== lock.id && !other.isRejected)
  );
}

/** An unconfirmed padlock may be on another device, so the server does not rely on it. */
export function isLastConfirmedLock(
  lockStep: PointView,
  lock: LockView,
): boolean {
  const confirmedLocks = lockStep.locks?.filter(
    ({ isConfirmed, isRejected }) => isConfirmed && !isRejected,
  );
  return confirmedLocks?.length === 1 && confirmedLocks[0]?.id === lock.id;
}

export function hasAcceptedLock(lockStep: PointView, userId?: string): boolean {
  return (lockStep.locks ?? []).some(
    lock => lock.ownerId === userId && !lock.isRejected,
  );
}

/** Returns the task that the user evidently came for, or the overview if there is a choice. */
export function chooseInitialTask(situation: TaskSituation): PointTask {
  const { permit, lockStep, testSteps, pointId, userId } = situation;
  if (!isPermitActive(permit)) {
    const ownLock = lockStep.locks?.find(lock => lock.ownerId === userId);
    return ownLock ? { type: 'remove', lock: ownLock } : { type: 'overview' };
  }

  const requestedTest = testSteps.find(step => step.pointId === pointId);
  if (!requestedTest && lockStep.state !== 'locked') {
    return situation.hasLockPermission
      ? { type: 'lock' }
      : { type: 'overview' };
  }

  // At a colleague's lock, a locker may have come to add a lock rather than to test.
  const isAssigned = isPermitAssignee(permit, userId);
  const canAddLock =
    !requestedTest &&
    isAssigned &&
    situation.hasLockPermission &&
    !hasAcceptedLock(lockStep, userId);
  const candidateTests = requestedTest ? [requestedTest] : testSteps;
  const dueTest = candidateTests.find(step => !isRecorded(step));
  if (dueTest && situation.hasTestPermission && !canAddLock) {
    return { type: 'test', step: dueTest };
  }

  const unconfirmedStep = [...candidateTests, lockStep].find(
    step => !step.isConfirmed,
  );
  if (
    unconfirmedStep &&
    situation.isScanned &&
    (isAssigned || situation.hasIssuePermission)
  ) {
    return { type: 'confirm', step: unconfirmedStep };
  }
  return { type: 'overview' };
}
