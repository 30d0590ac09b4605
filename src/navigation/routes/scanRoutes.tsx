import { AppStack } from '../stacks';

export type ScanRouteParams = {
  /** `pointId` is the step that the user intends to record. */
  PermitScan: { permitId: string; pointId?: string };
};

export const scanRoutes = <AppStack.Group>{null}</AppStack.Group>;
