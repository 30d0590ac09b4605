import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { HeaderUser } from '../../components/HeaderUser';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import type { AppScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentUser } from '../../redux/session/selectors';
import { useGetAccountDetailQuery } from '../../services/api';
import { Qualifications } from '../Person/components/Qualifications';
import { DetailsSection } from './components/DetailsSection';

export function AccountScreen({
  navigation,
}: AppScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectCurrentUser);
  const query = useGetAccountDetailQuery();

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header title={t('account.title')} onBack={navigation.goBack}>
          {user && <HeaderUser user={user} />}
        </Header>
      }
    >
      {user && <DetailsSection user={user} />}
      <QueryContent query={query}>
        {detail => <Qualifications detail={detail} />}
      </QueryContent>
      <SignOutButton />
    </Screen>
  );
}
