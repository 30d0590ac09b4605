import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { HeaderUser } from '../../components/HeaderUser';
import { Qualifications } from '../../components/people/Qualifications';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import type { AppScreenProps } from '../../navigation/types';
import { useGetUserQuery } from '../../services/api';
import { AccessSection } from './components/AccessSection';
import { AccountNotice } from './components/AccountNotice';
import { ContactSection } from './components/ContactSection';
import { LockList } from './components/LockList';

export function PersonScreen({
  navigation,
  route,
}: AppScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useGetUserQuery({ id: userId });
  const user = query.currentData?.user;
  const { refetch } = query;

  // Overriding a lock on the permit's screen does not invalidate this query.
  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );

  return (
    <Screen
      onRefresh={refetch}
      header={
        <Header
          title={t('people.person.title')}
          onBack={navigation.goBack}
          actions={
            user && (
              <HeaderButton
                icon="create-outline"
                label={t('people.person.edit')}
                onPress={() => navigation.navigate('PersonForm', { user })}
              />
            )
          }
        >
          {user && <HeaderUser user={user} />}
        </Header>
      }
    >
      <QueryContent query={query}>
        {detail => (
          <>
            <AccountNotice user={detail.user} />
            <Qualifications detail={detail} />
            {detail.locks.length > 0 && (
              <>
                <SectionHeader title={t('people.person.locks')} />
                <LockList locks={detail.locks} />
              </>
            )}
            <ContactSection user={detail.user} />
            <AccessSection user={detail.user} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
