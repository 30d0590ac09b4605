import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ReenergiseWarning } from '../../../components/ReenergiseWarning';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { isPermitActive } from '../../../domain/permitView';
import type { LockView } from '../../../domain/permitView';
import { isLastConfirmedLock, isLastLock } from '../../../domain/pointTask';
import { isQueueable } from '../../../domain/queuedAction';
import { joinDetails } from '../../../i18n/format';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOnline } from '../../../redux/sync/selectors';
import { LockRow } from '../components/LockRow';
import { StepPhoto } from '../components/StepPhoto';
import { StepSheet } from '../components/StepSheet';
import { useActionSubmission } from '../hooks/useActionSubmission';
import { useOrderConfirmation } from '../hooks/useOrderConfirmation';
import { useOtherPermitNumbers } from '../hooks/useOtherPermitNumbers';
import { RemovalOutcomeSheet } from '../outcomes/RemovalOutcomeSheet';
import { usePointAction } from '../PointActionContext';

/** Removes the user's own lock. */
export function RemoveSheet({ lock }: { lock: LockView }): ReactElement {
  const { t } = useTranslation();
  const { permit, lockStep } = usePointAction();
  const isOnline = useAppSelector(selectIsOnline);
  const { outcome, submitFields, clearOutcome } = useActionSubmission(lockStep);
  const confirmOrder = useOrderConfirmation({
    type: 'remove',
    point: lockStep,
  });
  const otherPermitNumbers = useOtherPermitNumbers();
  const fields = { type: 'remove', lockId: lock.id } as const;
  const canSubmit = isOnline || isQueueable(fields, permit.state);
  const isLast = isLastLock(lockStep, lock);

  async function removeLock(): Promise<void> {
    if (await confirmOrder()) {
      await submitFields(fields);
    }
  }

  if (outcome) {
    return (
      <RemovalOutcomeSheet outcome={outcome} onReturnToForm={clearOutcome} />
    );
  }
  return (
    <StepSheet
      step={lockStep}
      footer={
        <Button
          icon="lock-open"
          label={t('pointAction.remove.submit')}
          disabledReason={
            canSubmit ? undefined : t('pointAction.remove.needsConnection')
          }
          onPress={removeLock}
        />
      }
    >
      <StepPhoto />
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          permit.number,
          lockStep.normalState &&
            t('pointAction.remove.normalState', {
              state: lockStep.normalState,
            }),
        )}
      </Text>
      <Text variant="bodyStrong">
        {t('pointAction.remove.waitInstruction')}
      </Text>
      <RowGroup>
        <LockRow lock={lock} />
      </RowGroup>
      <ReenergiseWarning permitNumbers={otherPermitNumbers} />
      {isPermitActive(permit) &&
        (isLast || isLastConfirmedLock(lockStep, lock)) && (
          <Notice
            tone="warning"
            title={t(
              isLast
                ? 'pointAction.remove.lastLockTitle'
                : 'pointAction.remove.lastConfirmedLockTitle',
            )}
            message={t(
              permit.state === 'in_progress'
                ? 'pointAction.remove.lastLockDuringWork'
                : 'pointAction.remove.lastLockMessage',
            )}
          />
        )}
    </StepSheet>
  );
}
