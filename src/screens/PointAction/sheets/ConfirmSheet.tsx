import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import type { PointView } from '../../../domain/permitView';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { Identification } from '../components/Identification';
import { LockRow } from '../components/LockRow';
import { StepSheet } from '../components/StepSheet';
import { TestRow } from '../components/TestRow';
import { useActionSubmission } from '../hooks/useActionSubmission';
import { useStepTagUid } from '../hooks/useStepTagUid';
import { ResultSheet } from '../outcomes/ResultSheet';
import { SubmissionErrorSheet } from '../outcomes/SubmissionErrorSheet';
import { usePointAction } from '../PointActionContext';
import { confirmationSchema } from '../schemas';

/** Confirms manually recorded work: by a scan or, for an unreadable tag, by an issuer's reason. */
export function ConfirmSheet({ step }: { step: PointView }): ReactElement {
  const { t } = useTranslation();
  const { lockStep, testSteps } = usePointAction();
  const offlineReason = useOfflineReason();
  const isScanned = useStepTagUid(step) !== undefined;
  const isReasonRequired = useHasPermission('issue_permit') && !isScanned;
  const { outcome, isSubmitting, submitFields, clearOutcome } =
    useActionSubmission(step);
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({
    defaultValues: { confirmationReason: '' },
    resolver: zodResolver(confirmationSchema),
  });
  useUnsavedChangesGuard(isDirty && !isSubmitting && !outcome);

  if (outcome && 'error' in outcome) {
    return (
      <SubmissionErrorSheet
        step={{ type: 'confirm', point: step }}
        outcome={outcome}
        onReturnToForm={clearOutcome}
      />
    );
  }
  if (outcome) {
    const title =
      outcome.status === 'queued'
        ? t('pointAction.result.confirmationSaved')
        : t('pointAction.result.confirmed', { code: step.code });
    return <ResultSheet icon="radio" tone="primary" title={title} />;
  }

  const label = t('pointAction.confirm.submit');
  const footer = isReasonRequired ? (
    <Button
      label={label}
      disabledReason={offlineReason}
      onPress={handleSubmit(fields =>
        submitFields({ type: 'confirm_point', ...fields }),
      )}
    />
  ) : (
    <Button
      label={label}
      disabledReason={
        isScanned ? undefined : t('pointAction.confirm.askIssuer')
      }
      onPress={() => submitFields({ type: 'confirm_point' })}
    />
  );

  return (
    <StepSheet step={step} footer={footer}>
      <Text variant="bodyStrong">
        {t(
          isReasonRequired
            ? 'pointAction.confirm.reasonInstruction'
            : 'pointAction.confirm.scanInstruction',
        )}
      </Text>
      <RowGroup>
        {lockStep.locks?.map(lock => (
          <LockRow key={lock.id} lock={lock} />
        ))}
        {testSteps.map(testStep => (
          <TestRow key={testStep.id} step={testStep} />
        ))}
      </RowGroup>
      <Identification step={step} />
      {isReasonRequired && (
        <TextField
          control={control}
          name="confirmationReason"
          label={t('pointAction.confirm.reason')}
          multiline
        />
      )}
    </StepSheet>
  );
}
