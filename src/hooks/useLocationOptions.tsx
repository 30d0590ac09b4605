import { useMemo } from 'react';

import { LocationIcon } from '../components/LocationIcon';
import type { Option } from '../components/OptionSheet';
import { collectSubtreeIds } from '../domain/locationTree';
import { formatLocationKind } from '../i18n/formatLocationKind';
import {
  selectAllLocations,
  selectCatalogue,
} from '../redux/catalogue/selectors';
import { useAppSelector } from '../redux/hooks';

/** Lists the locations as picker options, except `excludedRootId` and its descendants. */
export function useLocationOptions(excludedRootId?: string): Option[] {
  const locations = useAppSelector(selectAllLocations);
  const locationsById = useAppSelector(
    state => selectCatalogue(state).locations,
  );

  return useMemo(() => {
    const excludedIds = excludedRootId
      ? collectSubtreeIds(locations, excludedRootId)
      : undefined;
    return locations
      .filter(({ id }) => !excludedIds?.has(id))
      .map(({ id, name, kind, parentId }) => ({
        value: id,
        label: name,
        description: parentId
          ? locationsById[parentId]?.path
          : formatLocationKind(kind),
        leading: <LocationIcon kind={kind} size={40} />,
      }));
  }, [locations, locationsById, excludedRootId]);
}
