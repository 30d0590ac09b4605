import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Header } from '../../../components/Header';
import { LiveBadge } from '../../../components/LiveBadge';
import { PanoramaCanvas } from '../../../components/panorama/PanoramaCanvas';
import { usePageMarkers } from '../../../components/panorama/usePageMarkers';
import { Screen } from '../../../components/Screen';
import type { Direction } from '../../../domain/direction';
import type { PageMarker } from '../../../domain/panoramaProtocol';
import { useHasPermission } from '../../../hooks/useHasPermission';
import type { AppNavigation } from '../../../navigation/types';
import { selectEnergyPoint } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectHotspotPoints } from '../../../redux/panoramas/selectors';
import type { Panorama } from '../../../services/api';
import { BrowsePanel } from './BrowsePanel';
import { PanoramaMenu } from './PanoramaMenu';
import { PlacementPanel } from './PlacementPanel';
import { PointChooser } from './PointChooser';

interface PanoramaViewerProps {
  panorama: Panorama;
  initialPointId?: string;
}

export function PanoramaViewer({
  panorama,
  initialPointId,
}: PanoramaViewerProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const canEdit = useHasPermission('manage_catalogue');
  const [mode, setMode] = useState<'browsing' | 'choosing' | 'placing'>(
    'browsing',
  );
  const [selectedPointId, setSelectedPointId] = useState(initialPointId);
  const [aimDirection, setAimDirection] = useState<Direction>();
  const points = useAppSelector(state =>
    selectHotspotPoints(state, panorama.id),
  );
  const aimedPoint = useAppSelector(state =>
    mode === 'placing' ? selectEnergyPoint(state, selectedPointId) : undefined,
  );
  const { markers, isLive } = usePageMarkers(points, selectedPointId);
  const [target, setTarget] = useState(
    markers.find(marker => marker.isSelected)?.direction,
  );

  function selectMarker(marker: PageMarker): void {
    setSelectedPointId(marker.pointId);
    // A copy, so that selecting the same marker again turns the view back to it.
    setTarget({ ...marker.direction });
  }

  function startPlacement(pointId: string): void {
    setSelectedPointId(pointId);
    setAimDirection(undefined);
    setMode('placing');
  }

  function editMarker(marker: PageMarker): void {
    selectMarker(marker);
    startPlacement(marker.pointId);
  }

  function openPoint(pointId: string): void {
    setSelectedPointId(pointId);
    navigation.push('PointDetail', { pointId });
  }

  const footer = aimedPoint ? (
    <PlacementPanel
      panoramaId={panorama.id}
      point={aimedPoint}
      direction={aimDirection}
      onClose={() => setMode('browsing')}
    />
  ) : (
    <BrowsePanel
      markers={markers}
      onSelect={selectMarker}
      onOpen={openPoint}
      onEdit={editMarker}
      onAdd={() => setMode('choosing')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={panorama.name}
          onBack={navigation.goBack}
          actions={
            canEdit && !aimedPoint && <PanoramaMenu panorama={panorama} />
          }
        />
      }
      footer={footer}
    >
      <PanoramaCanvas
        panorama={panorama}
        markers={markers}
        target={target}
        isAiming={aimedPoint !== undefined}
        aimedPointId={aimedPoint?.id}
        onAim={setAimDirection}
        onMarkerPress={openPoint}
        badge={<LiveBadge isLive={isLive} />}
      />
      {mode === 'choosing' && (
        <PointChooser
          panorama={panorama}
          onSelect={startPlacement}
          onClose={() => setMode('browsing')}
        />
      )}
    </Screen>
  );
}
