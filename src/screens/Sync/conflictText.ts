import { findRejectedLock } from '../../domain/conflict';
import { isPermitActive, type LockView } from '../../domain/permitView';
import type { QueuedAction, QueueEntry } from '../../domain/queuedAction';
import { i18n } from '../../i18n';
import { formatTimePhrase } from '../../i18n/format';
import type { Permit } from '../../services/api';

type ConflictKind = QueuedAction['type'] | 'failure' | 'recordedFailure';

function getConflictKind(entry: QueueEntry): ConflictKind {
  if (!entry.isFailure) {
    return entry.action.type;
  }
  return entry.refusal?.isRecorded ? 'recordedFailure' : 'failure';
}

export function formatConflictTitle(entry: QueueEntry): string {
  const { lockNumber, type } = entry.action;
  return type === 'lock' && lockNumber
    ? i18n.t('sync.conflict.titles.numberedLock', { lockNumber })
    : i18n.t(`sync.conflict.titles.${getConflictKind(entry)}`);
}

export function formatConflictCause({
  refusal,
}: QueueEntry): string | undefined {
  if (!refusal?.stateChange) {
    return refusal?.reason;
  }
  const { state, at } = refusal.stateChange;
  return i18n.t(`sync.conflict.stateChanges.${state}`, {
    time: formatTimePhrase(at),
  });
}

export function formatConflictInstruction(
  entry: QueueEntry,
  permit: Permit | undefined,
  ownLocks: LockView[],
): string {
  const { pointCode } = entry;
  const kind = getConflictKind(entry);
  const hasAcceptedLock = ownLocks.some(lock => !lock.isRejected);
  if (hasAcceptedLock && !findRejectedLock(entry, ownLocks)) {
    return i18n.t('sync.conflict.instructions.acceptedLock', { pointCode });
  }
  if (kind === 'lock' && permit && isPermitActive(permit)) {
    return i18n.t('sync.conflict.instructions.activePermitLock', { pointCode });
  }
  return i18n.t(`sync.conflict.instructions.${kind}`, { pointCode });
}
