import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '../../components/Header';
import { HeaderUser } from '../../components/HeaderUser';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { Text } from '../../components/Text';
import { useDependencies } from '../../device/DependenciesContext';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentUser } from '../../redux/session/selectors';
import { AdministrationSection } from './components/AdministrationSection';
import { PersonalSection } from './components/PersonalSection';
import { styles } from './styles';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useDependencies();
  const user = useAppSelector(selectCurrentUser);
  const isAdministrator = useHasPermission('manage_users');

  return (
    <Screen
      header={
        <Header isLarge title={t('more.title')}>
          {user && <HeaderUser user={user} />}
        </Header>
      }
    >
      <PersonalSection email={user?.email} />
      {isAdministrator && <AdministrationSection />}
      <View style={styles.footer}>
        <SignOutButton />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('more.version', { version: deviceInfo.getAppVersion() })}
        </Text>
      </View>
    </Screen>
  );
}
