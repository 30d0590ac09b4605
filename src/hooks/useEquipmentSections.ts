import { useMemo } from 'react';

import type { Section } from '../components/GroupedList';
import {
  groupByLocation,
  listEquipmentItems,
  partitionByFilter,
  type EquipmentFilter,
  type EquipmentItem,
} from '../domain/equipmentItems';
import {
  selectAllEquipment,
  selectAllLocations,
} from '../redux/catalogue/selectors';
import { useAppSelector } from '../redux/hooks';
import { selectOpenPermits } from '../redux/permits/selectors';
import { useSearchResults } from './useSearchResults';

interface EquipmentSections {
  sections: Section<EquipmentItem>[];
  itemsByFilter: Record<EquipmentFilter, EquipmentItem[]>;
}

function getSearchFields(item: EquipmentItem): string[] {
  return [item.code, item.name, item.location.path];
}

export function useEquipmentSections(
  filter: EquipmentFilter,
  query: string,
  locationId?: string,
): EquipmentSections {
  const equipment = useAppSelector(selectAllEquipment);
  const locations = useAppSelector(selectAllLocations);
  const openPermits = useAppSelector(selectOpenPermits);

  const items = useMemo(
    () => listEquipmentItems(equipment, locations, locationId),
    [equipment, locations, locationId],
  );
  const matches = useSearchResults(items, getSearchFields, query);
  const itemsByFilter = useMemo(
    () => partitionByFilter(matches, openPermits),
    [matches, openPermits],
  );
  const sections = useMemo(
    () => groupByLocation(itemsByFilter[filter], locations),
    [itemsByFilter, filter, locations],
  );

  return { sections, itemsByFilter };
}
