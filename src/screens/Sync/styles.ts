import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingBottom: spacing.sm },
  spacedItem: { paddingBottom: spacing.md },
  listFooter: { gap: spacing.md, paddingTop: spacing.md },
});
