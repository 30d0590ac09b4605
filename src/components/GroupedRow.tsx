import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/tokens';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  /** Shifts the content and the divider above it to the right. */
  indent?: number;
  children: ReactNode;
}

/** One row's part of a card, so that a virtualised list can look like a RowGroup. */
export function GroupedRow({
  isFirst,
  isLast,
  indent = 0,
  children,
}: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { paddingLeft: spacing.lg + indent },
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingRight: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
