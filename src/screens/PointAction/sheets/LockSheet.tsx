import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { formatList } from '../../../i18n/format';
import { Identification } from '../components/Identification';
import { StepInstruction } from '../components/StepInstruction';
import { StepPhoto } from '../components/StepPhoto';
import { StepSheet } from '../components/StepSheet';
import { useActionSubmission } from '../hooks/useActionSubmission';
import { useLocalRefusal } from '../hooks/useLocalRefusal';
import { useOrderConfirmation } from '../hooks/useOrderConfirmation';
import { useOtherPermitNumbers } from '../hooks/useOtherPermitNumbers';
import { RefusalSheet } from '../outcomes/RefusalSheet';
import { ResultSheet } from '../outcomes/ResultSheet';
import { SubmissionErrorSheet } from '../outcomes/SubmissionErrorSheet';
import { usePointAction } from '../PointActionContext';

const MAX_LOCK_NUMBER_LENGTH = 40;

export function LockSheet(): ReactElement {
  const { t } = useTranslation();
  const { lockStep } = usePointAction();
  const step = { type: 'lock', point: lockStep } as const;
  const { outcome, isSubmitting, submitFields, clearOutcome } =
    useActionSubmission(lockStep);
  const refusal = useLocalRefusal('lock');
  const confirmOrder = useOrderConfirmation(step);
  const otherPermitNumbers = useOtherPermitNumbers();
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({ defaultValues: { lockNumber: '' } });
  useUnsavedChangesGuard(isDirty && !isSubmitting && !outcome);

  const applyLock = handleSubmit(async ({ lockNumber }) => {
    if (await confirmOrder()) {
      await submitFields({
        type: 'lock',
        lockNumber: lockNumber.trim() || undefined,
      });
    }
  });

  if (outcome && 'error' in outcome) {
    return (
      <SubmissionErrorSheet
        step={step}
        outcome={outcome}
        onReturnToForm={clearOutcome}
      />
    );
  }
  if (outcome) {
    return (
      <ResultSheet
        icon="lock-closed"
        tone="warning"
        title={t('pointAction.result.locked', { code: lockStep.code })}
      />
    );
  }
  if (refusal) {
    return <RefusalSheet step={step} refusal={refusal} />;
  }
  return (
    <StepSheet
      step={lockStep}
      footer={
        <Button
          icon="lock-closed"
          label={t('pointAction.lock.submit')}
          onPress={applyLock}
        />
      }
    >
      <StepPhoto />
      <StepInstruction step={lockStep} />
      {otherPermitNumbers.length > 0 && (
        <Notice
          tone="primary"
          icon="layers"
          title={t('pointAction.otherPermits.lockTitle', {
            permitNumbers: formatList(otherPermitNumbers),
          })}
          message={t('pointAction.otherPermits.lockMessage')}
        />
      )}
      <Identification
        step={lockStep}
        scannedLabel={t('pointAction.identification.scannedAndEligible')}
      />
      <TextField
        control={control}
        name="lockNumber"
        label={t('pointAction.lock.lockNumber')}
        placeholder={t('pointAction.lock.lockNumberPlaceholder')}
        icon="lock-closed-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_LOCK_NUMBER_LENGTH}
      />
    </StepSheet>
  );
}
