import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CrewPicker } from '../../../components/CrewPicker';
import { MutationSheet } from '../../../components/MutationSheet';
import { Notice } from '../../../components/Notice';
import { assigneesSchema } from '../../../domain/permitSchemas';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useToast } from '../../../hooks/useToast';
import { useReassignPermitMutation } from '../../../services/api';
import { useNameList } from '../hooks/useNameList';
import { countLocksByOwner } from '../pointGroups';
import type { PermitProps } from '../types';

interface ReassignSheetProps extends Omit<PermitProps, 'isLive'> {
  onClose: () => void;
}

export function ReassignSheet({
  permit,
  points,
  onClose,
}: ReassignSheetProps): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'permitLifecycle.reassign',
  });
  const showToast = useToast();
  const [reassignPermit] = useReassignPermitMutation();
  const { form, submitForm, errorMessage } = useRequestForm({
    schema: assigneesSchema,
    defaultValues: { assignedUserIds: permit.assignedUserIds },
    sendValues: assigneesInput =>
      reassignPermit({ id: permit.id, assigneesInput }).unwrap(),
    onSaved: () => {
      showToast({ message: t('done') });
      onClose();
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'assignedUserIds',
  });
  const lockOwnerIds = [...countLocksByOwner(points).keys()];
  const unassignedOwnerNames = useNameList(
    lockOwnerIds.filter(ownerId => !field.value.includes(ownerId)),
  );

  return (
    <MutationSheet
      title={t('action')}
      submitButton={{ label: t('save'), onPress: submitForm }}
      errorMessage={errorMessage}
      onClose={onClose}
    >
      <CrewPicker
        userIds={field.value}
        onChange={field.onChange}
        siteId={permit.siteId}
        energyTypes={[...new Set(points.map(point => point.energyType))]}
        errorMessage={fieldState.error?.message}
      />
      {unassignedOwnerNames ? (
        <Notice
          tone="primary"
          icon="lock-closed"
          message={t('locksStay', { names: unassignedOwnerNames })}
        />
      ) : null}
    </MutationSheet>
  );
}
