import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '../services/api';
import { spacing } from '../theme/tokens';
import { Avatar } from './Avatar';
import { Text } from './Text';

/** The content of a header panel that presents a user. */
export function HeaderUser({ user }: { user: User }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Avatar name={user.name} size={60} isOnHeader />
      <View style={styles.details}>
        <Text variant="title" color="onHeader">
          {user.name}
        </Text>
        <Text variant="detail" color="onHeaderSecondary">
          {user.profileName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  details: { flex: 1 },
});
