import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  footer: { gap: spacing.md, marginTop: 'auto', paddingTop: spacing.md },
});
