import { addDays, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { PhotoField } from '../../components/form/PhotoField';
import { SelectField } from '../../components/form/SelectField';
import { IconCircle } from '../../components/IconCircle';
import { NoQualificationTypes } from '../../components/people/NoQualificationTypes';
import { PersonCard } from '../../components/people/PersonCard';
import { QueryContent } from '../../components/QueryContent';
import { toCalendarDate } from '../../domain/calendarDate';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useSuggestedValue } from '../../hooks/useSuggestedValue';
import { useToast } from '../../hooks/useToast';
import { formatEnergyTypes, formatValidityDays } from '../../i18n/peopleText';
import type { AppScreenProps } from '../../navigation/types';
import {
  useCreateTrainingMutation,
  useListQualificationTypesQuery,
  type QualificationType,
} from '../../services/api';
import { trainingSchema } from './schema';

export function TrainingFormScreen({
  navigation,
  route,
}: AppScreenProps<'TrainingForm'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { user, qualificationTypeId = '' } = route.params;
  const [isUploadPending, setIsUploadPending] = useState(false);
  const typesQuery = useListQualificationTypesQuery();
  const [createTraining] = useCreateTrainingMutation();
  const { form, submitForm } = useMutationForm({
    schema: trainingSchema,
    isUploadPending,
    defaultValues: {
      qualificationTypeId,
      issuedAt: toCalendarDate(Date.now()),
      expiresAt: '',
      documentUrl: '',
    },
    sendValues: trainingInput =>
      createTraining({ id: user.id, trainingInput }).unwrap(),
    onSaved: () => {
      showToast({ message: t('qualifications.training.saved') });
      navigation.goBack();
    },
  });
  const { control } = form;
  const [typeId, issuedAt] = form.watch(['qualificationTypeId', 'issuedAt']);
  const type = typesQuery.data?.items.find(({ id }) => id === typeId);
  useSuggestedValue(
    form,
    'expiresAt',
    type && toCalendarDate(addDays(parseISO(issuedAt), type.validityDays)),
  );

  function renderFields(types: QualificationType[]): ReactElement {
    return (
      <>
        <SelectField
          control={control}
          name="qualificationTypeId"
          label={t('qualifications.training.type')}
          placeholder={t('qualifications.training.typePlaceholder')}
          hint={
            type &&
            t('qualifications.training.coversHint', {
              energyTypes: formatEnergyTypes(type.energyTypes),
            })
          }
          icon="school-outline"
          options={types.map(({ id, name, energyTypes }) => ({
            value: id,
            label: name,
            description: formatEnergyTypes(energyTypes),
            leading: <IconCircle icon="school-outline" />,
          }))}
        />
        <DateField
          control={control}
          name="issuedAt"
          label={t('qualifications.training.issuedAt')}
        />
        <DateField
          control={control}
          name="expiresAt"
          label={t('qualifications.training.expiresAt')}
          hint={
            type &&
            t('qualifications.training.expiryHint', {
              duration: formatValidityDays(type.validityDays),
            })
          }
        />
        <PhotoField
          control={control}
          name="documentUrl"
          kind="document"
          label={t('qualifications.training.document')}
          hint={t('qualifications.training.documentHint')}
          onPendingChange={setIsUploadPending}
        />
      </>
    );
  }

  return (
    <FormScreen
      title={t('qualifications.training.add')}
      errors={form.formState.errors}
      submitButton={{
        label: t('common.save'),
        isDisabled: !typesQuery.data?.items.length,
        disabledReason: isUploadPending ? t('media.pendingReason') : undefined,
        onPress: submitForm,
      }}
    >
      <PersonCard user={user} />
      <QueryContent query={typesQuery}>
        {({ items }) =>
          items.length > 0 ? renderFields(items) : <NoQualificationTypes />
        }
      </QueryContent>
    </FormScreen>
  );
}
