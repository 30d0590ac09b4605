import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionCard } from '../../../components/AttentionCard';
import { Button } from '../../../components/Button';
import { findRejectedLock, listOwnLocks } from '../../../domain/conflict';
import type { QueueEntry } from '../../../domain/queuedAction';
import { formatTimestamp, joinDetails } from '../../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectPermitView } from '../../../redux/permits/selectors';
import { acknowledgeConflict } from '../../../redux/queue/thunks';
import { selectUserId } from '../../../redux/session/selectors';
import {
  formatConflictCause,
  formatConflictInstruction,
  formatConflictTitle,
} from '../conflictText';
import { RejectedLockButtons } from './RejectedLockButtons';

export function ConflictCard({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const view = useAppSelector(state => selectPermitView(state, entry.permitId));
  const ownLocks = listOwnLocks(entry, view?.points, userId);
  const rejectedLock = findRejectedLock(entry, ownLocks);

  return (
    <AttentionCard
      icon={entry.isFailure ? 'warning' : 'git-compare'}
      title={formatConflictTitle(entry)}
      subtitle={joinDetails(
        entry.pointCode,
        entry.permitNumber,
        formatTimestamp(entry.action.deviceTime),
      )}
      message={formatConflictCause(entry)}
      instruction={formatConflictInstruction(entry, view?.permit, ownLocks)}
    >
      {view && rejectedLock ? (
        <RejectedLockButtons
          entry={entry}
          permit={view.permit}
          lockId={rejectedLock.id}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('common.acknowledge')}
          onPress={() => dispatch(acknowledgeConflict(entry))}
        />
      )}
    </AttentionCard>
  );
}
