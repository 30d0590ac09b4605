import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  count: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.headerControl,
  },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: spacing.md,
  },
  shortcut: { alignItems: 'center', gap: spacing.xs, minWidth: 64 },
  alertHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  alertTitles: { flex: 1 },
}));
