import type { ComponentType } from 'react';

import type { IconName } from '../components/Icon';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { PermitListScreen } from '../screens/PermitList/PermitListScreen';
import { PlantScreen } from '../screens/Plant/PlantScreen';
import { ScanScreen } from '../screens/Scan/ScanScreen';
import type { Permission } from '../services/api';
import type { TabParams } from './types';

interface TabDefinition {
  name: keyof TabParams;
  component: ComponentType;
  icon: IconName;
  activeIcon: IconName;
  /** The tab is absent unless the user has one of these. Omit to show it to every user. */
  permissions?: Permission[];
}

export const tabs: TabDefinition[] = [
  {
    name: 'Home',
    component: HomeScreen,
    icon: 'home-outline',
    activeIcon: 'home',
  },
  {
    name: 'Permits',
    component: PermitListScreen,
    icon: 'document-text-outline',
    activeIcon: 'document-text',
    permissions: ['view', 'issue_permit', 'manage_users', 'lock', 'test'],
  },
  {
    name: 'Scan',
    component: ScanScreen,
    icon: 'radio-outline',
    activeIcon: 'radio',
    permissions: ['lock', 'test', 'issue_permit', 'manage_catalogue', 'view'],
  },
  {
    name: 'Plant',
    component: PlantScreen,
    icon: 'business-outline',
    activeIcon: 'business',
    permissions: ['view', 'manage_catalogue', 'manage_users'],
  },
  {
    name: 'More',
    component: MoreScreen,
    icon: 'grid-outline',
    activeIcon: 'grid',
  },
];
