import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/tokens';

const MIN_EQUAL_COLUMNS_WINDOW_WIDTH = 360;

/** Lays buttons out in equal columns. In less room they take their labels' widths, or stack. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const flexBasis =
    width < MIN_EQUAL_COLUMNS_WINDOW_WIDTH * fontScale ? 'auto' : 0;
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? (
          <View style={[styles.column, { flexBasis }]}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
