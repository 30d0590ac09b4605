import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  counts: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  count: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.headerControl,
  },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.md,
    paddingVertical: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  shortcut: { alignItems: 'center', gap: spacing.xs },
  task: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  taskRow: { flex: 1 },
  planButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.touchTarget,
    marginRight: -spacing.lg,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
