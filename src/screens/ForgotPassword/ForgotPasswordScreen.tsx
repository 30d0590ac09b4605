import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthFormScreen } from '../../components/form/AuthFormScreen';
import { EmailField } from '../../components/form/EmailField';
import { Notice } from '../../components/Notice';
import { accessCodeRequestSchema } from '../../domain/accountSchemas';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { AuthScreenProps } from '../../navigation/types';
import { useRequestAccessCodeMutation } from '../../services/api';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const [requestAccessCode] = useRequestAccessCodeMutation();
  const { form, submitForm, errorMessage } = useRequestForm({
    schema: accessCodeRequestSchema,
    defaultValues: route.params,
    sendValues: accessCodeRequest =>
      requestAccessCode({ accessCodeRequest }).unwrap(),
    onSaved: (_result, { email }) =>
      navigation.navigate('SetPassword', { email, isCodeRequested: true }),
  });
  const { isSubmitting } = form.formState;

  return (
    <AuthFormScreen
      title={t('passwords.forgot.title')}
      introduction={{
        icon: 'mail-outline',
        title: t('passwords.forgot.heading'),
        message: t('passwords.forgot.message'),
      }}
      errorMessage={errorMessage}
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
