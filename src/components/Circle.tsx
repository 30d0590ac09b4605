import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius } from '../theme/tokens';

interface CircleProps extends ViewProps {
  size: number;
  fill?: string;
}

export function Circle({
  size,
  fill,
  style,
  ...viewProps
}: CircleProps): ReactElement {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: fill },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
