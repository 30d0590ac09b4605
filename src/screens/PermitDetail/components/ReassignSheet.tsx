import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CrewPicker } from '../../../components/CrewPicker';
import { MutationSheet } from '../../../components/MutationSheet';
import { Notice } from '../../../components/Notice';
import { assigneesSchema } from '../../../domain/permitSchemas';
import { useToast } from '../../../hooks/useToast';
import {
  useReassignPermitMutation,
  type AssigneesInput,
} from '../../../services/api';
import { setFormErrors } from '../../../services/errorMessages';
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
  const form = useForm({
    resolver: zodResolver(assigneesSchema),
    defaultValues: { assignedUserIds: permit.assignedUserIds },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'assignedUserIds',
  });
  const lockOwnerIds = [...countLocksByOwner(points).keys()];
  const unassignedOwnerNames = useNameList(
    lockOwnerIds.filter(ownerId => !field.value.includes(ownerId)),
  );

  async function saveCrew(assigneesInput: AssigneesInput): Promise<void> {
    const { error } = await reassignPermit({ id: permit.id, assigneesInput });
    if (error) {
      setFormErrors(form, error);
      return;
    }
    showToast({ message: t('done') });
    onClose();
  }

  return (
    <MutationSheet
      title={t('action')}
      submitButton={{ label: t('save'), onPress: form.handleSubmit(saveCrew) }}
      errorMessage={form.formState.errors.root?.server?.message}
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
