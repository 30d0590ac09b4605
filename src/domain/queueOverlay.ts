import type {
  MarkerCounts,
  Permit,
  PermitPoint,
  StartBlocker,
  User,
} from '../services/api';
import {
  getWorstMarkerState,
  isPermitActive,
  type LockView,
  type PermitWithPoints,
  type PointView,
} from './permitView';
import type { QueuedAction, QueueEntry } from './queuedAction';

function isIdentified(row: PointView, action: QueuedAction): boolean {
  return action.tagUid !== undefined || !row.isScanRequired;
}

function replaceLocks(row: PointView, locks: LockView[]): PointView {
  const isLocked = locks.some(lock => !lock.isRejected);
  const markerState = isLocked ? 'locked' : 'unlocked';
  return {
    ...row,
    locks,
    state: isLocked ? 'locked' : 'removed',
    markerState: row.markerState === 'failed' ? 'failed' : markerState,
  };
}

function applyAction(
  row: PointView,
  action: QueuedAction,
  user: User,
): PointView {
  const otherLocks = row.locks?.filter(lock => lock.ownerId !== user.id) ?? [];
  const isConfirmed = row.isConfirmed && isIdentified(row, action);
  switch (action.type) {
    case 'lock':
      return replaceLocks({ ...row, isConfirmed }, [
        ...otherLocks,
        {
          id: action.actionId,
          ownerId: user.id,
          ownerName: user.name,
          lockNumber: action.lockNumber,
          appliedAt: action.deviceTime,
          isConfirmed: isIdentified(row, action),
          isRejected: false,
          isPendingSync: true,
        },
      ]);
    case 'remove':
      return replaceLocks(
        row,
        action.lockId
          ? (row.locks ?? []).filter(lock => lock.id !== action.lockId)
          : otherLocks,
      );
    case 'test':
      return {
        ...row,
        isConfirmed,
        hasPendingPass: true,
        pendingValue: action.measuredValue,
      };
    case 'confirm_point':
      return {
        ...row,
        isConfirmed: true,
        locks: row.locks?.map(lock => ({ ...lock, isConfirmed: true })),
      };
  }
}

/** A failure fails every test of its energy point. */
function applyFailure(row: PointView, action: QueuedAction): PointView {
  const failedRow = { ...row, isPendingSync: true, hasPendingFailure: true };
  if (row.kind === 'lock') {
    return { ...failedRow, markerState: 'failed' };
  }
  const value =
    row.pointId === action.pointId ? action.measuredValue : undefined;
  return {
    ...failedRow,
    state: 'failed',
    hasPendingPass: false,
    measuredValue: value,
    pendingValue: value,
  };
}

function applyEntry(row: PointView, entry: QueueEntry, user: User): PointView {
  if (row.energyPointId !== entry.energyPointId) {
    return row;
  }
  if (entry.isFailure) {
    return applyFailure(row, entry.action);
  }
  const isTarget = row.pointId === entry.action.pointId;
  if (!isTarget && row.kind === 'test') {
    return row;
  }
  const updatedRow = isTarget ? applyAction(row, entry.action, user) : row;
  const { markerState } = updatedRow;
  return {
    ...updatedRow,
    isPendingSync: true,
    // Only the server can declare a point tested.
    markerState: markerState && getWorstMarkerState(markerState, 'locked'),
  };
}

function countMarkers(points: PointView[]): MarkerCounts {
  const counts = { unlocked: 0, locked: 0, tested: 0, failed: 0 };
  for (const { markerState } of points) {
    if (markerState) {
      counts[markerState] += 1;
    }
  }
  return counts;
}

function addFailureBlocker(
  blockers: StartBlocker[],
  points: PointView[],
): StartBlocker[] {
  const countTests = (state: PointView['state']): number =>
    points.filter(row => row.kind === 'test' && row.state === state).length;
  const updatedBlockers: StartBlocker[] = [
    ...blockers.filter(({ code }) => !code.startsWith('test_')),
    { code: 'test_pending', pointCount: countTests('pending') },
    { code: 'test_failed', pointCount: countTests('failed') },
  ];
  return updatedBlockers.filter(blocker => blocker.pointCount > 0);
}

/**
 * Applies the user's unsent actions to a permit and its points. An unsent
 * failure also applies to every other active permit that contains its energy
 * point. Rows that no entry affects keep their identity.
 */
export function overlayQueue(
  permit: Permit,
  serverPoints: PermitPoint[],
  pendingEntries: QueueEntry[],
  user: User,
): PermitWithPoints {
  const entries = pendingEntries.filter(
    entry =>
      entry.permitId === permit.id ||
      (entry.isFailure &&
        isPermitActive(permit) &&
        serverPoints.some(row => row.pointId === entry.energyPointId)),
  );
  if (entries.length === 0) {
    return { permit, points: serverPoints };
  }
  const points = serverPoints.map(serverRow =>
    entries.reduce<PointView>(
      (row, entry) => applyEntry(row, entry, user),
      serverRow,
    ),
  );
  const hasPendingFailure = entries.some(entry => entry.isFailure);
  return {
    points,
    permit: {
      ...permit,
      pendingActionCount: entries.length,
      hasPendingFailure,
      markerCounts: countMarkers(points),
      lockCount: points.flatMap(row => row.locks ?? []).length,
      startBlockers: hasPendingFailure
        ? addFailureBlocker(permit.startBlockers, points)
        : permit.startBlockers,
    },
  };
}
