import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { AimSummary } from '../../../components/panorama/AimSummary';
import { PanoramaCanvas } from '../../../components/panorama/PanoramaCanvas';
import { usePageMarkers } from '../../../components/panorama/usePageMarkers';
import { Sheet } from '../../../components/Sheet';
import type { Direction } from '../../../domain/direction';
import { createHotspot, getHotspotDirection } from '../../../domain/hotspot';
import { useAppSelector } from '../../../redux/hooks';
import { selectHotspotPoints } from '../../../redux/panoramas/selectors';
import type { Hotspot, Panorama } from '../../../services/api';

interface AimSheetProps {
  panorama: Panorama;
  /** Undefined for a point that is not saved yet. */
  pointId?: string;
  initialHotspot: Hotspot | null;
  onConfirm: (hotspot: Hotspot) => void;
  onClose: () => void;
}

/** Picks a hotspot in `panorama`, without saving it. */
export function AimSheet({
  panorama,
  pointId,
  initialHotspot,
  onConfirm,
  onClose,
}: AimSheetProps): ReactElement {
  const { t } = useTranslation();
  const points = useAppSelector(state =>
    selectHotspotPoints(state, panorama.id),
  );
  const { markers } = usePageMarkers(points);
  const [direction, setDirection] = useState<Direction>();
  const [target] = useState(
    initialHotspot?.panoramaId === panorama.id
      ? getHotspotDirection(initialHotspot)
      : undefined,
  );

  return (
    <Sheet
      isOpen
      isScrollable={false}
      label={panorama.name}
      title={panorama.name}
      onClose={onClose}
      footer={
        <>
          <View>
            <AimSummary direction={direction} />
          </View>
          <ButtonRow>
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={onClose}
            />
            <Button
              label={t('panorama.field.confirm')}
              isDisabled={!direction}
              onPress={() =>
                direction && onConfirm(createHotspot(panorama.id, direction))
              }
            />
          </ButtonRow>
        </>
      }
    >
      <PanoramaCanvas
        panorama={panorama}
        markers={markers}
        target={target}
        isAiming
        aimedPointId={pointId}
        onAim={setDirection}
      />
    </Sheet>
  );
}
