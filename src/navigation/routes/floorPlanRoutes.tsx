import { FloorPlanScreen } from '../../screens/FloorPlan/FloorPlanScreen';
import { FloorPlanEditorScreen } from '../../screens/FloorPlanEditor/FloorPlanEditorScreen';
import { FloorPlanFormScreen } from '../../screens/FloorPlanForm/FloorPlanFormScreen';
import { AppStack } from '../stacks';

export type FloorPlanRouteParams = {
  /** `permitId` sets the permit filter, and `pointId` highlights a point of either type. */
  FloorPlan:
    { planId?: string; permitId?: string; pointId?: string } | undefined;
  /** `pointId` is an energy point to place at once. */
  FloorPlanEditor: { planId: string; pointId?: string };
  /** Edits `planId`, or adds a plan, by default to `locationId`. */
  FloorPlanForm: { planId?: string; locationId?: string };
};

// From iOS 26, a swipe anywhere on a screen goes back by default, which conflicts with panning.
export const floorPlanRoutes = (
  <AppStack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
    <AppStack.Screen name="FloorPlan" component={FloorPlanScreen} />
    <AppStack.Screen name="FloorPlanEditor" component={FloorPlanEditorScreen} />
    <AppStack.Screen name="FloorPlanForm" component={FloorPlanFormScreen} />
  </AppStack.Group>
);
