import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ReenergiseWarning } from '../../../components/ReenergiseWarning';
import { isQueueable, type QueueEntry } from '../../../domain/queuedAction';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useToast } from '../../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectOtherPermitNumbers } from '../../../redux/permits/lockSelectors';
import { removeRejectedLock } from '../../../redux/queue/removeRejectedLock';
import { acknowledgeConflict } from '../../../redux/queue/thunks';
import type { Permit } from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';

interface RejectedLockButtonsProps {
  entry: QueueEntry;
  permit: Permit;
  lockId: string;
}

export function RejectedLockButtons({
  entry,
  permit,
  lockId,
}: RejectedLockButtonsProps): ReactElement {
  const { energyPointId, pointCode } = entry;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const otherPermitNumbers = useAppSelector(state =>
    selectOtherPermitNumbers(state, permit.id, energyPointId),
  );
  const canQueueRemoval = isQueueable({ type: 'remove' }, permit.state);

  async function recordRemoval(): Promise<void> {
    const error = await dispatch(removeRejectedLock(entry, permit, lockId));
    showToast(
      error
        ? { tone: 'danger', message: getErrorMessage(error) }
        : {
            tone: 'neutral',
            message: t('sync.conflict.removalRecorded', { pointCode }),
          },
    );
  }

  async function keepPadlock(): Promise<void> {
    await dispatch(acknowledgeConflict(entry));
    showToast({ tone: 'neutral', message: t('sync.conflict.padlockKept') });
  }

  return (
    <>
      <ReenergiseWarning permitNumbers={otherPermitNumbers} />
      <Button
        variant="secondary"
        label={t('sync.conflict.recordRemoval')}
        disabledReason={canQueueRemoval ? undefined : offlineReason}
        onPress={recordRemoval}
      />
      <Button
        variant="text"
        label={t('sync.conflict.keepPadlock')}
        onPress={keepPadlock}
      />
    </>
  );
}
