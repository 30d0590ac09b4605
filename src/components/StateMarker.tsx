import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MarkerState } from '../services/api';
import { markerAppearances } from '../theme/markers';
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
  const { t } = useTranslation();
  const { fill, glyph, icon, tone } = markerAppearances[state];
  const stateName = t(`common.markerStates.${state}`);

  if (!isLive) {
    return (
      <Circle
        accessible
        role="img"
        aria-label={t('components.lastKnownState', { state: stateName })}
        size={size}
        style={[styles.outlined, { borderColor: fill }]}
      >
        <Icon name={`${icon}-outline`} size={size / 2} color={tone} />
      </Circle>
    );
  }
  return (
    <Circle
      accessible
      role="img"
      aria-label={stateName}
      size={size}
      fill={fill}
    >
      <Ionicons aria-hidden name={icon} size={size / 2} color={glyph} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  outlined: { borderWidth: 2 },
});
