import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import type { SingleChoiceProps } from './choices';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <PressableScale
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.touchTarget}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                  {option.label}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    paddingHorizontal: spacing.lg,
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
}));
