import type { Section } from '../components/GroupedList';
import type { Equipment, Location, Permit } from '../services/api';
import { collectSubtreeIds } from './locationTree';

export const equipmentFilters = ['all', 'underPermit', 'archived'] as const;

export type EquipmentFilter = (typeof equipmentFilters)[number];
export type EquipmentItem = Equipment & { location: Location };

function indexLocations(
  locations: readonly Location[],
): Map<string | undefined, Location> {
  return new Map(locations.map(location => [location.id, location]));
}

/** Lists the equipment at or below `rootLocationId`, or all equipment if it is undefined. */
export function listEquipmentItems(
  equipment: readonly Equipment[],
  locations: readonly Location[],
  rootLocationId?: string,
): EquipmentItem[] {
  const locationsById = indexLocations(locations);
  const includedIds =
    rootLocationId && collectSubtreeIds(locations, rootLocationId);

  return equipment.flatMap(item => {
    const location = locationsById.get(item.locationId);
    return location && (!includedIds || includedIds.has(location.id))
      ? { ...item, location }
      : [];
  });
}

export function partitionByFilter(
  items: readonly EquipmentItem[],
  openPermits: readonly Permit[],
): Record<EquipmentFilter, EquipmentItem[]> {
  const equipmentIdsUnderPermit = new Set(
    openPermits.map(permit => permit.equipmentId),
  );
  return {
    all: items.filter(item => !item.archived),
    underPermit: items.filter(item => equipmentIdsUnderPermit.has(item.id)),
    archived: items.filter(item => item.archived),
  };
}

/** Returns one section per location, in the order of `locations`. */
export function groupByLocation(
  items: readonly EquipmentItem[],
  locations: readonly Location[],
): Section<EquipmentItem>[] {
  const locationsById = indexLocations(locations);
  const itemsByLocationId = new Map<string, EquipmentItem[]>(
    locations.map(location => [location.id, []]),
  );
  items.forEach(item => itemsByLocationId.get(item.locationId)?.push(item));

  return locations.map(location => ({
    id: location.id,
    title: location.name,
    subtitle: locationsById.get(location.parentId)?.path,
    items: itemsByLocationId.get(location.id) ?? [],
  }));
}
