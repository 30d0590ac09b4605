import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface AttentionCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** What happened. */
  message?: string;
  /** What the user must do about it. */
  instruction: string;
  /** The buttons that acknowledge it. */
  children: ReactNode;
}

export function AttentionCard({
  icon,
  title,
  subtitle,
  message,
  instruction,
  children,
}: AttentionCardProps): ReactElement {
  return (
    <Card tone="danger">
      <View style={styles.heading}>
        <IconCircle icon={icon} tone="danger" />
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      <Text variant="detail">{message}</Text>
      <Text variant="label">{instruction}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
