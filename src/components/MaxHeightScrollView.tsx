import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { ScrollViewProps } from 'react-native';

interface MaxHeightScrollViewProps extends Omit<ScrollViewProps, 'style'> {
  /** A fraction of the window's height. */
  maxHeightRatio: number;
}

/** With long names or large text, `children` scroll instead of displacing the screen's content. */
export function MaxHeightScrollView({
  maxHeightRatio,
  ...scrollViewProps
}: MaxHeightScrollViewProps): ReactElement {
  const maxHeight = useWindowDimensions().height * maxHeightRatio;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={{ maxHeight }}
      {...scrollViewProps}
    />
  );
}
