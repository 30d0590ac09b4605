import { MyLocksScreen } from '../../screens/MyLocks/MyLocksScreen';
import { AppStack } from '../stacks';

export type HomeRouteParams = {
  MyLocks: undefined;
};

export const homeRoutes = (
  <AppStack.Group>
    <AppStack.Screen name="MyLocks" component={MyLocksScreen} />
  </AppStack.Group>
);
