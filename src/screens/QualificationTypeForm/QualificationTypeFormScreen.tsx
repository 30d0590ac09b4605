import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxGroupField } from '../../components/form/CheckboxGroupField';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { ENERGY_TYPES } from '../../domain/energyTypes';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useToast } from '../../hooks/useToast';
import type { AppScreenProps } from '../../navigation/types';
import {
  useCreateQualificationTypeMutation,
  useDeleteQualificationTypeMutation,
  useUpdateQualificationTypeMutation,
} from '../../services/api';
import { qualificationTypeSchema } from './schema';

export function QualificationTypeFormScreen({
  navigation,
  route,
}: AppScreenProps<'QualificationTypeForm'>): ReactElement {
  const { t } = useTranslation();
  const type = route.params?.qualificationType;
  const showToast = useToast();
  const [createType] = useCreateQualificationTypeMutation();
  const [updateType] = useUpdateQualificationTypeMutation();
  const [deleteType] = useDeleteQualificationTypeMutation();
  const { form, submitForm, allowLeaving } = useMutationForm({
    schema: qualificationTypeSchema,
    defaultValues: {
      name: type?.name ?? '',
      validityDays: String(type?.validityDays ?? ''),
      energyTypes: type?.energyTypes ?? [],
    },
    sendValues: qualificationTypeInput =>
      type
        ? updateType({ id: type.id, qualificationTypeInput }).unwrap()
        : createType({ qualificationTypeInput }).unwrap(),
    onSaved: () => {
      showToast({ message: t('qualifications.types.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(`qualifications.types.${type ? 'editTitle' : 'add'}`)}
      errors={form.formState.errors}
      submitButton={{ label: t('common.save'), onPress: submitForm }}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('qualifications.types.name')}
        placeholder={t('qualifications.types.namePlaceholder')}
      />
      <TextField
        control={form.control}
        name="validityDays"
        label={t('qualifications.types.validityDays')}
        hint={t('qualifications.types.validityHint')}
        icon="calendar-outline"
        inputMode="numeric"
      />
      {type && (
        <Notice
          tone="primary"
          message={t('qualifications.types.energyTypesWarning')}
        />
      )}
      <CheckboxGroupField
        control={form.control}
        name="energyTypes"
        label={t('qualifications.types.energyTypes')}
        options={ENERGY_TYPES.map(value => ({
          value,
          label: t(`common.energyTypes.${value}`),
        }))}
      />
      {type && (
        <DeleteRecordButton
          label={t('qualifications.types.deletion.action')}
          deletion={{
            title: t('qualifications.types.deletion.title', {
              name: type.name,
            }),
            message: t('qualifications.types.deletion.message'),
            successMessage: t('qualifications.types.deletion.done'),
            sendRequest: () => deleteType({ id: type.id }),
          }}
          allowLeaving={allowLeaving}
        />
      )}
    </FormScreen>
  );
}
