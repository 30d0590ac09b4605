import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { HiddenLocksNotice } from '../../../components/HiddenLocksNotice';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import type { PageMarker } from '../../../domain/panoramaProtocol';
import { useCanReadAllPermits } from '../../../hooks/useCanReadAllPermits';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { MarkerChips } from './MarkerChips';
import { PanelText } from './PanelText';
import { SelectedMarkerRow } from './SelectedMarkerRow';

interface BrowsePanelProps {
  markers: PageMarker[];
  onSelect: (marker: PageMarker) => void;
  onOpen: (pointId: string) => void;
  onEdit: (marker: PageMarker) => void;
  onAdd: () => void;
}

export function BrowsePanel({
  markers,
  onSelect,
  onOpen,
  onEdit,
  onAdd,
}: BrowsePanelProps): ReactElement {
  const { t } = useTranslation();
  const canEdit = useHasPermission('manage_catalogue');
  const canReadAllPermits = useCanReadAllPermits();
  const offlineReason = useOfflineReason();
  const selectedMarker = markers.find(marker => marker.isSelected);

  if (markers.length === 0) {
    return (
      <>
        <PanelText>
          <ListRow
            title={t('panorama.hotspots.emptyTitle')}
            subtitle={t(
              canEdit
                ? 'panorama.hotspots.emptyPlannerMessage'
                : 'panorama.hotspots.emptyMessage',
            )}
            leading={<IconCircle icon="locate" />}
          />
        </PanelText>
        {canEdit && (
          <Button
            label={t('panorama.hotspots.add')}
            icon="add"
            disabledReason={offlineReason}
            onPress={onAdd}
          />
        )}
      </>
    );
  }
  return (
    <>
      {!canReadAllPermits && <HiddenLocksNotice />}
      <MarkerChips
        markers={markers}
        onSelect={onSelect}
        onAdd={canEdit ? onAdd : undefined}
      />
      <PanelText>
        {selectedMarker ? (
          <SelectedMarkerRow
            marker={selectedMarker}
            onOpen={() => onOpen(selectedMarker.pointId)}
            onEdit={canEdit ? () => onEdit(selectedMarker) : undefined}
          />
        ) : (
          <ListRow
            title={t('panorama.hotspots.count', { count: markers.length })}
            subtitle={t('panorama.hotspots.hint')}
            leading={<IconCircle icon="move" />}
          />
        )}
      </PanelText>
    </>
  );
}
