import { ForgotPasswordScreen } from '../../screens/ForgotPassword/ForgotPasswordScreen';
import { SetPasswordScreen } from '../../screens/SetPassword/SetPasswordScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';
import { AuthStack } from '../stacks';

/** `email` is what the previous screen's field held, and may be empty. */
export type AuthRouteParams = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  SetPassword: { email: string; isCodeRequested?: boolean };
};

export const authRoutes = (
  <AuthStack.Group>
    <AuthStack.Screen name="SignIn" component={SignInScreen} />
    <AuthStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <AuthStack.Screen name="SetPassword" component={SetPasswordScreen} />
  </AuthStack.Group>
);
