import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/tokens';

const MIN_BUTTON_WIDTH = 132;

/** Lays buttons out in equal columns. With large text they take their labels' widths, and stack if those do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > 1 ? 'auto' : MIN_BUTTON_WIDTH;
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
