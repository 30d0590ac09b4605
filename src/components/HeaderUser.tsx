import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '../services/api';
import { getTitleVariant } from '../theme/getTitleVariant';
import { spacing } from '../theme/tokens';
import { Avatar } from './Avatar';
import { Text } from './Text';

/** The content of a header panel that presents a user. */
export function HeaderUser({ user }: { user: User }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Avatar name={user.name} size={60} isOnHeader />
      <View style={styles.details}>
        <Text variant={getTitleVariant(user.name, 'title')} color="onHeader">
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
