import type { PropsWithChildren, ReactElement } from 'react';

import { MaxHeightScrollView } from '../../../components/MaxHeightScrollView';
import { useStyles } from '../styles';

const MAX_HEIGHT_RATIO = 0.18;

/** With large text, the notices scroll instead of displacing the steps. */
export function FooterNotices({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <MaxHeightScrollView
      maxHeightRatio={MAX_HEIGHT_RATIO}
      contentContainerStyle={styles.notices}
    >
      {children}
    </MaxHeightScrollView>
  );
}
