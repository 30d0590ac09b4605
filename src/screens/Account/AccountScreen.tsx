import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { HeaderUser } from '../../components/HeaderUser';
import { Notice } from '../../components/Notice';
import { Qualifications } from '../../components/people/Qualifications';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { Text } from '../../components/Text';
import { formatServerUrl } from '../../domain/serverUrl';
import type { AppScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import {
  selectCurrentUser,
  selectServerUrl,
} from '../../redux/session/selectors';
import { useGetAccountDetailQuery } from '../../services/api';
import { getErrorMessage } from '../../services/errorMessages';
import { DetailsSection } from './components/DetailsSection';

export function AccountScreen({
  navigation,
}: AppScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectCurrentUser);
  const serverUrl = useAppSelector(selectServerUrl) ?? '';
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
      {query.isError && !query.currentData ? (
        <Notice
          tone="warning"
          title={t('account.qualificationsFailed')}
          message={getErrorMessage(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      ) : (
        <QueryContent query={query}>
          {detail => <Qualifications detail={detail} />}
        </QueryContent>
      )}
      <SignOutButton />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('account.server', { address: formatServerUrl(serverUrl) })}
      </Text>
    </Screen>
  );
}
