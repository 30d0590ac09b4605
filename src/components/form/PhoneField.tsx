import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ControlledFieldProps } from './Field';
import { TextField } from './TextField';

export function PhoneField<Values extends FieldValues, Output>(
  fieldProps: Pick<ControlledFieldProps<Values, Output>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      label={t('people.form.phone')}
      hint={t('people.form.phoneHint')}
      icon="call-outline"
      inputMode="tel"
    />
  );
}
