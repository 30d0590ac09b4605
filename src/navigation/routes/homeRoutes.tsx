import { AppStack } from '../stacks';

export type HomeRouteParams = {
  MyLocks: undefined;
};

export const homeRoutes = <AppStack.Group>{null}</AppStack.Group>;
