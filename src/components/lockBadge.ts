import type { LockView } from '../domain/permitView';
import { i18n } from '../i18n';
import type { Tone } from '../theme/colors';

/** Returns the props of the lock's Badge, or undefined for an accepted and confirmed lock. */
export function getLockBadge(
  lock: LockView,
): { label: string; tone: Tone } | undefined {
  if (lock.isRejected) {
    return { label: i18n.t('common.rejectedLock'), tone: 'danger' };
  }
  if (lock.isPendingSync) {
    return { label: i18n.t('common.pendingSync'), tone: 'neutral' };
  }
  return lock.isConfirmed
    ? undefined
    : { label: i18n.t('common.scanToConfirm'), tone: 'warning' };
}
