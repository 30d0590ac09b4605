import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { PasswordField } from '../../../components/form/PasswordField';
import { TextField } from '../../../components/form/TextField';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectServerUrl } from '../../../redux/session/selectors';
import { signIn } from '../../../redux/session/thunks';
import type { ApiError } from '../../../services/apiError';
import { credentialsSchema } from '../schemas';
import { SignInNotice } from './SignInNotice';

interface CredentialsFormProps {
  onServerMissing: () => void;
}

export function CredentialsForm({
  onServerMissing,
}: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(selectServerUrl);
  const [error, setError] = useState<ApiError>();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async credentials => {
    if (!serverUrl) {
      onServerMissing();
      return;
    }
    Keyboard.dismiss();
    setError(undefined);
    setError(await dispatch(signIn(credentials)));
  });

  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t('signIn.email')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('signIn.password')}
        enterKeyHint="go"
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
      />
      <SignInNotice error={error} />
      <Button
        label={t('signIn.submit')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
