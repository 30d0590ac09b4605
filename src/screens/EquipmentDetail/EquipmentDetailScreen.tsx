import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CatalogueFallback } from '../../components/CatalogueFallback';
import { CataloguePointRow } from '../../components/CataloguePointRow';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { Header } from '../../components/Header';
import { HeaderSummary } from '../../components/HeaderSummary';
import { NoResultsState } from '../../components/NoResultsState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useSearchResults } from '../../hooks/useSearchResults';
import { formatPointName } from '../../i18n/formatPoint';
import type { AppScreenProps } from '../../navigation/types';
import { isPointArchived } from '../../redux/catalogue/isPointArchived';
import {
  selectCatalogue,
  selectEquipment,
  selectLocation,
} from '../../redux/catalogue/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsOnline } from '../../redux/sync/selectors';
import { syncNow } from '../../redux/sync/thunks';
import type { EnergyPoint, TestPoint } from '../../services/api';
import { EquipmentOverview } from './components/EquipmentOverview';
import { styles } from './styles';
import { useEquipmentPoints } from './useEquipmentPoints';

const MIN_SEARCHABLE_POINT_COUNT = 16;

function getSearchFields(point: EnergyPoint | TestPoint): string[] {
  return [point.code, formatPointName(point)];
}

export function EquipmentDetailScreen({
  navigation,
  route,
}: AppScreenProps<'EquipmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { equipmentId } = route.params;
  const equipment = useAppSelector(state =>
    selectEquipment(state, equipmentId),
  );
  const location = useAppSelector(
    state => equipment && selectLocation(state, equipment.locationId),
  );
  const catalogue = useAppSelector(selectCatalogue);
  const isOnline = useAppSelector(selectIsOnline);
  const canWriteTags = useHasPermission('manage_catalogue');
  const points = useEquipmentPoints(equipmentId);
  const [query, setQuery] = useState('');
  const matches = useSearchResults(points, getSearchFields, query);

  if (!equipment) {
    return (
      <Screen
        header={
          <Header
            title={t('catalogue.equipment.title')}
            onBack={navigation.goBack}
          />
        }
      >
        <CatalogueFallback
          empty={
            <EmptyState
              icon="cube-outline"
              tone="neutral"
              title={t('catalogue.equipment.notFound.title')}
              message={t('catalogue.equipment.notFound.message')}
            />
          }
        />
      </Screen>
    );
  }

  const untaggedPointIds = points
    .filter(point => !point.tagUid && !isPointArchived(catalogue, point))
    .map(point => point.id);
  const footer = canWriteTags && untaggedPointIds.length > 0 && (
    <Button
      icon="radio-outline"
      label={t('catalogue.equipment.writeMissingTags', {
        count: untaggedPointIds.length,
      })}
      disabledReason={isOnline ? undefined : t('common.needsConnection')}
      onPress={() =>
        navigation.navigate('TagWriter', { pointIds: untaggedPointIds })
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={equipment.code} onBack={navigation.goBack}>
          <HeaderSummary title={equipment.name} subtitle={location?.path} />
        </Header>
      }
      footer={footer}
    >
      <GroupedList<EnergyPoint | TestPoint>
        sections={[
          {
            id: 'energy',
            title: t('catalogue.equipment.energyPoints'),
            items: matches.filter(point => 'equipmentId' in point),
          },
          {
            id: 'test',
            title: t('catalogue.equipment.testPoints'),
            items: matches.filter(point => 'energyPointId' in point),
          },
        ]}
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
            <EmptyState
              icon="flash-outline"
              title={t('catalogue.equipment.noPoints.title')}
              message={t('catalogue.equipment.noPoints.message')}
            />
          )
        }
      />
    </Screen>
  );
}
