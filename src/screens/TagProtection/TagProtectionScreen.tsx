import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { AppScreenProps } from '../../navigation/types';
import { selectPoint } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { PointTagProtection } from './PointTagProtection';

export function TagProtectionScreen({
  navigation,
  route,
}: AppScreenProps<'TagProtection'>): ReactElement {
  const { t } = useTranslation();
  const point = useAppSelector(state =>
    selectPoint(state, route.params.pointId),
  );
  const header = (
    <Header title={t('nfc.protection.title')} onBack={navigation.goBack} />
  );

  if (point?.tagUid === undefined) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="radio-outline"
          title={t('nfc.protection.noTag.title')}
          message={t('nfc.protection.noTag.message')}
        />
      </Screen>
    );
  }
  return (
    <PointTagProtection header={header} point={point} tagUid={point.tagUid} />
  );
}
