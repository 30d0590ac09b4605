import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { ReenergiseWarning } from '../../../components/ReenergiseWarning';
import type { LockView } from '../../../domain/permitView';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { StepSheet } from '../components/StepSheet';
import { useActionSubmission } from '../hooks/useActionSubmission';
import { useOtherPermitNumbers } from '../hooks/useOtherPermitNumbers';
import { RefusalSheet } from '../outcomes/RefusalSheet';
import { RemovalOutcomeSheet } from '../outcomes/RemovalOutcomeSheet';
import { usePointAction } from '../PointActionContext';
import { overrideSchema } from '../schemas';

const CHECK_NAMES = [
  'isOwnerUnable',
  'isOwnerClear',
  'isContactTried',
] as const;

/** Removes another user's lock, which only an administrator may do. */
export function OverrideSheet({ lock }: { lock: LockView }): ReactElement {
  const { t } = useTranslation();
  const { lockStep } = usePointAction();
  const owner = { name: lock.ownerName };
  const isAdministrator = useHasPermission('manage_users');
  const offlineReason = useOfflineReason();
  const otherPermitNumbers = useOtherPermitNumbers();
  const { outcome, isSubmitting, submitFields, clearOutcome } =
    useActionSubmission(lockStep);
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({
    defaultValues: {
      isOwnerUnable: false,
      isOwnerClear: false,
      isContactTried: false,
      overrideReason: '',
    },
    resolver: zodResolver(overrideSchema),
  });
  useUnsavedChangesGuard(isDirty && !isSubmitting && !outcome);

  const overrideLock = handleSubmit(({ overrideReason }) =>
    submitFields({ type: 'remove', lockId: lock.id, overrideReason }),
  );

  if (outcome) {
    return (
      <RemovalOutcomeSheet outcome={outcome} onReturnToForm={clearOutcome} />
    );
  }
  if (!isAdministrator) {
    return (
      <RefusalSheet
        step={{ type: 'remove', point: lockStep }}
        refusal={{
          code: 'not_lock_owner',
          reason: t('pointAction.refusal.reasons.not_lock_owner', owner),
          advice: t('pointAction.refusal.advice.not_lock_owner'),
        }}
      />
    );
  }
  return (
    <StepSheet
      step={lockStep}
      footer={
        <Button
          variant="danger"
          icon="lock-open"
          label={t('pointAction.override.submit')}
          disabledReason={offlineReason}
          onPress={overrideLock}
        />
      }
    >
      <Notice
        tone="warning"
        title={t('pointAction.override.title', owner)}
        message={t('pointAction.override.message', owner)}
      />
      <ReenergiseWarning permitNumbers={otherPermitNumbers} />
      <View>
        {CHECK_NAMES.map(name => (
          <CheckboxField
            key={name}
            control={control}
            name={name}
            label={t(`pointAction.override.${name}`, owner)}
          />
        ))}
      </View>
      <TextField
        control={control}
        name="overrideReason"
        label={t('pointAction.override.reason')}
        multiline
      />
    </StepSheet>
  );
}
