import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatMarkerState } from '../i18n/formatMarkerState';
import type { MarkerState } from '../services/api';
import { getStaleColors, markerAppearances } from '../theme/markers';
import { Circle } from './Circle';
import { Icon } from './Icon';

interface StateMarkerProps {
  state: MarkerState;
  /** A marker is filled only while the server is known to report `state`. */
  isLive: boolean;
  size?: number;
}

export function StateMarker({
  state,
  isLive,
  size = 36,
}: StateMarkerProps): ReactElement {
  const { fill, glyph, icon } = markerAppearances[state];
  const label = formatMarkerState(state, isLive);

  if (!isLive) {
    const { outline, tone } = getStaleColors(state);
    return (
      <Circle
        accessible
        role="img"
        aria-label={label}
        size={size}
        style={[styles.outlined, { borderColor: outline }]}
      >
        <Icon name={`${icon}-outline`} size={size / 2} color={tone} />
      </Circle>
    );
  }
  return (
    <Circle accessible role="img" aria-label={label} size={size} fill={fill}>
      <Ionicons aria-hidden name={icon} size={size / 2} color={glyph} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  outlined: { borderWidth: 2 },
});
