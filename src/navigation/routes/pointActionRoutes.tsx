import { AppStack } from '../stacks';

export type PointActionRouteParams = {
  /** Without `tagUid`, the point was selected manually. */
  PointAction: { permitId: string; pointId: string; tagUid?: string };
};

export const pointActionRoutes = <AppStack.Group>{null}</AppStack.Group>;
