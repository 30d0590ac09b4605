import { isRecorded } from '../../domain/permitSteps';
import {
  isPermitActive,
  type PermitView,
  type PointView,
} from '../../domain/permitView';

/** An energy point's lock step and its test steps. */
export interface PointGroup {
  point: PointView;
  tests: PointView[];
}

export function isRemovingLocks(permit: PermitView): boolean {
  return permit.isOpen && !isPermitActive(permit);
}

/** Groups `points` by energy point, in step order or, while locks are being removed, in reverse. */
export function groupPoints(
  permit: PermitView,
  points: PointView[],
): PointGroup[] {
  const groups = points
    .filter(point => point.kind === 'lock')
    .map<PointGroup>(point => ({ point, tests: [] }));
  const groupsByPointId = new Map(
    groups.map(group => [group.point.pointId, group]),
  );
  for (const test of points.filter(point => point.kind === 'test')) {
    groupsByPointId.get(test.energyPointId)?.tests.push(test);
  }
  return isRemovingLocks(permit) ? groups.reverse() : groups;
}

/** Returns the first test that can be recorded now and has no pass. */
export function findNextTest(
  permit: PermitView,
  { point, tests }: PointGroup,
): PointView | undefined {
  if (!isPermitActive(permit) || point.state !== 'locked') {
    return undefined;
  }
  return tests.find(test => !isRecorded(test));
}

/** Returns the first step that was selected manually and still needs confirmation. */
export function findUnconfirmedStep(
  permit: PermitView,
  { point, tests }: PointGroup,
): PointView | undefined {
  return isPermitActive(permit)
    ? [point, ...tests].find(step => !step.isConfirmed)
    : undefined;
}

export function listUntaggedPoints(points: PointView[]): PointView[] {
  return points.filter(point => point.kind === 'lock' && !point.isScanRequired);
}

/** Counts each owner's accepted locks. An owner with only rejected locks has a count of 0. */
export function countLocksByOwner(points: PointView[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { ownerId, isRejected } of points.flatMap(
    point => point.locks ?? [],
  )) {
    counts.set(ownerId, (counts.get(ownerId) ?? 0) + (isRejected ? 0 : 1));
  }
  return counts;
}
