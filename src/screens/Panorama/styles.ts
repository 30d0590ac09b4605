import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  canvas: { flex: 1, overflow: 'hidden' },
  placeholder: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
  },
  placeholderContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
  controls: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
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
  motionSwitch: {
    paddingLeft: spacing.md,
    borderWidth: 0,
    boxShadow: shadows.raised,
  },
  enabledMotionSwitch: { backgroundColor: colors.primary },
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
