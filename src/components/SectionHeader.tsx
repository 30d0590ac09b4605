import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';
import { TextLink, type LinkAction } from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: LinkAction;
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} alignment="flex-end" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
});
