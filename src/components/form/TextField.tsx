import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing, typography } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../Icon';
import { Field, type ControlledFieldProps } from './Field';
import { FieldBox } from './FieldBox';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    ControlledFieldProps<Values, Output>,
    Omit<
      TextInputProps,
      'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
    > {
  icon?: IconName;
  trailing?: ReactNode;
}

/** A text input. Focus it with the form's `setFocus(name)`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <FieldBox isFocused={isFocused} hasError={fieldState.invalid}>
        {icon && <Icon name={icon} />}
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={fieldState.error?.message ?? hint}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 96,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    textAlignVertical: 'top',
  },
}));
