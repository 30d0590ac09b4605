import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { HeaderSummary } from '../../components/HeaderSummary';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { useEquipmentPoints } from '../../hooks/useEquipmentPoints';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import type { AppScreenProps } from '../../navigation/types';
import { isPointArchived } from '../../redux/catalogue/isPointArchived';
import {
  selectCatalogue,
  selectEquipment,
  selectLocation,
} from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { EquipmentMenu } from './components/EquipmentMenu';
import { PointList } from './components/PointList';

export function EquipmentDetailScreen({
  navigation,
  route,
}: AppScreenProps<'EquipmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { equipmentId } = route.params;
  const equipment = useAppSelector(state =>
    selectEquipment(state, equipmentId),
  );
  const location = useAppSelector(state =>
    selectLocation(state, equipment?.locationId),
  );
  const catalogue = useAppSelector(selectCatalogue);
  const offlineReason = useOfflineReason();
  const canEdit = useHasPermission('manage_catalogue');
  const points = useEquipmentPoints(equipmentId);

  if (!equipment) {
    return (
      <MissingRecordScreen
        headerTitle={t('catalogue.equipment.title')}
        icon="cube-outline"
        title={t('catalogue.equipment.notFound.title')}
        message={t('catalogue.equipment.notFound.message')}
      />
    );
  }

  const untaggedPoints = points.filter(
    point => !point.tagUid && !isPointArchived(catalogue, point),
  );
  const untaggedEnergyPointIds = untaggedPoints
    .filter(point => 'equipmentId' in point)
    .map(point => point.id);
  // A test point accepts its energy point's tag, so its own does not count as missing.
  const untaggedTestPointIds = untaggedPoints
    .filter(point => 'energyPointId' in point)
    .map(point => point.id);
  const footer = canEdit && untaggedEnergyPointIds.length > 0 && (
    <Button
      icon="radio-outline"
      label={t('catalogue.equipment.writeMissingTags', {
        count: untaggedEnergyPointIds.length,
      })}
      disabledReason={offlineReason}
      onPress={() =>
        navigation.navigate('TagWriter', { pointIds: untaggedEnergyPointIds })
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={equipment.code}
          onBack={navigation.goBack}
          actions={
            <EquipmentMenu
              equipment={equipment}
              untaggedTestPointIds={untaggedTestPointIds}
            />
          }
        >
          <HeaderSummary title={equipment.name} subtitle={location?.path} />
        </Header>
      }
      footer={footer}
    >
      <PointList
        equipment={equipment}
        points={points}
        canAddPoints={canEdit && !equipment.archived}
      />
    </Screen>
  );
}
