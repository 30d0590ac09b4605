import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { PasswordField } from '../../components/form/PasswordField';
import { Notice } from '../../components/Notice';
import { passwordChangeSchema } from '../../domain/accountSchemas';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useToast } from '../../hooks/useToast';
import type { AppScreenProps } from '../../navigation/types';
import { useChangePasswordMutation } from '../../services/api';

export function ChangePasswordScreen({
  navigation,
}: AppScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'passwords.change' });
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const { form, submitForm } = useMutationForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    sendValues: passwordChange => changePassword({ passwordChange }).unwrap(),
    onSaved: () => {
      showToast({ message: t('done') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('title')}
      errors={form.formState.errors}
      submitButton={{ label: t('title'), onPress: submitForm }}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('current')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" />
      <Notice tone="neutral" message={t('effect')} />
    </FormScreen>
  );
}
