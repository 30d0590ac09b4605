import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { FieldError } from './FieldError';

/** Props shared by every field that is bound to react-hook-form. */
export interface ControlledFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** Lays out a control with its label above, and its error and hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint ? (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingBottom: spacing.xs },
});
