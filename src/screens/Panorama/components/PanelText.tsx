import type { PropsWithChildren, ReactElement } from 'react';

import { MaxHeightScrollView } from '../../../components/MaxHeightScrollView';

const MAX_HEIGHT_RATIO = 0.2;

/** With long names or large text, `children` scroll instead of displacing the image. */
export function PanelText({ children }: PropsWithChildren): ReactElement {
  return (
    <MaxHeightScrollView maxHeightRatio={MAX_HEIGHT_RATIO}>
      {children}
    </MaxHeightScrollView>
  );
}
