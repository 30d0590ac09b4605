import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import type { home } from '../../../i18n/en/home';
import type { AppNavigation } from '../../../navigation/types';
import { useAppSelector } from '../../../redux/hooks';
import { selectPermissions } from '../../../redux/session/selectors';
import type { Permission } from '../../../services/api';
import { useStyles } from '../styles';

const MIN_SHORTCUT_WIDTH = 78;
const MAX_SHORTCUT_COUNT = 4;

interface Shortcut {
  name: keyof typeof home.shortcuts;
  icon: IconName;
  /** The shortcut is absent unless the user has one of these. */
  permissions: Permission[];
  openScreen(navigation: AppNavigation): void;
}

const shortcuts: Shortcut[] = [
  {
    name: 'scan',
    icon: 'radio-outline',
    permissions: ['lock', 'test', 'issue_permit', 'manage_catalogue', 'view'],
    openScreen: navigation => navigation.navigate('Tabs', { screen: 'Scan' }),
  },
  {
    name: 'newPermit',
    icon: 'add',
    permissions: ['issue_permit'],
    openScreen: navigation => navigation.navigate('PermitForm', {}),
  },
  {
    name: 'myLocks',
    icon: 'lock-closed-outline',
    permissions: ['lock'],
    openScreen: navigation => navigation.navigate('MyLocks'),
  },
  {
    name: 'floorPlan',
    icon: 'map-outline',
    permissions: ['view', 'manage_catalogue', 'manage_users'],
    openScreen: navigation => navigation.navigate('FloorPlan', {}),
  },
  {
    name: 'catalogue',
    icon: 'cube-outline',
    permissions: ['view', 'manage_catalogue'],
    openScreen: navigation => navigation.navigate('EquipmentList', {}),
  },
];

function listShortcuts(grantedPermissions: readonly Permission[]): Shortcut[] {
  const allowedShortcuts = shortcuts.filter(({ permissions }) =>
    permissions.some(permission => grantedPermissions.includes(permission)),
  );
  // The More tab also leads to My locks.
  return allowedShortcuts.length > MAX_SHORTCUT_COUNT
    ? allowedShortcuts.filter(({ name }) => name !== 'myLocks')
    : allowedShortcuts;
}

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale, width } = useWindowDimensions();
  const navigation = useNavigation<AppNavigation>();
  const allowedShortcuts = listShortcuts(useAppSelector(selectPermissions));
  // Rows are balanced: four shortcuts wrap as two and two, not three and one.
  const maxColumnCount = Math.max(
    1,
    Math.floor(width / (MIN_SHORTCUT_WIDTH * fontScale)),
  );
  const rowCount = Math.ceil(allowedShortcuts.length / maxColumnCount);
  const columnCount = Math.ceil(allowedShortcuts.length / rowCount);

  return (
    <View style={styles.shortcuts}>
      {allowedShortcuts.map(({ name, icon, openScreen }) => (
        <PressableScale
          key={name}
          label={t(`home.shortcuts.${name}`)}
          onPress={() => openScreen(navigation)}
          style={[
            styles.shortcut,
            { width: `${Math.floor(100 / columnCount)}%` },
          ]}
        >
          <IconCircle icon={icon} size={60} />
          <Text variant="caption" isCentered>
            {t(`home.shortcuts.${name}`)}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}
