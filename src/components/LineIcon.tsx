import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { typography } from '../theme/tokens';
import { useFontScale } from '../theme/useFontScale';
import { Icon } from './Icon';

/** An icon centred on the first line of the `detail` or `label` text beside it, at any text size. */
export function LineIcon(iconProps: ComponentProps<typeof Icon>): ReactElement {
  const height = typography.detail.lineHeight * useFontScale();
  return (
    <View style={[styles.line, { height }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
});
