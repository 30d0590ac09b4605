import type {
  MarkerState,
  Permit,
  PermitLock,
  PermitPoint,
  PermitTest,
} from '../services/api';

export interface LockView extends PermitLock {
  isPendingSync?: boolean;
}

/** A permit's row with this device's unsent actions applied. */
export interface PointView extends PermitPoint {
  locks?: LockView[];
  /** On a lock row, also set by an unsent action on one of its tests. */
  isPendingSync?: boolean;
  /** `state` does not become `tested` until the server accepts the reading. */
  hasPendingPass?: boolean;
  hasPendingFailure?: boolean;
  /** The latest unsent reading. */
  pendingValue?: number;
}

/** A permit with unsent actions applied. `state` and `version` are the server's. */
export interface PermitView extends Permit {
  pendingActionCount?: number;
  hasPendingFailure?: boolean;
}

export interface PermitWithPoints {
  permit: PermitView;
  /** In step order. Undefined until downloaded. */
  points?: PointView[];
}

const markerSeverities: Record<MarkerState, number> = {
  tested: 0,
  locked: 1,
  unlocked: 2,
  failed: 3,
};

export function getWorstMarkerState(
  first: MarkerState,
  second: MarkerState = first,
): MarkerState {
  return markerSeverities[first] >= markerSeverities[second] ? first : second;
}

export function isPermitActive({ state }: Pick<Permit, 'state'>): boolean {
  return state === 'isolating' || state === 'ready' || state === 'in_progress';
}

export function isOpenOrDraft(permit: Permit): boolean {
  return permit.isOpen || permit.state === 'draft';
}

/** Whether `userId` created the permit, or was the last to start or resume its work. */
export function isPermitIssuer(
  { issuerId, startedById = issuerId }: Permit,
  userId: string | undefined,
): boolean {
  return userId === issuerId || userId === startedById;
}

export function isPermitAssignee(
  { assignedUserIds }: Permit,
  userId: string | undefined,
): boolean {
  return assignedUserIds.some(id => id === userId);
}

/** Whether `userId` issued the permit, is assigned to it or has a lock in it. */
export function isUserInvolved(
  { permit, points = [] }: PermitWithPoints,
  userId: string | undefined,
): boolean {
  return (
    isPermitIssuer(permit, userId) ||
    isPermitAssignee(permit, userId) ||
    points.some(point => hasOwnLock(point, userId))
  );
}

export function hasOwnLock(
  point: PointView,
  userId: string | undefined,
): boolean {
  return point.locks?.some(lock => lock.ownerId === userId) ?? false;
}

export function isPassingReading(
  test: Pick<PermitTest, 'minValue' | 'maxValue'>,
  value: number,
): boolean {
  return value >= test.minValue && value <= test.maxValue;
}
