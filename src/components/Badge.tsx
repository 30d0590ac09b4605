import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Removes the fill, for a state that is not live. */
  isOutlined?: boolean;
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
  isOutlined = false,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const fill = colors[`${tone}Container`];
  // A green outline is too similar to the pale green fill, and green must mean live.
  const foreground = isOutlined && tone === 'success' ? 'neutral' : tone;
  const appearance = isOutlined
    ? { backgroundColor: colors.surface, borderColor: colors[foreground] }
    : { backgroundColor: fill, borderColor: fill };

  return (
    <View style={[styles.badge, appearance]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
