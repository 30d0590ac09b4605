import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { LineIcon } from '../LineIcon';
import { Text } from '../Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement([message]);
  return (
    <View accessible role="alert" style={styles.error}>
      <LineIcon name="alert-circle" color="danger" />
      <Text variant="detail" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
