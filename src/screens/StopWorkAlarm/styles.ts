import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.dangerFill },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.onDangerFill,
    opacity: 0.2,
  },
  symbol: { backgroundColor: colors.onDangerFill },
  details: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    marginTop: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: 'rgba(0, 0, 0, 0.22)',
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.onDangerFill,
    borderRadius: radius.button,
  },
  filledButton: { backgroundColor: colors.onDangerFill },
  buttonLabel: { flexShrink: 1 },
}));
