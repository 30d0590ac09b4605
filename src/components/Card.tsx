import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, shadows, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface CardProps {
  /** Colours the border. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.card, tone && { borderColor: colors[tone] }, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
