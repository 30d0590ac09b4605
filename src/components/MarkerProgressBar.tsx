import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MarkerState } from '../services/api';
import { getStaleColors, markerAppearances } from '../theme/markers';
import { radius } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const STATE_ORDER: MarkerState[] = ['tested', 'failed', 'locked', 'unlocked'];
const MAX_SEGMENT_COUNT = 12;

interface Segment {
  state: MarkerState;
  pointCount: number;
}

interface MarkerProgressBarProps {
  counts: Record<MarkerState, number>;
  isLive: boolean;
  label: string;
  isOnHeader?: boolean;
}

/** Draws one segment per point, or one per state above MAX_SEGMENT_COUNT points. */
export function MarkerProgressBar({
  counts,
  isLive,
  label,
  isOnHeader = false,
}: MarkerProgressBarProps): ReactElement {
  const colors = useColors();
  const trackColor = isOnHeader ? colors.headerTrack : colors.track;
  const totalCount = STATE_ORDER.reduce((sum, state) => sum + counts[state], 0);
  const segments = STATE_ORDER.filter(
    state => counts[state] > 0,
  ).flatMap<Segment>(state =>
    totalCount > MAX_SEGMENT_COUNT
      ? { state, pointCount: counts[state] }
      : Array.from({ length: counts[state] }, () => ({ state, pointCount: 1 })),
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={counts.tested}
      style={styles.bar}
    >
      {segments.map(({ state, pointCount }, index) => {
        const stateColor = isLive
          ? markerAppearances[state].fill
          : getStaleColors(state).outline;
        const color = state === 'unlocked' ? trackColor : stateColor;
        return (
          <View
            key={index}
            style={[
              styles.segment,
              { flex: pointCount, borderColor: color },
              isLive && { backgroundColor: color },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  // minWidth keeps one failed point among 500 visible.
  segment: {
    height: 8,
    minWidth: 12,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
