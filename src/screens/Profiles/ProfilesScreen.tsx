import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '../../components/List';
import { QueryListScreen } from '../../components/QueryListScreen';
import { CardsSkeleton } from '../../components/Skeleton';
import type { AppScreenProps } from '../../navigation/types';
import { useListProfilesQuery } from '../../services/api';
import { ProfileCard } from './components/ProfileCard';

export function ProfilesScreen({
  navigation,
}: AppScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation();
  const query = useListProfilesQuery();

  return (
    <QueryListScreen
      title={t('profiles.title')}
      introduction={t('profiles.introduction')}
      addButton={{
        label: t('profiles.add'),
        onPress: () => navigation.navigate('ProfileForm'),
      }}
      query={query}
      skeleton={<CardsSkeleton />}
    >
      {(profiles, listProps) => (
        <List
          {...listProps}
          hasGaps
          data={profiles}
          keyExtractor={profile => profile.id}
          renderItem={({ item }) => <ProfileCard profile={item} />}
        />
      )}
    </QueryListScreen>
  );
}
