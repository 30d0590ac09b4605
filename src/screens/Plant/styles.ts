import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  links: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  lastRow: { paddingBottom: spacing.md },
  // The negative margin lets the icon buttons use the card's padding as touch area.
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  guide: {
    width: spacing.lg,
    left: sizes.touchTarget / 2,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  location: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  equipment: { flex: 1, paddingLeft: spacing.gutter, paddingRight: spacing.md },
}));
