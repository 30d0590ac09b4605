import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueFallback } from '../../components/CatalogueFallback';
import { EmptyState } from '../../components/EmptyState';
import { EquipmentRow } from '../../components/EquipmentRow';
import { FilterChips } from '../../components/FilterChips';
import { GroupedList } from '../../components/GroupedList';
import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { NoResultsState } from '../../components/NoResultsState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import {
  equipmentFilters,
  type EquipmentFilter,
} from '../../domain/equipmentItems';
import { useEquipmentSections } from '../../hooks/useEquipmentSections';
import { useHasPermission } from '../../hooks/useHasPermission';
import { usePermitListWatch } from '../../hooks/useLiveWatch';
import type { AppScreenProps } from '../../navigation/types';
import {
  selectAllEquipment,
  selectLocation,
} from '../../redux/catalogue/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { syncNow } from '../../redux/sync/thunks';

export function EquipmentListScreen({
  navigation,
  route,
}: AppScreenProps<'EquipmentList'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canAdd = useHasPermission('manage_catalogue');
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
  const addAction = {
    label: t('plant.addEquipment'),
    icon: 'add',
    onPress: (): void => navigation.navigate('EquipmentForm', { locationId }),
  } as const;

  const header = (
    <Header
      title={location?.name ?? t('catalogue.list.title')}
      onBack={navigation.goBack}
      actions={canAdd && <HeaderButton {...addAction} />}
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
  const isAddOffered = canAdd && filter === 'all';
  const emptyState = query.trim() ? (
    <NoResultsState onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="cube-outline"
      title={t(`catalogue.list.empty.${filter}.title`)}
      message={t(
        isAddOffered
          ? 'catalogue.list.empty.all.editorMessage'
          : `catalogue.list.empty.${filter}.message`,
      )}
      action={isAddOffered ? addAction : undefined}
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
