import type { ReactElement } from 'react';

import { authRoutes } from './routes/authRoutes';
import { AuthStack } from './stacks';
import { useStackScreenOptions } from './useStackScreenOptions';

export function AuthNavigator(): ReactElement {
  const screenOptions = useStackScreenOptions();
  return (
    <AuthStack.Navigator screenOptions={screenOptions}>
      {authRoutes}
    </AuthStack.Navigator>
  );
}
