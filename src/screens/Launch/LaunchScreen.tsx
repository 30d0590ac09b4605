import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HaspMark } from '../../components/HaspMark';
import { useStyles } from './styles';

/** Continues the native launch screen while the stored session loads. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <HaspMark size={96} />
    </View>
  );
}
