import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueFallback } from '../../components/CatalogueFallback';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { GroupedList } from '../../components/GroupedList';
import { Header } from '../../components/Header';
import { NoResultsState } from '../../components/NoResultsState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { usePermitListWatch } from '../../hooks/useLiveWatch';
import type { AppScreenProps, TabScreenProps } from '../../navigation/types';
import {
  selectAllEquipment,
  selectLocation,
} from '../../redux/catalogue/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { syncNow } from '../../redux/sync/thunks';
import { EquipmentRow } from './components/EquipmentRow';
import { equipmentFilters, type EquipmentFilter } from './equipmentItems';
import { useEquipmentSections } from './useEquipmentSections';

type EquipmentListRoute =
  AppScreenProps<'EquipmentList'>['route'] | TabScreenProps<'Plant'>['route'];

export function EquipmentListScreen(): ReactElement {
  const navigation = useNavigation();
  const route = useRoute<EquipmentListRoute>();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isTab = route.name === 'Plant';
  const locationId = route.params?.locationId;
  const location = useAppSelector(state =>
    locationId ? selectLocation(state, locationId) : undefined,
  );
  const hasEquipment = useAppSelector(
    state => selectAllEquipment(state).length > 0,
  );
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<EquipmentFilter>('all');
  const { sections, itemsByFilter } = useEquipmentSections(
    filter,
    query,
    locationId,
  );
  const { isLive } = usePermitListWatch();

  const header = (
    <Header
      title={
        location?.name ??
        t(isTab ? 'catalogue.list.plantTitle' : 'catalogue.list.title')
      }
      isLarge={isTab}
      onBack={isTab ? undefined : navigation.goBack}
    >
      <SearchField
        isOnHeader
        label={t('catalogue.list.searchLabel')}
        placeholder={t('catalogue.list.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
    </Header>
  );
  const emptyState = query.trim() ? (
    <NoResultsState onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="cube-outline"
      title={t(`catalogue.list.empty.${filter}.title`)}
      message={t(`catalogue.list.empty.${filter}.message`)}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      {hasEquipment && (
        <FilterChips
          label={t('catalogue.list.filterLabel')}
          options={equipmentFilters.map(value => ({
            value,
            label: t(`catalogue.list.filters.${value}`, {
              count: itemsByFilter[value].length,
            }),
          }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      <GroupedList
        sections={sections}
        renderRow={equipment => (
          <EquipmentRow equipment={equipment} isLive={isLive} />
        )}
        onRefresh={() => dispatch(syncNow())}
        ListEmptyComponent={<CatalogueFallback empty={emptyState} />}
      />
    </Screen>
  );
}
