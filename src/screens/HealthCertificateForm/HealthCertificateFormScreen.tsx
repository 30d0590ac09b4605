import { addYears, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { RadioGroupField } from '../../components/form/RadioGroupField';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { PersonCard } from '../../components/people/PersonCard';
import { toCalendarDate } from '../../domain/calendarDate';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useSuggestedValue } from '../../hooks/useSuggestedValue';
import { useToast } from '../../hooks/useToast';
import type { AppScreenProps } from '../../navigation/types';
import { useCreateHealthCertificateMutation } from '../../services/api';
import { healthCertificateSchema } from './schema';

const DEFAULT_VALIDITY_YEARS = 1;

function getDefaultEndDate(validFrom: string): string {
  return toCalendarDate(addYears(parseISO(validFrom), DEFAULT_VALIDITY_YEARS));
}

export function HealthCertificateFormScreen({
  navigation,
  route,
}: AppScreenProps<'HealthCertificateForm'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { user } = route.params;
  const today = toCalendarDate(Date.now());
  const [createCertificate] = useCreateHealthCertificateMutation();
  const { form, submitForm } = useMutationForm({
    schema: healthCertificateSchema,
    // `result` has no default, so that "fit" is never recorded by omission.
    defaultValues: {
      result: undefined,
      validFrom: today,
      validTo: getDefaultEndDate(today),
    },
    sendValues: healthCertificateInput =>
      createCertificate({ id: user.id, healthCertificateInput }).unwrap(),
    onSaved: () => {
      showToast({ message: t('qualifications.health.saved') });
      navigation.goBack();
    },
  });
  const { control } = form;
  useSuggestedValue(
    form,
    'validTo',
    getDefaultEndDate(form.watch('validFrom')),
  );

  return (
    <FormScreen
      title={t('qualifications.health.add')}
      errors={form.formState.errors}
      submitButton={{ label: t('common.save'), onPress: submitForm }}
    >
      <PersonCard user={user} />
      <RadioGroupField
        control={control}
        name="result"
        label={t('qualifications.health.result')}
        options={[
          {
            value: 'fit',
            label: t('qualifications.health.fit'),
            description: t('qualifications.health.fitDescription'),
            leading: <IconCircle icon="checkmark" tone="success" />,
          },
          {
            value: 'unfit',
            label: t('qualifications.health.unfit'),
            description: t('qualifications.health.unfitDescription'),
            leading: <IconCircle icon="close" tone="danger" />,
          },
        ]}
      />
      <DateField
        control={control}
        name="validFrom"
        label={t('qualifications.health.validFrom')}
      />
      <DateField
        control={control}
        name="validTo"
        label={t('qualifications.health.validTo')}
        hint={t('qualifications.health.validToHint')}
      />
      <Notice
        tone="neutral"
        icon="eye-off"
        message={t('qualifications.health.privacy')}
      />
    </FormScreen>
  );
}
