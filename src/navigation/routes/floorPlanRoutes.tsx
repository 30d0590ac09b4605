export type FloorPlanRouteParams = {
  /** `permitId` sets the permit filter, and `pointId` highlights a point of either type. */
  FloorPlan:
    { planId?: string; permitId?: string; pointId?: string } | undefined;
  /** `pointId` is an energy point to place at once. */
  FloorPlanEditor: { planId: string; pointId?: string };
};
