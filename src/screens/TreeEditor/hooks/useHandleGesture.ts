import { useRef, type RefObject } from 'react';
import {
  Gesture,
  type GestureType,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '../../../theme/tokens';
import { HANDLE_WIDTH } from '../styles';

const ACTIVATION_DISTANCE = 4;

export interface Translation {
  x: number;
  y: number;
}

/** The callbacks run on the JavaScript thread. */
export interface DragCallbacks {
  /** `pointerY` is where the touch began, from the top of the list's viewport. */
  startDrag: (pointerY: number) => void;
  moveDrag: (translation: Translation) => void;
  /** `isCompleted` is false if the system cancelled the touch. */
  endDrag: (isCompleted: boolean) => void;
}

interface HandleGesture {
  gesture: PanGesture;
  /** For the scroll view's `waitFor`. */
  gestureRef: RefObject<GestureType | undefined>;
  translation: SharedValue<Translation>;
}

/**
 * Returns a pan gesture for the list's viewport that begins only in the column of drag handles.
 * A gesture attached to a row would be cancelled when the list recycles or reorders its view.
 */
export function useHandleGesture(
  { startDrag, moveDrag, endDrag }: DragCallbacks,
  isEnabled: boolean,
): HandleGesture {
  const gestureRef = useRef<GestureType>(undefined);
  const origin = useSharedValue({ x: 0, y: 0 });
  const translation = useSharedValue({ x: 0, y: 0 });

  // The event's own translation restarts at activation, which would offset the card from the pointer.
  function trackPointer(pointer: { x: number; y: number }): void {
    'worklet';
    const value = {
      x: pointer.x - origin.get().x,
      y: pointer.y - origin.get().y,
    };
    translation.set(value);
    scheduleOnRN(moveDrag, value);
  }

  const gesture = Gesture.Pan()
    .withRef(gestureRef)
    .withTestId('step-drag')
    .enabled(isEnabled)
    .hitSlop({ right: -spacing.gutter, width: HANDLE_WIDTH })
    .minDistance(ACTIVATION_DISTANCE)
    .maxPointers(1)
    .onBegin(event => origin.set({ x: event.x, y: event.y }))
    .onStart(event => {
      trackPointer(event);
      scheduleOnRN(startDrag, origin.get().y);
    })
    .onUpdate(trackPointer)
    .onEnd((_event, isCompleted) => scheduleOnRN(endDrag, isCompleted));

  return { gesture, gestureRef, translation };
}
