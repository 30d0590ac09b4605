import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, shadows, spacing } from '../../theme/tokens';

// Indents shrink with depth, so that a deeply nested card keeps room for its text.
const INDENTS_BY_DEPTH = [0, 28, 48, 60, 68];
const MAX_INDENT = 76;

export function getIndent(depth: number): number {
  return INDENTS_BY_DEPTH[depth] ?? MAX_INDENT;
}

export const useStyles = createThemedStyles(colors => ({
  headerLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  equipmentName: { flexShrink: 1 },
  card: {
    flexDirection: 'row',
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  invalidCard: { borderColor: colors.danger },
  cardBody: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  summaryText: { flexGrow: 1, flexShrink: 1 },
  number: {
    justifyContent: 'center',
    minWidth: 38,
    minHeight: 38,
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: spacing.md,
    backgroundColor: colors.neutralContainer,
  },
  lockNumber: { backgroundColor: colors.primaryContainer },
  instruction: {
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderColor: colors.track,
  },
}));
