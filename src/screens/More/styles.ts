import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  userCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  userDetails: { flex: 1 },
  footer: { gap: spacing.md, marginTop: 'auto', paddingTop: spacing.md },
});
