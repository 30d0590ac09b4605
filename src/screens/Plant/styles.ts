import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';

export const styles = StyleSheet.create({
  links: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  lastRow: { paddingBottom: spacing.md },
  // The negative margin lets the icon buttons use the card's padding as touch area.
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  location: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  equipment: { flex: 1, paddingLeft: spacing.gutter, paddingRight: spacing.md },
});
