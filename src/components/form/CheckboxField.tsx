import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { CheckboxRow } from '../CheckboxRow';
import type { ControlledFieldProps } from './Field';
import { FieldError } from './FieldError';

interface CheckboxFieldProps<Values extends FieldValues, Output> extends Omit<
  ControlledFieldProps<Values, Output>,
  'hint'
> {
  description?: string;
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  description,
}: CheckboxFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <CheckboxRow
        label={label}
        description={description}
        isChecked={field.value === true}
        onChange={field.onChange}
      />
      {fieldState.error?.message ? (
        <FieldError message={fieldState.error.message} />
      ) : null}
    </View>
  );
}
