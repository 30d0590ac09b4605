import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
}));
