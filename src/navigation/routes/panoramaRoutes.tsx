import { PanoramaScreen } from '../../screens/Panorama/PanoramaScreen';
import { AppStack } from '../stacks';

export type PanoramaRouteParams = {
  /** The view opens facing the hotspot of `pointId`. */
  Panorama: { panoramaId: string; pointId?: string };
};

export const panoramaRoutes = (
  <AppStack.Screen
    name="Panorama"
    component={PanoramaScreen}
    // From iOS 26, a swipe anywhere goes back by default, which conflicts with panning.
    options={{ fullScreenGestureEnabled: false }}
  />
);
