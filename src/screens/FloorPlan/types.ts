import type { PlanScope } from '../../redux/floorPlans/markerSelectors';

export interface ScopeProps {
  scope: PlanScope;
  isLive: boolean;
}
