import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';

interface HeaderSummaryProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
}

/** The content of a detail screen's header panel. */
export function HeaderSummary({
  title,
  subtitle,
  badge,
}: HeaderSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <Text variant="title" color="onHeader">
        {title}
      </Text>
      <View style={styles.line}>
        <Text
          variant="detail"
          color="onHeaderSecondary"
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingTop: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  subtitle: { flexShrink: 1 },
});
