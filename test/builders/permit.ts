import type { QueuedAction, QueueEntry } from '../../src/domain/queuedAction';
import type { ActionInput } from '../../src/redux/queue/submitAction';
import type {
  Permit,
  PermitLock,
  PermitPoint,
  PermitSnapshot,
} from '../../src/services/api';
import { ids } from './ids';

export function buildPermit(overrides: Partial<Permit> = {}): Permit {
  const state = overrides.state ?? 'isolating';
  return {
    id: ids.permit,
    number: 'WP-2027-0142',
    title: 'Replace mechanical seal',
    description: '',
    equipmentId: ids.equipment,
    equipmentCode: 'P-101',
    equipmentName: 'Boiler feed pump',
    siteId: ids.site,
    treeVersion: 1,
    state,
    stateChangedAt: '2027-01-08T09:00:00Z',
    isOpen: !['draft', 'closed', 'cancelled'].includes(state),
    plannedStart: '2027-01-08T10:00:00Z',
    plannedEnd: '2099-01-08T16:00:00Z',
    issuerId: ids.issuer,
    assignedUserIds: [ids.user],
    shutdownInstructions: '',
    restoreInstructions: '',
    startBlockers:
      state === 'isolating'
        ? [
            { code: 'point_not_locked', pointCount: 1 },
            { code: 'test_pending', pointCount: 1 },
          ]
        : [],
    markerCounts: { unlocked: 1, locked: 0, tested: 0, failed: 0 },
    lockCount: 0,
    version: 1,
    ...overrides,
  };
}

export function buildLock(overrides: Partial<PermitLock> = {}): PermitLock {
  return {
    id: ids.lock,
    ownerId: ids.user,
    ownerName: 'Ana Souza',
    lockNumber: '0417',
    appliedAt: '2027-01-08T09:12:00Z',
    isConfirmed: true,
    isRejected: false,
    ...overrides,
  };
}

const pendingRow = {
  permitId: ids.permit,
  energyType: 'electrical',
  isScanRequired: true,
  state: 'pending',
  isConfirmed: true,
  version: 1,
} as const;

/** The row of an energy point that has no lock. */
export function buildLockRow(
  overrides: Partial<PermitPoint> = {},
): PermitPoint {
  const pointId = overrides.pointId ?? ids.energyPoint;
  return {
    ...pendingRow,
    id: pointId,
    pointId,
    energyPointId: pointId,
    kind: 'lock',
    stepIndex: 0,
    code: 'Q-101',
    name: 'Motor breaker',
    energyMagnitude: '400 V',
    method: 'Turn the handle to OFF and fit a hasp.',
    markerState: 'unlocked',
    locks: [],
    ...overrides,
  };
}

/** The row of an energy point that has the default user's lock. */
export function buildLockedRow(
  overrides: Partial<PermitPoint> = {},
): PermitPoint {
  const lock = buildLock();
  return buildLockRow({
    state: 'locked',
    markerState: 'locked',
    actorId: lock.ownerId,
    actorName: lock.ownerName,
    at: lock.appliedAt,
    lockNumber: lock.lockNumber,
    locks: [lock],
    ...overrides,
  });
}

export function buildTestRow(
  overrides: Partial<PermitPoint> = {},
): PermitPoint {
  const pointId = overrides.pointId ?? ids.testPoint;
  return {
    ...pendingRow,
    id: pointId,
    pointId,
    energyPointId: ids.energyPoint,
    kind: 'test',
    stepIndex: 1,
    code: 'TP-101',
    method: 'Measure phase to phase at the motor terminals.',
    test: {
      kind: 'measurement',
      expectedValue: 0,
      tolerance: 0.5,
      minValue: -0.5,
      maxValue: 0.5,
      unit: 'V',
      instrument: 'CAT III multimeter',
    },
    ...overrides,
  };
}

/** Sets each row's `permitId` to the permit's. */
export function buildSnapshot(
  overrides: Partial<Permit> = {},
  points = [buildLockRow(), buildTestRow()],
): PermitSnapshot {
  const permit = buildPermit(overrides);
  return {
    permit,
    points: points.map(row => ({ ...row, permitId: permit.id })),
  };
}

/** A ready permit whose one point is locked and tested. */
export function buildReadySnapshot(overrides: Partial<Permit> = {}) {
  return buildSnapshot(
    {
      state: 'ready',
      markerCounts: { unlocked: 0, locked: 0, tested: 1, failed: 0 },
      lockCount: 1,
      ...overrides,
    },
    [
      buildLockedRow({ markerState: 'tested' }),
      buildTestRow({ state: 'tested', measuredValue: 0.3 }),
    ],
  );
}

const scannedAction = {
  basePermitVersion: 1,
  expectedPermitState: 'isolating',
  tagUid: '04A1B2C3D4E580',
} as const;

export function buildLockInput(
  overrides: Partial<ActionInput> = {},
): ActionInput {
  return {
    ...scannedAction,
    permitId: ids.permit,
    type: 'lock',
    pointId: ids.energyPoint,
    lockNumber: '0417',
    ...overrides,
  };
}

export function buildTestInput(
  overrides: Partial<ActionInput> = {},
): ActionInput {
  return {
    ...scannedAction,
    permitId: ids.permit,
    type: 'test',
    pointId: ids.testPoint,
    measuredValue: 0.3,
    ...overrides,
  };
}

export function buildQueueEntry(
  action: Partial<QueuedAction> = {},
  overrides: Partial<QueueEntry> = {},
): QueueEntry {
  return {
    formatVersion: 1,
    sequence: 1,
    action: {
      ...scannedAction,
      type: 'lock',
      actionId: ids.action,
      pointId: ids.energyPoint,
      deviceTime: '2027-01-08T09:31:00.000Z',
      ...action,
    },
    permitId: ids.permit,
    permitNumber: 'WP-2027-0142',
    energyPointId: ids.energyPoint,
    pointCode: 'Q-101',
    isFailure: false,
    ...overrides,
  };
}
