import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';

export interface DetailRowProps {
  label: string;
  value?: string;
}

/** A label and its value on one line. A long value wraps below the label. */
export function DetailRow({
  label,
  value,
}: DetailRowProps): ReactElement | null {
  if (!value) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      <Text variant="detail" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <Text style={value.includes('\n') ? styles.block : styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { maxWidth: '100%' },
  block: { width: '100%' },
});
