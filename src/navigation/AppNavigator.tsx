import type { ReactElement } from 'react';

import { useConnectionAnnouncement } from '../hooks/useConnectionAnnouncement';
import { useHasPermission } from '../hooks/useHasPermission';
import { accountRoutes } from './routes/accountRoutes';
import { administrationRoutes } from './routes/administrationRoutes';
import { catalogueRoutes } from './routes/catalogueRoutes';
import { floorPlanRoutes } from './routes/floorPlanRoutes';
import { homeRoutes } from './routes/homeRoutes';
import { nfcRoutes } from './routes/nfcRoutes';
import { panoramaRoutes } from './routes/panoramaRoutes';
import { permitRoutes } from './routes/permitRoutes';
import { photoRoutes } from './routes/photoRoutes';
import { pointActionRoutes } from './routes/pointActionRoutes';
import { scanRoutes } from './routes/scanRoutes';
import { treeRoutes } from './routes/treeRoutes';
import { renderScreenLayout } from './ScreenStoreProvider';
import { AppStack } from './stacks';
import { TabNavigator } from './TabNavigator';
import { useStackScreenOptions } from './useStackScreenOptions';

export function AppNavigator(): ReactElement {
  const screenOptions = useStackScreenOptions();
  const isAdministrator = useHasPermission('manage_users');
  useConnectionAnnouncement();

  return (
    <AppStack.Navigator screenOptions={screenOptions}>
      <AppStack.Screen name="Tabs" component={TabNavigator} />
      <AppStack.Group screenLayout={renderScreenLayout}>
        {accountRoutes}
        {isAdministrator && administrationRoutes}
        {catalogueRoutes}
        {floorPlanRoutes}
        {homeRoutes}
        {nfcRoutes}
        {panoramaRoutes}
        {permitRoutes}
        {photoRoutes}
        {pointActionRoutes}
        {scanRoutes}
        {treeRoutes}
      </AppStack.Group>
    </AppStack.Navigator>
  );
}
