import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pointName: { flex: 1 },
});
