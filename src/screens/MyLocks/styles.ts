import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  lastRow: { paddingBottom: spacing.md },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  hint: { paddingBottom: spacing.md },
});
