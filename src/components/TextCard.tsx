import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextCardProps {
  icon: IconName;
  title: string;
  text: string;
}

/** Renders nothing if `text` is empty. */
export function TextCard({
  icon,
  title,
  text,
}: TextCardProps): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <Card>
      <View style={styles.heading}>
        <Icon name={icon} color="primary" />
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="detail">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
