import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Header } from '../../components/Header';
import { HeaderSummary } from '../../components/HeaderSummary';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useHasPermission } from '../../hooks/useHasPermission';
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
import { selectMatchingPermits } from '../../redux/permits/selectMatchingPermits';
import { syncNow } from '../../redux/sync/thunks';
import { PointLocks } from './components/PointLocks';
import { PointMenu } from './components/PointMenu';
import { PointPosition } from './components/PointPosition';
import { PointProcedure } from './components/PointProcedure';
import { PointRelations } from './components/PointRelations';
import { PointStateBadge } from './components/PointStateBadge';
import { ScanPointButton } from './components/ScanPointButton';
import { TagSection } from './components/TagSection';

export function PointDetailScreen({
  navigation,
  route,
}: AppScreenProps<'PointDetail'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pointId } = route.params;
  const canEdit = useHasPermission('manage_catalogue');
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
      <MissingRecordScreen
        headerTitle={t('catalogue.point.title')}
        icon="flash-outline"
        title={t('catalogue.point.notFound.title')}
        message={t('catalogue.point.notFound.message')}
      />
    );
  }

  const isArchived = isPointArchived(catalogue, point);
  const header = (
    <Header
      title={point.code}
      onBack={navigation.goBack}
      actions={
        canEdit && (
          <PointMenu
            point={point}
            equipmentId={energyPoint.equipmentId}
            isArchived={isArchived}
          />
        )
      }
    >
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
      {isArchived && (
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
      <PointPosition point={energyPoint} />
      <PointRelations
        pointId={pointId}
        energyPoint={energyPoint}
        canAddTest={canEdit && !isTestPoint && !isArchived}
      />
    </Screen>
  );
}
