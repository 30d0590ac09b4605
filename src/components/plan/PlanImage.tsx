import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  fitSize,
  scaleSize,
  toViewportOffset,
} from '../../domain/planGeometry';
import type { FloorPlan } from '../../services/api';
import { useIsDarkMode } from '../../theme/DarkModeContext';
import type { PlanViewport } from './usePlanViewport';

/** The longest side of a plan's display rendition. */
const MAX_SIDE_PX = 4096;

interface PlanImageProps {
  plan: Pick<FloorPlan, 'widthPx' | 'heightPx'>;
  label: string;
  uri: string;
  viewport: PlanViewport;
  isDimmedInDarkMode?: boolean;
}

export function PlanImage({
  plan,
  label,
  uri,
  viewport,
  isDimmedInDarkMode = true,
}: PlanImageProps): ReactElement {
  const isDark = useIsDarkMode();
  const { camera, layout } = viewport;
  // Both platforms decode an image at its layout size. One image pixel per screen pixel,
  // scaled down by the transform, keeps the full resolution for zooming.
  const sidePx = Math.min(Math.max(plan.widthPx, plan.heightPx), MAX_SIDE_PX);
  const size = scaleSize(
    fitSize(layout.image, { width: sidePx, height: sidePx }),
    1 / PixelRatio.get(),
  );
  const transformStyle = useAnimatedStyle(() => {
    const center = toViewportOffset({ x: 0.5, y: 0.5 }, camera.get(), layout);
    return {
      transform: [
        { translateX: center.x - size.width / 2 },
        { translateY: center.y - size.height / 2 },
        { scale: (layout.image.width * camera.get().zoom) / size.width },
      ],
    };
  });

  return (
    <Animated.View style={[styles.frame, size, transformStyle]}>
      <Image
        aria-label={label}
        source={{ uri }}
        resizeMethod="none"
        style={[size, isDark && isDimmedInDarkMode && styles.dimmed]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  dimmed: { opacity: 0.8 },
});
