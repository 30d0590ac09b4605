import { useMemo } from 'react';
import type { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  measure,
  useAnimatedRef,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlanViewport } from '../../../components/plan/usePlanViewport';
import { useDependencies } from '../../../device/DependenciesContext';
import { toViewportOffset, type Vector } from '../../../domain/planGeometry';
import { toVector, type PlacedPoint } from '../../../domain/planPosition';
import type { EnergyPoint } from '../../../services/api';

// A marker must be held first, so that panning across a dense plan moves no point.
const HOLD_DURATION_MS = 250;
const MIN_DRAG_DISTANCE = 6;
const TRAY_SCROLL_DISTANCE = 20;

export interface PointDrag {
  /** Attach it to a view that has the same top left corner as the viewport. */
  containerRef: AnimatedRef<View>;
  /** Where the dragged point would land, as a viewport offset. Undefined between drags. */
  offset: SharedValue<Vector | undefined>;
  createTrayGesture: (point: EnergyPoint) => PanGesture;
  createMarkerGesture: (point: PlacedPoint) => PanGesture;
}

/** Drags points on the UI thread. `onDrop` receives a viewport offset, which may be off the plan. */
export function usePointDrag(
  { layout, getCamera }: PlanViewport,
  onDrop: (point: EnergyPoint, offset: Vector) => void,
): PointDrag {
  const { haptics } = useDependencies();
  const containerRef = useAnimatedRef<View>();
  const startOffset = useSharedValue<Vector>({ x: 0, y: 0 });
  const offset = useSharedValue<Vector | undefined>(undefined);

  return useMemo(() => {
    function playHaptic(): void {
      haptics.play('tap');
    }

    function startDrag(initialOffset: Vector): void {
      'worklet';
      startOffset.set(initialOffset);
      offset.set(initialOffset);
      scheduleOnRN(playHaptic);
    }

    function createDragGesture(point: EnergyPoint): PanGesture {
      function dropPoint(dropOffset: Vector): void {
        onDrop(point, dropOffset);
      }
      return Gesture.Pan()
        .onUpdate(({ translationX, translationY }) => {
          const { x, y } = startOffset.get();
          offset.set({ x: x + translationX, y: y + translationY });
        })
        .onEnd(({ translationX, translationY }, isCompleted) => {
          const dropOffset = offset.get();
          const hasMoved =
            Math.hypot(translationX, translationY) >= MIN_DRAG_DISTANCE;
          offset.set(undefined);
          if (isCompleted && hasMoved && dropOffset) {
            scheduleOnRN(dropPoint, dropOffset);
          }
        });
    }

    function createTrayGesture(point: EnergyPoint): PanGesture {
      return createDragGesture(point)
        .activeOffsetY(-MIN_DRAG_DISTANCE)
        .failOffsetX([-TRAY_SCROLL_DISTANCE, TRAY_SCROLL_DISTANCE])
        .onStart(({ absoluteX, absoluteY }) => {
          'worklet';
          const container = measure(containerRef);
          startDrag({
            x: absoluteX - (container?.pageX ?? 0),
            y: absoluteY - (container?.pageY ?? 0),
          });
        });
    }

    function createMarkerGesture(point: PlacedPoint): PanGesture {
      const position = toVector(point);
      return createDragGesture(point)
        .activateAfterLongPress(HOLD_DURATION_MS)
        .onStart(() => {
          'worklet';
          startDrag(toViewportOffset(position, getCamera(), layout));
        });
    }

    return { containerRef, offset, createTrayGesture, createMarkerGesture };
  }, [containerRef, getCamera, haptics, layout, offset, onDrop, startOffset]);
}
