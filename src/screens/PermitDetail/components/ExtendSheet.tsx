import { addHours, max, roundToNearestMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationSheet } from '../../../components/MutationSheet';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { createExtensionSchema } from '../../../domain/permitSchemas';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useToast } from '../../../hooks/useToast';
import { formatTimePhrase } from '../../../i18n/format';
import { useExtendPermitMutation, type Permit } from '../../../services/api';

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
  const { form, submitForm, errorMessage } = useRequestForm({
    schema: createExtensionSchema(permit.plannedEnd),
    defaultValues: { plannedEnd: getDefaultEnd(permit.plannedEnd) },
    sendValues: extensionInput =>
      extendPermit({ id: permit.id, extensionInput }).unwrap(),
    onSaved: (_permit, { plannedEnd }) => {
      showToast({ message: t('done', { time: formatTimePhrase(plannedEnd) }) });
      onClose();
    },
  });

  return (
    <MutationSheet
      title={t('action')}
      submitButton={{
        label: t('action'),
        onPress: submitForm,
      }}
      errorMessage={errorMessage}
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
