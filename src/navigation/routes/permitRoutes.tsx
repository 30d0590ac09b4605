import { AppStack } from '../stacks';

export type PermitRouteParams = {
  PermitDetail: { permitId: string };
  /** `permitId` edits a draft; `equipmentId` preselects the equipment of a new permit. */
  PermitForm: { permitId?: string; equipmentId?: string } | undefined;
};

export const permitRoutes = <AppStack.Group>{null}</AppStack.Group>;
