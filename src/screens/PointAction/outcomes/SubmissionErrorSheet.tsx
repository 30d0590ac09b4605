import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { PermitStep } from '../../../domain/permitSteps';
import { isTestStep } from '../../../domain/pointTask';
import type { ActionOutcome } from '../../../redux/queue/submitAction';
import { getErrorMessage } from '../../../services/errorMessages';
import { CallIssuerButton } from '../components/CallIssuerButton';
import { usePointAction } from '../PointActionContext';
import { RefusalSheet } from './RefusalSheet';

interface SubmissionErrorSheetProps {
  step: PermitStep;
  outcome: Extract<ActionOutcome, { error: unknown }>;
  /** The action was a failing reading. */
  isFailure?: boolean;
  onReturnToForm: () => void;
}

/** Shows an action that the server refused or that the phone could not store. */
export function SubmissionErrorSheet({
  step,
  outcome: { status, error },
  isFailure = false,
  onReturnToForm,
}: SubmissionErrorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openTask } = usePointAction();
  const { point } = step;

  function getTitle(): string {
    if (status === 'refused') {
      return t('pointAction.refusal.notAccepted');
    }
    return error.code === 'storage_failed'
      ? t('pointAction.refusal.notRecorded')
      : t('pointAction.refusal.notConfirmed');
  }

  return (
    <RefusalSheet
      step={step}
      refusal={{ code: error.code, reason: getErrorMessage(error) }}
      title={getTitle()}
      consequence={
        error.isRecorded ? t('pointAction.refusal.rejectedLock') : undefined
      }
      actions={
        <>
          {isFailure && <CallIssuerButton />}
          {status === 'notRecorded' && (
            <Button
              label={t('pointAction.refusal.tryAgain')}
              onPress={onReturnToForm}
            />
          )}
          {error.code === 'stale_test' && isTestStep(point) && (
            <Button
              label={t('pointAction.steps.test', { code: point.code })}
              onPress={() => openTask({ type: 'test', step: point })}
            />
          )}
        </>
      }
    >
      {isFailure && (
        <Notice
          tone="danger"
          message={t('pointAction.result.queuedFailureMessage')}
        />
      )}
    </RefusalSheet>
  );
}
