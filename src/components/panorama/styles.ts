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
  motionSwitch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  enabledMotionSwitch: { backgroundColor: colors.primary },
}));
