import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  photo: { aspectRatio: 2.6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingBody: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  headingText: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  instruction: { gap: spacing.xs },
  readingBox: { minHeight: 84 },
  readingInput: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: 44,
    fontWeight: '700',
    textAlign: 'right',
    color: colors.text,
  },
  readingUnit: { maxWidth: '35%' },
  signButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.field,
    backgroundColor: colors.neutralContainer,
  },
}));
