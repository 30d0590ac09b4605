import { AccountScreen } from '../../screens/Account/AccountScreen';
import { ChangePasswordScreen } from '../../screens/ChangePassword/ChangePasswordScreen';
import { AppStack } from '../stacks';

export type AccountRouteParams = {
  Account: undefined;
  ChangePassword: undefined;
};

export const accountRoutes = (
  <AppStack.Group>
    <AppStack.Screen name="Account" component={AccountScreen} />
    <AppStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </AppStack.Group>
);
