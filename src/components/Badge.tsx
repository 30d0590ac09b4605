import type { ReactElement } from 'react';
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

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isOutlined = false,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const fill = colors[`${tone}Container`];
  const appearance = isOutlined
    ? { backgroundColor: colors.surface, borderColor: colors[tone] }
    : { backgroundColor: fill, borderColor: fill };

  return (
    <View style={[styles.badge, appearance]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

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
