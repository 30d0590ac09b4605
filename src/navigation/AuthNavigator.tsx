import type { ReactElement } from 'react';

import { authRoutes } from './routes/authRoutes';
import { AuthStack } from './stacks';

export function AuthNavigator(): ReactElement {
  return (
    <AuthStack.Navigator screenOptions={{ headerShown: false }}>
      {authRoutes}
    </AuthStack.Navigator>
  );
}
