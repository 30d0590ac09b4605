import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { lightColors } from '../../theme/colors';

export const CROSSHAIR_SIZE = 112;

// A plan is a light drawing in both colour schemes. The wider white stroke is an outline.
const STROKES = [
  { stroke: lightColors.surface, strokeWidth: 7 },
  { stroke: lightColors.primary, strokeWidth: 3 },
];

/** Large enough to remain visible around a gloved finger. */
export function Crosshair(): ReactElement {
  return (
    <View aria-hidden style={styles.crosshair}>
      <Svg
        width={CROSSHAIR_SIZE}
        height={CROSSHAIR_SIZE}
        viewBox="-56 -56 112 112"
      >
        <Circle r={32} fill={lightColors.primary} fillOpacity={0.12} />
        {STROKES.map(strokeProps => (
          <G
            key={strokeProps.stroke}
            fill="none"
            strokeLinecap="round"
            {...strokeProps}
          >
            <Circle r={32} />
            <Circle r={1.5} />
            <Path d="M-52 0h32M52 0h-32M0 -52v32M0 52v-32" />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: { alignSelf: 'center', pointerEvents: 'none' },
});
