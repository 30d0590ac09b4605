import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import type { Option } from '../OptionSheet';
import { PressableScale } from '../PressableScale';
import { RowGroup } from '../RowGroup';
import { Field, type ControlledFieldProps } from './Field';

interface RadioGroupFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  options: readonly Option[];
}

/** Selects one of a few options, all of which stay visible. */
export function RadioGroupField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: RadioGroupFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function renderOption(option: Option): ReactElement {
    const isSelected = option.value === field.value;
    return (
      <PressableScale
        key={option.value}
        role="radio"
        label={option.label}
        accessibilityHint={option.description}
        aria-checked={isSelected}
        onPress={() => field.onChange(option.value)}
      >
        <ListRow
          title={option.label}
          subtitle={option.description}
          leading={option.leading}
          trailing={
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={28}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
          }
        />
      </PressableScale>
    );
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </View>
    </Field>
  );
}
