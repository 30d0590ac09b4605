import { AppStack } from '../stacks';

export type NfcRouteParams = {
  TagWriter: { pointIds: string[] };
  TagProtection: { pointId: string };
};

export const nfcRoutes = <AppStack.Group>{null}</AppStack.Group>;
