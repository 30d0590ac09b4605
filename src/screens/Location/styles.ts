import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  sections: { gap: spacing.md, paddingBottom: spacing.md },
});
