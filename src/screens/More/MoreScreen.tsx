import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDependencies } from '../../device/DependenciesContext';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentUser } from '../../redux/session/selectors';
import { AccountSection } from './components/AccountSection';
import { SignOutButton } from './components/SignOutButton';
import { UserCard } from './components/UserCard';
import { WorkSection } from './components/WorkSection';
import { styles } from './styles';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useDependencies();
  const user = useAppSelector(selectCurrentUser);

  return (
    <Screen
      header={
        <Header isLarge title={t('more.title')}>
          {user && <UserCard user={user} />}
        </Header>
      }
    >
      <WorkSection />
      {user && <AccountSection user={user} />}
      <View style={styles.footer}>
        <SignOutButton />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('more.version', { version: deviceInfo.getAppVersion() })}
        </Text>
      </View>
    </Screen>
  );
}
