import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useAppSelector } from '../redux/hooks';
import { selectPermissions } from '../redux/session/selectors';
import { renderScreenLayout } from './ScreenStoreProvider';
import { TabBar } from './TabBar';
import { tabs } from './tabs';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const grantedPermissions = useAppSelector(selectPermissions);
  const permittedTabs = tabs.filter(
    tab =>
      tab.permissions?.some(permission =>
        grantedPermissions.includes(permission),
      ) ?? true,
  );

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={props => <TabBar {...props} />}
    >
      {permittedTabs.map(tab => (
        <Tabs.Screen key={tab.name} name={tab.name} component={tab.component} />
      ))}
    </Tabs.Navigator>
  );
}
