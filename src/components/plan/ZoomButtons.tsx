import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_ZOOM, OVERVIEW_CAMERA } from '../../domain/planGeometry';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { ZOOM_STEP } from './planGestures';
import type { PlanViewport } from './usePlanViewport';

export function ZoomButtons({
  viewport,
}: {
  viewport: PlanViewport;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function multiplyZoom(factor: number): void {
    const camera = viewport.getCamera();
    const zoom = camera.zoom * factor;
    const shouldRecenter = zoom <= MIN_ZOOM && !viewport.hasCrosshair;
    viewport.animateCamera(
      shouldRecenter ? OVERVIEW_CAMERA : { ...camera, zoom },
    );
  }

  return (
    <View style={styles.group}>
      <PressableScale
        label={t('floorPlan.zoomIn')}
        onPress={() => multiplyZoom(ZOOM_STEP)}
        style={styles.button}
      >
        <Icon name="add" size={24} />
      </PressableScale>
      <View style={styles.divider} />
      <PressableScale
        label={t('floorPlan.zoomOut')}
        onPress={() => multiplyZoom(1 / ZOOM_STEP)}
        style={styles.button}
      >
        <Icon name="remove" size={24} />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
