import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  listHeader: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  listFooter: { gap: spacing.md, paddingTop: spacing.lg },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: 2,
  },
  headerSpinner: { width: sizes.touchTarget },
  cardHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
