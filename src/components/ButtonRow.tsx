import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/tokens';

const MIN_BUTTON_WIDTH = 132;

/** Lays buttons out in equal columns, and stacks them when large text leaves no room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? (
          <View
            style={[styles.column, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
          >
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
