import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: 10,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  // The list scrolls from edge to edge of the screen, through the footer's padding.
  chipBar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.gutter,
  },
  chipListContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  addButton: {
    marginRight: spacing.gutter,
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
