import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  alert: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.dangerFill,
  },
  alertIcon: { alignItems: 'center' },
  comparisonRow: { paddingVertical: spacing.md },
}));
