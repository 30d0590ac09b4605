import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import {
  clampCamera,
  fitSize,
  getPanRange,
  OVERVIEW_CAMERA,
  type Camera,
  type PlanLayout,
  type Size,
  type Vector,
} from '../../domain/planGeometry';
import type { FloorPlan } from '../../services/api';
import { spacing } from '../../theme/tokens';

// Lets a marker on the image's edge be panned clear of the zoom buttons.
const PAN_MARGIN: Size = { width: 104, height: 104 };
// withDecay ends below one unit per second, so the animated coordinates need a small unit.
const UNITS_PER_IMAGE = 10_000;
const PAN_RELEASE_MS = 150;

export interface PlanViewport {
  /** False until the canvas has reported its size. */
  isMeasured: boolean;
  hasCrosshair: boolean;
  layout: PlanLayout;
  /** For animated styles. Event handlers call `getCamera`, which is never a frame behind. */
  camera: DerivedValue<Camera>;
  onLayout: (event: LayoutChangeEvent) => void;
  getCamera: () => Camera;
  setCamera: (camera: Camera) => void;
  animateCamera: (camera: Camera) => void;
  /** Continues a pan at `velocity`, in dp per second, and decelerates. */
  startFling: (velocity: Vector) => void;
  /** A marker moves with the pointer, so releasing a pan on it can also report a press. */
  hasPanJustEnded: () => boolean;
}

interface ViewportOptions {
  /** Marks the centre of the viewport, and lets every position of the image reach it. */
  hasCrosshair?: boolean;
  initialCamera?: Camera;
}

/** The camera of a PlanCanvas. The functions that read or move it are worklets, for either thread. */
export function usePlanViewport(
  { widthPx, heightPx }: Pick<FloorPlan, 'widthPx' | 'heightPx'>,
  {
    hasCrosshair = false,
    initialCamera = OVERVIEW_CAMERA,
  }: ViewportOptions = {},
): PlanViewport {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const centerX = useSharedValue(initialCamera.x * UNITS_PER_IMAGE);
  const centerY = useSharedValue(initialCamera.y * UNITS_PER_IMAGE);
  const zoom = useSharedValue(initialCamera.zoom);
  const panEndTime = useSharedValue(0);
  const camera = useDerivedValue(() => ({
    x: centerX.get() / UNITS_PER_IMAGE,
    y: centerY.get() / UNITS_PER_IMAGE,
    zoom: zoom.get(),
  }));

  return useMemo(() => {
    const layout: PlanLayout = {
      viewport: size,
      image: fitSize(
        { width: widthPx, height: heightPx },
        { width: size.width - spacing.lg, height: size.height - spacing.lg },
      ),
      panMargin: hasCrosshair ? size : PAN_MARGIN,
    };

    function onLayout({ nativeEvent }: LayoutChangeEvent): void {
      const { width, height } = nativeEvent.layout;
      // A screen that another one covers can report an empty layout.
      if (width > 0 && height > 0) {
        setSize({ width, height });
      }
    }

    function getCamera(): Camera {
      'worklet';
      return {
        x: centerX.get() / UNITS_PER_IMAGE,
        y: centerY.get() / UNITS_PER_IMAGE,
        zoom: zoom.get(),
      };
    }

    function setCamera(requested: Camera): void {
      'worklet';
      const target = clampCamera(requested, layout);
      centerX.set(target.x * UNITS_PER_IMAGE);
      centerY.set(target.y * UNITS_PER_IMAGE);
      zoom.set(target.zoom);
    }

    function animateCamera(requested: Camera): void {
      'worklet';
      const target = clampCamera(requested, layout);
      centerX.set(withTiming(target.x * UNITS_PER_IMAGE));
      centerY.set(withTiming(target.y * UNITS_PER_IMAGE));
      zoom.set(withTiming(target.zoom));
    }

    function createDecay(velocity: number, dimension: keyof Size): number {
      'worklet';
      const [min, max] = getPanRange(layout, dimension, zoom.get());
      const unitsPerDp =
        UNITS_PER_IMAGE / (layout.image[dimension] * zoom.get());
      return withDecay({
        velocity: -velocity * unitsPerDp,
        clamp: [min * UNITS_PER_IMAGE, max * UNITS_PER_IMAGE],
      });
    }

    function startFling(velocity: Vector): void {
      'worklet';
      panEndTime.set(Date.now());
      centerX.set(createDecay(velocity.x, 'width'));
      centerY.set(createDecay(velocity.y, 'height'));
    }

    return {
      isMeasured: size.width > 0,
      hasCrosshair,
      layout,
      camera,
      onLayout,
      getCamera,
      setCamera,
      animateCamera,
      startFling,
      hasPanJustEnded: () => Date.now() - panEndTime.get() < PAN_RELEASE_MS,
    };
  }, [
    size,
    widthPx,
    heightPx,
    hasCrosshair,
    camera,
    centerX,
    centerY,
    zoom,
    panEndTime,
  ]);
}
