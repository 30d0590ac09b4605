import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import type { User } from '../../../services/api';
import { styles } from '../styles';

export function UserCard({ user }: { user: User }): ReactElement {
  return (
    <View accessible style={styles.userCard}>
      <Avatar name={user.name} size={60} isOnHeader />
      <View style={styles.userDetails}>
        <Text variant="heading" color="onHeader">
          {user.name}
        </Text>
        <Text variant="detail" color="onHeaderSecondary">
          {user.profileName}
        </Text>
      </View>
    </View>
  );
}
