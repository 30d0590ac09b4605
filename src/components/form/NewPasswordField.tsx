import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../domain/accountSchemas';
import type { ControlledFieldProps } from './Field';
import { PasswordField } from './PasswordField';

export function NewPasswordField<Values extends FieldValues, Output>(
  fieldProps: Pick<ControlledFieldProps<Values, Output>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...fieldProps}
      label={t('passwords.newPassword')}
      hint={t('passwords.hint', { minLength: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="done"
    />
  );
}
