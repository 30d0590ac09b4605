import { PermitDetailScreen } from '../../screens/PermitDetail/PermitDetailScreen';
import { PermitFormScreen } from '../../screens/PermitForm/PermitFormScreen';
import { AppStack } from '../stacks';

export type PermitRouteParams = {
  PermitDetail: { permitId: string };
  /** `permitId` edits a draft; `equipmentId` preselects the equipment of a new permit. */
  PermitForm: { permitId?: string; equipmentId?: string } | undefined;
};

export const permitRoutes = (
  <AppStack.Group>
    <AppStack.Screen name="PermitDetail" component={PermitDetailScreen} />
    <AppStack.Screen name="PermitForm" component={PermitFormScreen} />
  </AppStack.Group>
);
