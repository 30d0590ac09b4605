import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  statusPanel: { gap: spacing.sm, paddingVertical: spacing.xs },
  statusTitle: { marginTop: spacing.xs },
  summaryHeader: { paddingBottom: spacing.gutter },
});
