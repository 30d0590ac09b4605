import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  change: { gap: spacing.sm, paddingVertical: spacing.md },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  value: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  before: { backgroundColor: colors.neutralContainer },
  after: { backgroundColor: colors.primaryContainer },
  image: { height: 96, marginVertical: spacing.xs, borderRadius: spacing.sm },
}));
