import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthFormScreen } from '../../components/form/AuthFormScreen';
import { EmailField } from '../../components/form/EmailField';
import { Notice } from '../../components/Notice';
import { accessCodeRequestSchema } from '../../domain/accountSchemas';
import type { AuthScreenProps } from '../../navigation/types';
import { useRequestAccessCodeMutation } from '../../services/api';
import { setFormErrors } from '../../services/errorMessages';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const [requestAccessCode] = useRequestAccessCodeMutation();
  const form = useForm({
    resolver: zodResolver(accessCodeRequestSchema),
    defaultValues: route.params,
  });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ email }) => {
    const { error } = await requestAccessCode({ accessCodeRequest: { email } });
    if (error) {
      setFormErrors(form, error);
    } else {
      navigation.navigate('SetPassword', { email, isCodeRequested: true });
    }
  });

  return (
    <AuthFormScreen
      title={t('passwords.forgot.title')}
      introduction={{
        icon: 'mail-outline',
        title: t('passwords.forgot.heading'),
        message: t('passwords.forgot.message'),
      }}
      errorMessage={errors.root?.server?.message}
      submitButton={{
        label: t('passwords.forgot.submit'),
        isLoading: isSubmitting,
        onPress: submitForm,
      }}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        enterKeyHint="send"
        onSubmitEditing={isSubmitting ? undefined : submitForm}
      />
      <Notice tone="neutral" message={t('passwords.forgot.noMail')} />
    </AuthFormScreen>
  );
}
