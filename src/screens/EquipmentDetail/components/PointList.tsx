import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CataloguePointRow } from '../../../components/CataloguePointRow';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedList, type Section } from '../../../components/GroupedList';
import { NoResultsState } from '../../../components/NoResultsState';
import { NoTestsRow } from '../../../components/NoTestsRow';
import { SearchField } from '../../../components/SearchField';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import { useSearchResults } from '../../../hooks/useSearchResults';
import { formatPointName } from '../../../i18n/formatPoint';
import { useAppDispatch } from '../../../redux/hooks';
import { syncNow } from '../../../redux/sync/thunks';
import type { Equipment } from '../../../services/api';
import { styles } from '../styles';
import { EquipmentOverview } from './EquipmentOverview';

const MIN_SEARCHABLE_POINT_COUNT = 16;

interface PointListProps {
  equipment: Equipment;
  points: CataloguePoint[];
  canAddPoints: boolean;
}

function getSearchFields(point: CataloguePoint): string[] {
  return [point.code, formatPointName(point)];
}

export function PointList({
  equipment,
  points,
  canAddPoints,
}: PointListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const matches = useSearchResults(points, getSearchFields, query);
  const testablePoints = points.filter(
    point => 'equipmentId' in point && !point.archived,
  );

  function addEnergyPoint(): void {
    navigation.navigate('EnergyPointForm', { equipmentId: equipment.id });
  }

  function addTestPoint(): void {
    navigation.navigate('TestPointForm', {
      equipmentId: equipment.id,
      energyPointId:
        testablePoints.length === 1 ? testablePoints[0]?.id : undefined,
    });
  }

  const energySection: Section<CataloguePoint> = {
    id: 'energy',
    title: t('catalogue.equipment.energyPoints'),
    items: matches.filter(point => 'equipmentId' in point),
  };
  const testSection: Section<CataloguePoint> = {
    id: 'test',
    title: t('catalogue.equipment.testPoints'),
    items: matches.filter(point => 'energyPointId' in point),
  };
  if (canAddPoints) {
    energySection.action = {
      label: t('common.add'),
      accessibleName: t('catalogueForms.energyPoint.createTitle'),
      onPress: addEnergyPoint,
    };
  }
  if (canAddPoints && testablePoints.length > 0) {
    testSection.action = {
      label: t('common.add'),
      accessibleName: t('catalogueForms.testPoint.createTitle'),
      onPress: addTestPoint,
    };
    testSection.emptyRow = query ? undefined : <NoTestsRow />;
  }

  return (
    <GroupedList
      sections={[energySection, testSection]}
      renderRow={point => <CataloguePointRow point={point} />}
      onRefresh={() => dispatch(syncNow())}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <EquipmentOverview equipment={equipment} />
          {points.length >= MIN_SEARCHABLE_POINT_COUNT && (
            <SearchField
              label={t('catalogue.equipment.searchLabel')}
              placeholder={t('catalogue.equipment.searchPlaceholder')}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        points.length > 0 ? (
          <NoResultsState onClear={() => setQuery('')} />
        ) : (
          <NoPointsState onAdd={canAddPoints ? addEnergyPoint : undefined} />
        )
      }
    />
  );
}

function NoPointsState({ onAdd }: { onAdd?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="flash-outline"
      title={t('catalogue.equipment.noPoints.title')}
      message={t(
        `catalogue.equipment.noPoints.${onAdd ? 'editorMessage' : 'message'}`,
      )}
      action={
        onAdd && {
          label: t('catalogueForms.energyPoint.createTitle'),
          icon: 'add',
          onPress: onAdd,
        }
      }
    />
  );
}
