import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import {
  MAX_ZOOM,
  OVERVIEW_CAMERA,
  panCamera,
  toImagePosition,
  zoomCamera,
} from '../../domain/planGeometry';
import type { PlanViewport } from './usePlanViewport';

/** The zoom factor of a double tap and of a zoom button. */
export const ZOOM_STEP = 2;
const MAX_TAP_DISTANCE = 32;

export function createPanAndPinchGesture({
  layout,
  getCamera,
  setCamera,
  startFling,
}: PlanViewport): ComposedGesture {
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      setCamera(panCamera(getCamera(), { x: -changeX, y: -changeY }, layout));
    })
    .onEnd(({ velocityX, velocityY }) => {
      startFling({ x: velocityX, y: velocityY });
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalOffset = { x: focalX, y: focalY };
    setCamera(zoomCamera(getCamera(), scaleChange, focalOffset, layout));
  });
  return Gesture.Simultaneous(pan, pinch);
}

/** A double tap zooms in, or out from the maximum. A single tap moves the crosshair, if any. */
export function createTapGesture({
  layout,
  hasCrosshair,
  getCamera,
  animateCamera,
}: PlanViewport): ComposedGesture {
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const camera = getCamera();
      animateCamera(
        camera.zoom < MAX_ZOOM
          ? zoomCamera(camera, ZOOM_STEP, { x, y }, layout)
          : OVERVIEW_CAMERA,
      );
    });
  const singleTap = Gesture.Tap()
    .enabled(hasCrosshair)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const camera = getCamera();
      animateCamera({
        ...camera,
        ...toImagePosition({ x, y }, camera, layout),
      });
    });
  return Gesture.Exclusive(doubleTap, singleTap);
}
