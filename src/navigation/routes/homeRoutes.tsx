import { MyLocksScreen } from '../../screens/MyLocks/MyLocksScreen';
import { SyncScreen } from '../../screens/Sync/SyncScreen';
import { AppStack } from '../stacks';

export type HomeRouteParams = {
  MyLocks: undefined;
  Sync: undefined;
};

export const homeRoutes = (
  <AppStack.Group>
    <AppStack.Screen name="MyLocks" component={MyLocksScreen} />
    <AppStack.Screen name="Sync" component={SyncScreen} />
  </AppStack.Group>
);
