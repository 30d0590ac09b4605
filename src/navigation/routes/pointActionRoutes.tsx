import { sheetRouteOptions } from '../../components/SheetFrame';
import { PointActionScreen } from '../../screens/PointAction/PointActionScreen';
import { AppStack } from '../stacks';

export type PointActionRouteParams = {
  /** Without `tagUid`, the point was selected manually. */
  PointAction: { permitId: string; pointId: string; tagUid?: string };
};

export const pointActionRoutes = (
  <AppStack.Screen
    name="PointAction"
    component={PointActionScreen}
    options={sheetRouteOptions}
  />
);
