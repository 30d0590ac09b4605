import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';

export const HANDLE_WIDTH = sizes.touchTarget;

export const useStyles = createThemedStyles(colors => ({
  viewport: { flex: 1, overflow: 'hidden' },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HANDLE_WIDTH,
  },
  invisible: { opacity: 0 },
  placeholder: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.button,
    backgroundColor: colors.primaryContainer,
  },
  liftedLayer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'none',
  },
  liftedCard: { borderColor: colors.track, boxShadow: shadows.raised },
  descendantBadge: {
    position: 'absolute',
    top: -spacing.md,
    right: HANDLE_WIDTH,
  },
  cardFooter: {
    paddingLeft: spacing.md,
    paddingBottom: spacing.md,
  },
  notices: { gap: spacing.sm },
  listFooter: { gap: spacing.md, paddingTop: spacing.xs },
}));
