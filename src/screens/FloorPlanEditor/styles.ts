import { CROSSHAIR_SIZE } from '../../components/plan/Crosshair';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  growing: { flex: 1 },
  notice: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  panelContent: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: spacing.xxl,
  },
  status: { minHeight: sizes.touchTarget },
  tray: { marginTop: spacing.xs, marginHorizontal: -spacing.gutter },
  trayContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  trayItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  dragPreview: {
    position: 'absolute',
    top: -CROSSHAIR_SIZE / 2,
    left: -CROSSHAIR_SIZE / 2,
    pointerEvents: 'none',
  },
}));
