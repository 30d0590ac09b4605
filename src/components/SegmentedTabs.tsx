import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, shadows, sizes, spacing } from '../theme/tokens';
import type { SingleChoiceProps } from './choices';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TAB_INSET = 3;

export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Equal widths would break the longest label at a large text size.
  const flexBasis = fontScale > 1 ? 'auto' : 0;
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, { flexBasis }]}
          >
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colors.neutralContainer,
  },
  touchTarget: { flexGrow: 1, padding: TAB_INSET },
  tab: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * TAB_INSET,
    paddingVertical: spacing.xs,
    borderRadius: radius.field - TAB_INSET,
  },
  selectedTab: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
