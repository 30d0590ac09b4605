import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  createPanAndPinchGesture,
  createTapGesture,
} from '../../../components/plan/planGestures';
import { PlanImage } from '../../../components/plan/PlanImage';
import { usePlanViewport } from '../../../components/plan/usePlanViewport';
import { ZoomButtons } from '../../../components/plan/ZoomButtons';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { darkColors } from '../../../theme/colors';

const UNKNOWN_SIZE = { widthPx: 1, heightPx: 1 };

interface PhotoCanvasProps {
  uri: string;
  label: string;
}

/** A photo that pans and zooms as a floor plan does. */
export function PhotoCanvas({ uri, label }: PhotoCanvasProps): ReactElement {
  const [size, setSize] = useState(UNKNOWN_SIZE);
  const bottom = useBottomInset();
  const viewport = usePlanViewport(size);
  const gesture = useMemo(
    () =>
      Gesture.Race(
        createPanAndPinchGesture(viewport),
        createTapGesture(viewport),
      ),
    [viewport],
  );

  useEffect(() => {
    Image.getSize(uri, (widthPx, heightPx) => setSize({ widthPx, heightPx }));
  }, [uri]);

  return (
    <View onLayout={viewport.onLayout} style={styles.canvas}>
      {viewport.isMeasured && size !== UNKNOWN_SIZE && (
        <>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <PlanImage
                plan={size}
                label={label}
                uri={uri}
                isDimmedInDarkMode={false}
                viewport={viewport}
              />
            </View>
          </GestureDetector>
          <View style={[StyleSheet.absoluteFill, styles.controls, { bottom }]}>
            <ZoomButtons viewport={viewport} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  canvas: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: darkColors.background,
  },
});
