import { PermitScanScreen } from '../../screens/PermitScan/PermitScanScreen';
import { AppStack } from '../stacks';

export type ScanRouteParams = {
  /** `pointId` is the step that the user intends to record. */
  PermitScan: { permitId: string; pointId?: string };
};

export const scanRoutes = (
  <AppStack.Group>
    <AppStack.Screen name="PermitScan" component={PermitScanScreen} />
  </AppStack.Group>
);
