import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  backdrop: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  brand: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl + spacing.sm,
  },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  card: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingVertical: spacing.xs,
  },
  serverRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    paddingVertical: spacing.md,
  },
  serverAddress: { flexShrink: 1 },
}));
