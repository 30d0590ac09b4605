import {
  isPermitIssuer,
  type PermitView,
  type PointView,
} from '../../domain/permitView';
import { countLocksByOwner } from './pointGroups';

export interface Participant {
  userId: string;
  isIssuer: boolean;
  isAssigned: boolean;
  lockCount: number;
}

/** Lists the issuer, the assignees, and former assignees who still have a lock. */
export function listParticipants(
  permit: PermitView,
  points: PointView[],
): Participant[] {
  const lockCounts = countLocksByOwner(points);
  const userIds = new Set([
    permit.issuerId,
    permit.startedById ?? permit.issuerId,
    ...permit.assignedUserIds,
    ...lockCounts.keys(),
  ]);

  return [...userIds].map(userId => ({
    userId,
    isIssuer: isPermitIssuer(permit, userId),
    isAssigned: permit.assignedUserIds.includes(userId),
    lockCount: lockCounts.get(userId) ?? 0,
  }));
}
