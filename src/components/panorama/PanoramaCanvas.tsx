import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '../../device/DependenciesContext';
import type { Direction } from '../../domain/direction';
import type { PageMarker } from '../../domain/panoramaProtocol';
import type { Panorama } from '../../services/api';
import { CanvasPlaceholder } from './CanvasPlaceholder';
import { MotionSwitch } from './MotionSwitch';
import { useStyles } from './styles';
import { usePanoramaPage } from './usePanoramaPage';

const IMAGE_CENTER: Direction = { yaw: 0, pitch: 0 };

interface PanoramaCanvasProps {
  panorama: Panorama;
  markers: PageMarker[];
  /** The view turns to it whenever its identity changes. */
  target?: Direction;
  /** Shows a crosshair, and reports its direction to `onAim`. */
  isAiming: boolean;
  /** The point whose marker the crosshair replaces. */
  aimedPointId?: string;
  onAim: (direction: Direction) => void;
  onMarkerPress?: (pointId: string) => void;
  /** Displayed in the bottom right corner. */
  badge?: ReactNode;
}

export function PanoramaCanvas({
  panorama,
  markers,
  target = IMAGE_CENTER,
  isAiming,
  aimedPointId,
  onAim,
  onMarkerPress,
  badge,
}: PanoramaCanvasProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { WebView } = useDependencies();
  const { status, sendCommand, reloadPage, webViewKey, webViewProps } =
    usePanoramaPage({
      imageUrl: panorama.imageUrl,
      initialDirection: target,
      onAim,
      onMarkerPress,
    });
  const isShown = status.type === 'shown';

  useEffect(() => {
    if (isShown) {
      sendCommand({
        type: 'setMarkers',
        markers: markers.filter(({ pointId }) => pointId !== aimedPointId),
      });
    }
  }, [isShown, sendCommand, markers, aimedPointId]);

  useEffect(() => {
    if (isShown) {
      sendCommand({ type: 'lookAt', direction: target });
    }
  }, [isShown, sendCommand, target]);

  useEffect(() => {
    if (isShown) {
      sendCommand({ type: 'setAiming', isAiming });
    }
  }, [isShown, sendCommand, isAiming]);

  return (
    <View style={styles.canvas}>
      <View aria-hidden={!isShown} style={styles.fill}>
        <WebView
          key={webViewKey}
          label={t('panorama.imageLabel', { name: panorama.name })}
          {...webViewProps}
        />
      </View>
      {isShown ? (
        <View style={styles.controls}>
          <MotionSwitch sendCommand={sendCommand} />
          {badge}
        </View>
      ) : (
        <CanvasPlaceholder status={status} onRetry={reloadPage} />
      )}
    </View>
  );
}
