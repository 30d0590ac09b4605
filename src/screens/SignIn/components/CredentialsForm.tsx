import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmailField } from '../../../components/form/EmailField';
import { PasswordField } from '../../../components/form/PasswordField';
import { TextLink } from '../../../components/TextLink';
import type { AuthScreenProps } from '../../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectServerUrl } from '../../../redux/session/selectors';
import { signIn } from '../../../redux/session/thunks';
import type { ApiError } from '../../../services/apiError';
import { credentialsSchema } from '../schemas';
import { useStyles } from '../styles';
import { SignInNotice } from './SignInNotice';

interface CredentialsFormProps {
  onServerMissing: () => void;
}

export function CredentialsForm({
  onServerMissing,
}: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<AuthScreenProps<'SignIn'>['navigation']>();
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(selectServerUrl);
  const [error, setError] = useState<ApiError>();
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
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

  function openScreen(routeName: 'ForgotPassword' | 'SetPassword'): void {
    if (serverUrl) {
      navigation.navigate(routeName, { email: getValues('email') });
    } else {
      onServerMissing();
    }
  }

  return (
    <>
      <EmailField
        control={control}
        name="email"
        label={t('signIn.email')}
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
      <View style={styles.links}>
        <TextLink
          label={t('passwords.forgot.link')}
          onPress={() => openScreen('ForgotPassword')}
        />
        <TextLink
          label={t('passwords.set.link')}
          onPress={() => openScreen('SetPassword')}
        />
      </View>
    </>
  );
}
