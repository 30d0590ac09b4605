import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';

interface FieldBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The outlined row of a field. The border is an overlay, so its width does not move `children`. */
export function FieldBox({
  isFocused = false,
  hasError = false,
  style,
  children,
}: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  border: {
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    pointerEvents: 'none',
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.danger },
}));
