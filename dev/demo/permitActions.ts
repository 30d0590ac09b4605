import type { Action, ActionResult, Permit } from '../../src/services/api';
import type { ApiSession } from './ApiSession';
import type { MachinePoint } from './createMachine';

export function recordAction(
  worker: ApiSession,
  permit: Permit,
  action: Omit<Action, 'deviceTime'>,
): Promise<ActionResult> {
  return worker.post(`/permits/${permit.id}/actions`, {
    ...action,
    deviceTime: new Date().toISOString(),
  });
}

export function lockPoint(
  worker: ApiSession,
  permit: Permit,
  point: MachinePoint,
  lockNumber?: string,
): Promise<ActionResult> {
  return recordAction(worker, permit, {
    type: 'lock',
    pointId: point.id,
    tagUid: point.tagUid,
    lockNumber,
  });
}

export function removeLock(
  worker: ApiSession,
  permit: Permit,
  point: MachinePoint,
): Promise<ActionResult> {
  return recordAction(worker, permit, {
    type: 'remove',
    pointId: point.id,
    tagUid: point.tagUid,
  });
}

/** Records every test of the point: with measuredValue if given, otherwise as a pass. */
export async function recordTests(
  worker: ApiSession,
  permit: Permit,
  point: MachinePoint,
  measuredValue?: number,
): Promise<void> {
  for (const test of point.tests) {
    await recordAction(worker, permit, {
      type: 'test',
      pointId: test.id,
      tagUid: point.tagUid,
      measuredValue: measuredValue ?? test.expectedValue,
    });
  }
}

/** Locks each point, with consecutive lock numbers, and passes its tests. */
export async function isolatePoints(
  worker: ApiSession,
  permit: Permit,
  points: MachinePoint[],
  firstLockNumber = 1,
): Promise<void> {
  for (const [index, point] of points.entries()) {
    await lockPoint(
      worker,
      permit,
      point,
      String(firstLockNumber + index).padStart(4, '0'),
    );
    await recordTests(worker, permit, point);
  }
}
