import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { usePermitListWatch, usePermitWatch } from '../../hooks/useLiveWatch';
import type { AppScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import {
  selectPermit,
  selectPermitPoints,
} from '../../redux/permits/selectors';
import { getErrorMessage } from '../../services/errorMessages';
import { PermitContent } from './components/PermitContent';

export function PermitDetailScreen({
  navigation,
  route,
}: AppScreenProps<'PermitDetail'>): ReactElement {
  const { t } = useTranslation();
  const { permitId } = route.params;
  const { isLive, error, refetch } = usePermitWatch(permitId);
  // Keeps the warning about other permits' locks on this equipment current.
  usePermitListWatch();
  const permit = useAppSelector(state => selectPermit(state, permitId));
  const points = useAppSelector(state => selectPermitPoints(state, permitId));

  const placeholder = (
    <AsyncContent
      hasData={false}
      isLoading={!error}
      errorMessage={
        error?.code === 'not_found' ? undefined : getErrorMessage(error)
      }
      onRetry={refetch}
      empty={
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title={t('permitDetail.missing.title')}
          message={t('permitDetail.missing.message')}
        />
      }
    />
  );

  if (!permit) {
    return (
      <Screen
        header={
          <Header title={t('permitDetail.title')} onBack={navigation.goBack} />
        }
      >
        {placeholder}
      </Screen>
    );
  }
  return (
    <PermitContent
      key={permitId}
      permit={permit}
      points={points ?? []}
      isLive={isLive}
      pointsPlaceholder={placeholder}
      refetch={refetch}
    />
  );
}
