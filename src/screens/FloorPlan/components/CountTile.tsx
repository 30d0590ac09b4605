import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { formatMarkerState } from '../../../i18n/formatMarkerState';
import { selectPointsByState } from '../../../redux/floorPlans/markerSelectors';
import { useAppSelector } from '../../../redux/hooks';
import type { MarkerState } from '../../../services/api';
import { getStaleColors, markerAppearances } from '../../../theme/markers';
import { useColors } from '../../../theme/useColors';
import { useStyles } from '../styles';
import type { ScopeProps } from '../types';

interface CountTileProps extends ScopeProps {
  markerState: MarkerState;
  onPress: () => void;
}

export function CountTile(props: CountTileProps): ReactElement {
  const count = useAppSelector(
    state => selectPointsByState(state, props.scope)[props.markerState].length,
  );
  // A live update changes two counts. Deferring them lets its marker render first.
  return <TileContent {...props} count={useDeferredValue(count)} />;
}

const TileContent = memo(function TileContent({
  count,
  isLive,
  markerState,
  onPress,
}: CountTileProps & { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { icon } = markerAppearances[markerState];
  const { tone } = isLive
    ? markerAppearances[markerState]
    : getStaleColors(markerState);
  const color = count > 0 ? tone : 'neutral';
  const fill = colors[`${color}Container`];
  const label = `${formatMarkerState(markerState, isLive)}: ${count}`;
  const isFocused = useIsFocused();
  useChangeAnnouncement(isFocused && isLive ? label : undefined);

  return (
    <PressableScale
      label={label}
      onPress={onPress}
      style={[
        styles.tile,
        isLive
          ? { backgroundColor: fill, borderColor: fill }
          : styles.staleTile,
      ]}
    >
      <View style={styles.tileCount}>
        <Icon
          name={isLive ? icon : `${icon}-outline`}
          size={16}
          color={color}
        />
        <Text variant="section" color={color}>
          {count}
        </Text>
      </View>
      <Text variant="captionStrong" color={color}>
        {t(`floorPlan.counts.${markerState}`)}
      </Text>
    </PressableScale>
  );
});
