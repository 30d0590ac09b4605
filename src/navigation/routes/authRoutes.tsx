import { AuthStack } from '../stacks';

export type AuthRouteParams = {
  SignIn: undefined;
};

export const authRoutes = <AuthStack.Group>{null}</AuthStack.Group>;
