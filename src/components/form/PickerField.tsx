import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';
import { Field } from './Field';
import { FieldBox } from './FieldBox';

interface PickerFieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  valueText?: string;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that displays its value as text and opens a picker when pressed. */
export function PickerField({
  label,
  hint,
  errorMessage,
  valueText,
  placeholder,
  icon,
  onPress,
}: PickerFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <PressableScale
        label={label}
        accessibilityValue={{ text: valueText ?? placeholder }}
        onPress={onPress}
      >
        <FieldBox hasError={Boolean(errorMessage)}>
          {icon && <Icon name={icon} />}
          <Text
            color={valueText ? 'text' : 'textSecondary'}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </Text>
          <Icon name="chevron-down" color="textSecondary" />
        </FieldBox>
      </PressableScale>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
