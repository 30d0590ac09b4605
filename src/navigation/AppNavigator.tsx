import type { ReactElement } from 'react';

import { catalogueRoutes } from './routes/catalogueRoutes';
import { homeRoutes } from './routes/homeRoutes';
import { nfcRoutes } from './routes/nfcRoutes';
import { permitRoutes } from './routes/permitRoutes';
import { photoRoutes } from './routes/photoRoutes';
import { pointActionRoutes } from './routes/pointActionRoutes';
import { scanRoutes } from './routes/scanRoutes';
import { treeRoutes } from './routes/treeRoutes';
import { AppStack } from './stacks';
import { TabNavigator } from './TabNavigator';

export function AppNavigator(): ReactElement {
  return (
    <AppStack.Navigator screenOptions={{ headerShown: false }}>
      <AppStack.Screen name="Tabs" component={TabNavigator} />
      {catalogueRoutes}
      {homeRoutes}
      {nfcRoutes}
      {permitRoutes}
      {photoRoutes}
      {pointActionRoutes}
      {scanRoutes}
      {treeRoutes}
    </AppStack.Navigator>
  );
}
