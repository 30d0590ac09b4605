import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cluster } from '../../domain/planClusters';
import { useColors } from '../../theme/useColors';
import { Circle } from '../Circle';
import { energyTypeIcons } from '../EnergyTypeIcon';
import { Icon } from '../Icon';
import { MarkerBody, SYMBOL_DIAMETER } from './MarkerBody';

interface PositionMarkerProps {
  cluster: Cluster;
}

/** A marker for editing positions. It has none of the colours that mean a lock state. */
export function PositionMarker({ cluster }: PositionMarkerProps): ReactElement {
  const colors = useColors();
  const { points } = cluster;
  const icon =
    points.length === 1 ? energyTypeIcons[points[0].energyType] : 'apps';

  return (
    <MarkerBody cluster={cluster}>
      <Circle size={SYMBOL_DIAMETER} fill={colors.primary}>
        <Icon name={icon} size={SYMBOL_DIAMETER / 2} color="onPrimary" />
      </Circle>
    </MarkerBody>
  );
}

/** Renders the other points of a plan while the crosshair positions one. */
export function renderInactiveMarker({
  cluster,
}: PositionMarkerProps): ReactElement {
  return (
    <View aria-hidden needsOffscreenAlphaCompositing style={styles.inactive}>
      <PositionMarker cluster={cluster} />
    </View>
  );
}

const styles = StyleSheet.create({
  inactive: { opacity: 0.65, pointerEvents: 'none' },
});
