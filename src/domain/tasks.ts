import type { Permission } from '../services/api';
import { listRemainingSteps, type PermitStep } from './permitSteps';
import {
  isPermitActive,
  isPermitAssignee,
  isPermitIssuer,
  type PermitView,
  type PermitWithPoints,
} from './permitView';

export interface StepTask extends PermitStep {
  permit: PermitView;
}

export interface IssuerTask {
  type: 'resolveStop' | 'reviewFailure' | 'start' | 'extend' | 'release';
  permit: PermitView;
  point?: undefined;
}

export type Task = StepTask | IssuerTask;

interface TaskOwner {
  userId: string | undefined;
  permissions: Permission[];
}

/** Lower comes first. Equal priorities keep the permit's step order. */
const taskPriorities: Record<Task['type'], number> = {
  resolveStop: 0,
  reviewFailure: 1,
  start: 2,
  lock: 3,
  test: 3,
  confirm: 3,
  remove: 4,
  extend: 5,
  release: 6,
};

function listStepTasks(
  { permit, points = [] }: PermitWithPoints,
  { userId, permissions }: TaskOwner,
): StepTask[] {
  const isAssigned = isPermitAssignee(permit, userId);
  const lockedPointIds = new Set(
    points.filter(row => row.state === 'locked').map(row => row.pointId),
  );

  function isActionable({ type, point }: PermitStep): boolean {
    switch (type) {
      case 'lock':
        return isAssigned && permissions.includes('lock');
      case 'test':
        return (
          isAssigned &&
          permissions.includes('test') &&
          lockedPointIds.has(point.energyPointId)
        );
      case 'confirm':
        return isAssigned || isPermitIssuer(permit, userId);
      case 'remove':
        return true;
    }
  }

  return listRemainingSteps(permit, points, userId)
    .filter(isActionable)
    .map(step => ({ ...step, permit }));
}

function getIssuerTaskType(
  permit: PermitView,
  now: number,
): IssuerTask['type'] | undefined {
  if (!isPermitActive(permit)) {
    return permit.state === 'draft' ? 'release' : undefined;
  }
  if (permit.stopWorkReason) {
    return 'resolveStop';
  }
  if (permit.markerCounts.failed > 0) {
    return 'reviewFailure';
  }
  if (permit.state === 'ready') {
    return 'start';
  }
  return Date.parse(permit.plannedEnd) < now ? 'extend' : undefined;
}

function listIssuerTasks(
  permit: PermitView,
  { userId, permissions }: TaskOwner,
  now: number,
): IssuerTask[] {
  const isIssuer =
    isPermitIssuer(permit, userId) && permissions.includes('issue_permit');
  const type = isIssuer ? getIssuerTaskType(permit, now) : undefined;
  return type ? [{ type, permit }] : [];
}

/** Lists what `owner` can do now in `permits`, most urgent first. */
export function listTasks(
  permits: PermitWithPoints[],
  owner: TaskOwner,
  now: number,
): Task[] {
  return permits
    .flatMap((view): Task[] => [
      ...listIssuerTasks(view.permit, owner, now),
      ...listStepTasks(view, owner),
    ])
    .sort((a, b) => taskPriorities[a.type] - taskPriorities[b.type]);
}
