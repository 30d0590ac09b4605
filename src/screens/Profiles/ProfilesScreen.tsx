import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { AppScreenProps } from '../../navigation/types';
import { useListProfilesQuery } from '../../services/api';
import { ProfileCard } from './components/ProfileCard';

export function ProfilesScreen({
  navigation,
}: AppScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation();
  const query = useListProfilesQuery();

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header
          title={t('profiles.title')}
          onBack={navigation.goBack}
          actions={
            <HeaderButton
              icon="add"
              label={t('profiles.add')}
              onPress={() => navigation.navigate('ProfileForm')}
            />
          }
        >
          <Text color="onHeaderSecondary">{t('profiles.introduction')}</Text>
        </Header>
      }
    >
      <QueryContent query={query} skeleton={<CardsSkeleton />}>
        {({ items }) =>
          items.map(profile => (
            <ProfileCard key={profile.id} profile={profile} />
          ))
        }
      </QueryContent>
    </Screen>
  );
}
