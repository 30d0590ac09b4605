import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  notice: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    paddingLeft: spacing.sm,
    paddingRight: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  staleTile: { borderColor: colors.fieldBorder },
  tileCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  missingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  growing: { flex: 1 },
}));
