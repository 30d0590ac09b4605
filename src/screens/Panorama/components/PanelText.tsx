import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const MAX_HEIGHT_RATIO = 0.2;

/** With long names or large text, `children` scroll instead of displacing the image. */
export function PanelText({ children }: PropsWithChildren): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
      {children}
    </ScrollView>
  );
}
