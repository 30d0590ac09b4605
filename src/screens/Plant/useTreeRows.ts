import { useMemo, useState } from 'react';

import {
  buildLocationTree,
  filterTree,
  flattenTree,
  type TreeRow,
} from '../../domain/locationTree';
import { useSearchResults } from '../../hooks/useSearchResults';
import {
  selectAllEquipment,
  selectAllLocations,
} from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { Equipment, Location } from '../../services/api';

/** A larger tree starts with only its sites expanded. */
const MAX_EXPANDED_ROW_COUNT = 40;

interface SearchEntry {
  id: string;
  fields: (string | undefined)[];
}

interface TreeRows {
  rows: TreeRow[];
  setIsExpanded: (locationId: string, isExpanded: boolean) => void;
}

/** Every entry has its path, so the contents of a matching location also match. */
function listSearchEntries(
  locations: Location[],
  equipment: Equipment[],
): SearchEntry[] {
  const pathsById = new Map(locations.map(({ id, path }) => [id, path]));
  return [
    ...locations.map(({ id, path }) => ({ id, fields: [path] })),
    ...equipment.map(({ id, code, name, locationId }) => ({
      id,
      fields: [code, name, pathsById.get(locationId)],
    })),
  ];
}

function getSearchFields(entry: SearchEntry): SearchEntry['fields'] {
  return entry.fields;
}

/** The visible rows of the plant. Archived equipment is omitted. */
export function useTreeRows(query: string): TreeRows {
  const locations = useAppSelector(selectAllLocations);
  const allEquipment = useAppSelector(selectAllEquipment);
  const { sites, entries } = useMemo(() => {
    const equipment = allEquipment.filter(item => !item.archived);
    return {
      sites: buildLocationTree(locations, equipment),
      entries: listSearchEntries(locations, equipment),
    };
  }, [locations, allEquipment]);
  const matches = useSearchResults(entries, getSearchFields, query);

  // Each query has its own expansion state, so a collapsed location never hides a new match.
  const [expansionByQuery, setExpansionByQuery] = useState(
    new Map<string, Record<string, boolean>>(),
  );
  const expansion = expansionByQuery.get(query);

  const rows = useMemo(() => {
    const nodes = query
      ? filterTree(sites, new Set(matches.map(match => match.id)))
      : sites;
    const isFullyExpanded =
      query !== '' || matches.length <= MAX_EXPANDED_ROW_COUNT;
    return flattenTree(
      nodes,
      ({ id, parentId }) => expansion?.[id] ?? (isFullyExpanded || !parentId),
    );
  }, [sites, matches, query, expansion]);

  function setIsExpanded(locationId: string, isExpanded: boolean): void {
    setExpansionByQuery(
      new Map(expansionByQuery).set(query, {
        ...expansion,
        [locationId]: isExpanded,
      }),
    );
  }

  return { rows, setIsExpanded };
}
