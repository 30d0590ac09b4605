import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { clampCamera, panCamera, type Vector } from '../../domain/planGeometry';
import { formatPosition } from '../../i18n/formatPosition';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import type { PlanViewport } from './usePlanViewport';

const STEP_DISTANCE = 16;

const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', distance: { x: -STEP_DISTANCE, y: 0 } },
  { name: 'up', icon: 'arrow-up', distance: { x: 0, y: -STEP_DISTANCE } },
  { name: 'down', icon: 'arrow-down', distance: { x: 0, y: STEP_DISTANCE } },
  {
    name: 'right',
    icon: 'arrow-forward',
    distance: { x: STEP_DISTANCE, y: 0 },
  },
] as const;

/** Moves the crosshair in steps, for users who cannot drag. */
export function CrosshairButtons({
  viewport,
}: {
  viewport: PlanViewport;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function moveCrosshair(distance: Vector): void {
    const { layout, getCamera, setCamera } = viewport;
    const camera = clampCamera(
      panCamera(getCamera(), distance, layout),
      layout,
    );
    setCamera(camera);
    AccessibilityInfo.announceForAccessibility(formatPosition(camera));
  }

  return (
    <View style={styles.row}>
      {DIRECTIONS.map(({ name, icon, distance }) => (
        <PressableScale
          key={name}
          label={t(`floorPlan.crosshair.${name}`)}
          onPress={() => moveCrosshair(distance)}
          style={styles.button}
        >
          <Icon name={icon} size={22} />
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderRadius: radius.field,
    backgroundColor: colors.neutralContainer,
  },
}));
