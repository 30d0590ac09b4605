import { zodResolver } from '@hookform/resolvers/zod';
import { addHours, max, roundToNearestMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MutationSheet } from '../../../components/MutationSheet';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { createExtensionSchema } from '../../../domain/permitSchemas';
import { useToast } from '../../../hooks/useToast';
import { formatTimePhrase } from '../../../i18n/format';
import {
  useExtendPermitMutation,
  type ExtensionInput,
  type Permit,
} from '../../../services/api';
import { setFormErrors } from '../../../services/errorMessages';

const DEFAULT_EXTENSION_HOURS = 2;

function getDefaultEnd(currentEnd: string): string {
  const end = addHours(max([currentEnd, Date.now()]), DEFAULT_EXTENSION_HOURS);
  return roundToNearestMinutes(end, { nearestTo: 15 }).toISOString();
}

interface ExtendSheetProps {
  permit: Permit;
  onClose: () => void;
}

export function ExtendSheet({
  permit,
  onClose,
}: ExtendSheetProps): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'permitLifecycle.extend',
  });
  const showToast = useToast();
  const [extendPermit] = useExtendPermitMutation();
  const form = useForm({
    resolver: zodResolver(createExtensionSchema(permit.plannedEnd)),
    defaultValues: { plannedEnd: getDefaultEnd(permit.plannedEnd) },
  });

  async function saveExtension(extensionInput: ExtensionInput): Promise<void> {
    const { error } = await extendPermit({ id: permit.id, extensionInput });
    if (error) {
      setFormErrors(form, error);
      return;
    }
    showToast({
      message: t('done', { time: formatTimePhrase(extensionInput.plannedEnd) }),
    });
    onClose();
  }

  return (
    <MutationSheet
      title={t('action')}
      submitButton={{
        label: t('action'),
        onPress: form.handleSubmit(saveExtension),
      }}
      errorMessage={form.formState.errors.root?.server?.message}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="plannedEnd"
        label={t('newEnd')}
        hint={t('currentEnd', { time: formatTimePhrase(permit.plannedEnd) })}
      />
    </MutationSheet>
  );
}
