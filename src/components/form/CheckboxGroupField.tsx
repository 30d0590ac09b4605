import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { CheckboxRow } from '../CheckboxRow';
import type { Option } from '../OptionSheet';
import { RowGroup } from '../RowGroup';
import { Field, type ControlledFieldProps } from './Field';

interface CheckboxGroupFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  options: readonly Option[];
}

/** A field whose value is the array of checked values, in the order of `options`. */
export function CheckboxGroupField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: CheckboxGroupFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const checkedValues: string[] = field.value;

  function setChecked(changedValue: string, isChecked: boolean): void {
    field.onChange(
      options
        .map(option => option.value)
        .filter(value =>
          value === changedValue ? isChecked : checkedValues.includes(value),
        ),
    );
  }

  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message}>
      <RowGroup>
        {options.map(option => (
          <CheckboxRow
            key={option.value}
            label={option.label}
            description={option.description}
            isChecked={checkedValues.includes(option.value)}
            onChange={isChecked => setChecked(option.value, isChecked)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
