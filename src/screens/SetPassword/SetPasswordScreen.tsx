import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthFormScreen } from '../../components/form/AuthFormScreen';
import { EmailField } from '../../components/form/EmailField';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { TextField } from '../../components/form/TextField';
import { passwordResetSchema } from '../../domain/accountSchemas';
import type { AuthScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { signInWithCode } from '../../redux/session/thunks';
import { setFormErrors } from '../../services/errorMessages';

export function SetPasswordScreen({
  route,
}: AuthScreenProps<'SetPassword'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email, isCodeRequested } = route.params;
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const { control, setFocus } = form;

  const submitForm = form.handleSubmit(async passwordReset => {
    const error = await dispatch(signInWithCode(passwordReset));
    if (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <AuthFormScreen
      title={t('passwords.set.title')}
      introduction={
        isCodeRequested
          ? {
              icon: 'mail-unread-outline',
              title: t('passwords.set.requestedHeading'),
              message: t('passwords.set.requestedMessage', { email }),
            }
          : {
              icon: 'keypad-outline',
              title: t('passwords.set.heading'),
              message: t('passwords.set.message'),
            }
      }
      errorMessage={form.formState.errors.root?.server?.message}
      submitButton={{ label: t('passwords.set.submit'), onPress: submitForm }}
    >
      {!isCodeRequested && (
        <EmailField
          control={control}
          name="email"
          label={t('signIn.email')}
          onSubmitEditing={() => setFocus('code')}
        />
      )}
      <TextField
        control={control}
        name="code"
        label={t('passwords.set.code')}
        placeholder={t('passwords.set.codePlaceholder')}
        icon="keypad-outline"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField control={control} name="password" />
    </AuthFormScreen>
  );
}
