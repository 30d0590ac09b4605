import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  MaxFontScaleContext,
  maxFontScales,
} from '../theme/MaxFontScaleContext';
import { spacing } from '../theme/tokens';
import { Chip } from './Chip';
import type { SingleChoiceProps } from './choices';

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <MaxFontScaleContext value={maxFontScales.header}>
          {options.map(option => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </MaxFontScaleContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
