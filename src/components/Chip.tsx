import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  role,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && (
          <Icon
            name={icon}
            size={16}
            color={isSelected ? 'onPrimary' : 'primary'}
          />
        )}
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

interface ChipGridProps extends Omit<ViewProps, 'style'> {
  columnCount?: number;
}

/** Lays chips out in equal columns. A chip that needs more width wraps to the next row. */
export function ChipGrid({
  columnCount = 2,
  children,
  ...viewProps
}: ChipGridProps): ReactElement {
  const styles = useStyles();
  const minWidth = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <View {...viewProps} style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, { minWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  cell: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  touchTarget: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  label: { flexShrink: 1 },
}));
