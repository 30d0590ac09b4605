import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { CatalogueFallback } from '../../components/CatalogueFallback';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { HeaderSummary } from '../../components/HeaderSummary';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { joinDetails } from '../../i18n/format';
import { formatEnergy, formatPointName } from '../../i18n/formatPoint';
import type { AppScreenProps } from '../../navigation/types';
import { isPointArchived } from '../../redux/catalogue/isPointArchived';
import {
  selectCatalogue,
  selectEnergyPoint,
  selectPoint,
} from '../../redux/catalogue/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { syncNow } from '../../redux/sync/thunks';
import { selectMatchingPermits } from '../Scan/selectMatchingPermits';
import { TagSection } from '../TagWriter/components/TagSection';
import { PointLocks } from './components/PointLocks';
import { PointProcedure } from './components/PointProcedure';
import { PointRelations } from './components/PointRelations';
import { PointStateBadge } from './components/PointStateBadge';
import { ScanPointButton } from './components/ScanPointButton';

export function PointDetailScreen({
  navigation,
  route,
}: AppScreenProps<'PointDetail'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pointId } = route.params;
  const catalogue = useAppSelector(selectCatalogue);
  const point = useAppSelector(state => selectPoint(state, pointId));
  const isTestPoint = point !== undefined && 'energyPointId' in point;
  const energyPoint = useAppSelector(state =>
    selectEnergyPoint(state, isTestPoint ? point.energyPointId : pointId),
  );
  const myPermits = useAppSelector(
    state => selectMatchingPermits(state, pointId),
    shallowEqual,
  );

  if (!point || !energyPoint) {
    return (
      <Screen
        header={
          <Header
            title={t('catalogue.point.title')}
            onBack={navigation.goBack}
          />
        }
      >
        <CatalogueFallback
          empty={
            <EmptyState
              icon="flash-outline"
              tone="neutral"
              title={t('catalogue.point.notFound.title')}
              message={t('catalogue.point.notFound.message')}
            />
          }
        />
      </Screen>
    );
  }

  const header = (
    <Header title={point.code} onBack={navigation.goBack}>
      <HeaderSummary
        title={formatPointName(point)}
        subtitle={
          isTestPoint
            ? joinDetails(energyPoint.code, formatPointName(energyPoint))
            : formatEnergy(energyPoint)
        }
        badge={<PointStateBadge energyPointId={energyPoint.id} />}
      />
    </Header>
  );

  return (
    <Screen
      header={header}
      footer={
        myPermits.length > 0 && (
          <ScanPointButton point={point} permits={myPermits} />
        )
      }
      onRefresh={() => dispatch(syncNow())}
    >
      {isPointArchived(catalogue, point) && (
        <Notice
          tone="neutral"
          icon="archive"
          title={t('catalogue.archived')}
          message={t('catalogue.point.archivedMessage')}
        />
      )}
      <PointLocks energyPointId={energyPoint.id} />
      <TagSection pointId={pointId} />
      <PointProcedure point={point} />
      <PointRelations pointId={pointId} energyPoint={energyPoint} />
    </Screen>
  );
}
