import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chip, ChipGrid } from '../Chip';
import type { Choice } from '../choices';
import type { IconName } from '../Icon';
import { Field, type ControlledFieldProps } from './Field';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  options: readonly (Choice<string> & { icon?: IconName })[];
  columnCount?: number;
}

/** Selects one of a few options with a single tap. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  columnCount,
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGrid role="radiogroup" aria-label={label} columnCount={columnCount}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            role="radio"
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipGrid>
    </Field>
  );
}
