import { SignInScreen } from '../../screens/SignIn/SignInScreen';
import { AuthStack } from '../stacks';

export type AuthRouteParams = {
  SignIn: undefined;
};

export const authRoutes = (
  <AuthStack.Group>
    <AuthStack.Screen name="SignIn" component={SignInScreen} />
  </AuthStack.Group>
);
