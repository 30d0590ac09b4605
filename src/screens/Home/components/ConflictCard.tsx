import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueueEntry } from '../../../domain/queuedAction';
import type { home } from '../../../i18n/en/home';
import { formatTimestamp, joinDetails } from '../../../i18n/format';
import { useAppDispatch } from '../../../redux/hooks';
import { acknowledgeConflict } from '../../../redux/queue/thunks';
import { AttentionCard } from './AttentionCard';

function getConflictKind(entry: QueueEntry): keyof typeof home.conflict.titles {
  if (!entry.isFailure) {
    return entry.action.type;
  }
  return entry.refusal?.isRecorded ? 'recordedFailure' : 'failure';
}

export function ConflictCard({ entry }: { entry: QueueEntry }): ReactElement {
  const { pointCode, permitNumber, refusal } = entry;
  const { deviceTime, lockNumber } = entry.action;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const kind = getConflictKind(entry);
  return (
    <AttentionCard
      icon="git-compare"
      title={t(`home.conflict.titles.${kind}`, { pointCode })}
      subtitle={joinDetails(
        lockNumber && t('myLocks.lockNumber', { lockNumber }),
        permitNumber,
        formatTimestamp(deviceTime),
      )}
      message={refusal?.reason}
      instruction={t(`home.conflict.instructions.${kind}`, { pointCode })}
      onAcknowledge={() => dispatch(acknowledgeConflict(entry))}
    />
  );
}
