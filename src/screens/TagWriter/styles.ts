import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  statusPanel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  statusTitle: { marginTop: spacing.xs },
  summaryHeader: { paddingBottom: spacing.gutter },
});
