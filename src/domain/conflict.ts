import type { LockView, PointView } from './permitView';
import type { QueueEntry } from './queuedAction';

/** Lists the locks of `userId` at the point of a refused lock; none for any other action. */
export function listOwnLocks(
  { action }: QueueEntry,
  points: PointView[] | undefined,
  userId: string | undefined,
): LockView[] {
  const point = points?.find(row => row.pointId === action.pointId);
  const locks = action.type === 'lock' ? point?.locks : undefined;
  return locks?.filter(lock => lock.ownerId === userId) ?? [];
}

/** As on the server, one owner's locks are the same padlock unless their numbers differ. */
export function findRejectedLock(
  { action }: QueueEntry,
  ownLocks: LockView[],
): LockView | undefined {
  return ownLocks.find(
    ({ isRejected, lockNumber }) =>
      isRejected &&
      (!lockNumber ||
        !action.lockNumber ||
        lockNumber.toLowerCase() === action.lockNumber.toLowerCase()),
  );
}
