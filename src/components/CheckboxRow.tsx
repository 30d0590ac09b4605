import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { CheckboxIcon } from './CheckboxIcon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface CheckboxRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  return (
    <PressableScale
      role="checkbox"
      label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckboxIcon isChecked={isChecked} />
      <View style={styles.text}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
