import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useStyles } from '../styles';

const MAX_HEIGHT_RATIO = 0.18;

/** With large text, the notices scroll instead of displacing the steps. */
export function FooterNotices({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={{ maxHeight }}
      contentContainerStyle={styles.notices}
    >
      {children}
    </ScrollView>
  );
}
