import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  promptText: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
