import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { IconName } from '../Icon';
import { OptionSheet, type Option } from '../OptionSheet';
import type { ControlledFieldProps } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  options: readonly Option[];
  placeholder: string;
  icon?: IconName;
  emptyMessage?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  emptyMessage,
  ...pickerProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: string): void {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        {...pickerProps}
        valueText={options.find(option => option.value === field.value)?.label}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={pickerProps.label}
        options={options}
        selectedValues={[field.value]}
        onSelect={selectValue}
        emptyMessage={emptyMessage}
      />
    </>
  );
}
