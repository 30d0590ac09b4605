import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';

interface DropdownChipProps {
  /** The accessible name. */
  label: string;
  valueText: string;
  onPress: () => void;
}

export function DropdownChip({
  label,
  valueText,
  onPress,
}: DropdownChipProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={styles.chip}>
        <Text variant="label" numberOfLines={1} style={styles.value}>
          {valueText}
        </Text>
        <Icon name="chevron-down" size={18} />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  value: { flexShrink: 1 },
}));
