import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EquipmentRow } from '../../../components/EquipmentRow';
import { List } from '../../../components/List';
import { NoResultsState } from '../../../components/NoResultsState';
import { usePermitListWatch } from '../../../hooks/useLiveWatch';
import type { Location } from '../../../services/api';
import { styles } from '../styles';
import { useTreeRows } from '../useTreeRows';
import { LocationMenu } from './LocationMenu';
import { LocationRow } from './LocationRow';
import { PlantLinks } from './PlantLinks';
import { TreeRowFrame } from './TreeRowFrame';

interface PlantTreeProps {
  query: string;
  canEdit: boolean;
  onClearQuery: () => void;
  onRefresh: () => unknown;
}

export function PlantTree({
  query,
  canEdit,
  onClearQuery,
  onRefresh,
}: PlantTreeProps): ReactElement {
  const { rows, setIsExpanded } = useTreeRows(query);
  const { isLive } = usePermitListWatch();
  const [menuLocation, setMenuLocation] = useState<Location>();

  return (
    <>
      <List
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => row.type}
        renderItem={({ item: row, index }) => (
          <TreeRowFrame depth={row.depth} isLast={!rows[index + 1]?.depth}>
            {row.type === 'location' ? (
              <LocationRow
                node={row.node}
                isExpanded={row.isExpanded}
                onToggle={() => setIsExpanded(row.id, !row.isExpanded)}
                onOpenMenu={
                  canEdit ? () => setMenuLocation(row.node.location) : undefined
                }
              />
            ) : (
              <View style={styles.equipment}>
                <EquipmentRow
                  equipment={row.equipment}
                  isLive={isLive}
                  isCompact
                />
              </View>
            )}
          </TreeRowFrame>
        )}
        onRefresh={onRefresh}
        ListHeaderComponent={query ? undefined : <PlantLinks />}
        ListEmptyComponent={<NoResultsState onClear={onClearQuery} />}
      />
      {menuLocation && (
        <LocationMenu
          location={menuLocation}
          onAddContent={() => setIsExpanded(menuLocation.id, true)}
          onClose={() => setMenuLocation(undefined)}
        />
      )}
    </>
  );
}
