import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Cluster } from '../../domain/planClusters';
import { i18n } from '../../i18n';
import { lightColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Circle } from '../Circle';
import { Text } from '../Text';
import { LABEL_HEIGHT, MARKER_DIAMETER, MAX_LABEL_SCALE } from './markerSize';

export const SYMBOL_DIAMETER = MARKER_DIAMETER - 6;
const MARKER_SHADOW = '0 1px 3px rgba(17, 24, 39, 0.4)';
const HALO_WIDTH = 10;

interface MarkerBodyProps {
  cluster: Cluster;
  isHighlighted?: boolean;
  /** A round symbol of SYMBOL_DIAMETER. */
  children: ReactNode;
}

/** "Q-101", or "12 points". */
export function formatClusterLabel({ points }: Cluster): string {
  return points.length === 1
    ? points[0].code
    : i18n.t('common.pointCount', { count: points.length });
}

/** A symbol above its label. Several points appear as a stack with an inverted label. */
export function MarkerBody({
  cluster,
  isHighlighted = false,
  children,
}: MarkerBodyProps): ReactElement {
  const styles = useStyles();
  const isStack = cluster.points.length > 1;

  return (
    <View style={styles.body}>
      {isHighlighted && (
        <Circle size={MARKER_DIAMETER + 2 * HALO_WIDTH} style={styles.halo} />
      )}
      {isStack && (
        <Circle size={MARKER_DIAMETER} style={[styles.rim, styles.stack]} />
      )}
      <Circle size={MARKER_DIAMETER} style={styles.rim}>
        {children}
      </Circle>
      <View
        style={[
          styles.label,
          isStack && styles.stackLabel,
          isHighlighted && styles.highlightedLabel,
        ]}
      >
        <Text
          variant="captionStrong"
          color={isStack || isHighlighted ? 'onHeader' : 'text'}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.labelText}
        >
          {formatClusterLabel(cluster)}
        </Text>
      </View>
    </View>
  );
}

// The highlight takes the light scheme's colour, because a plan is a light drawing in both.
const useStyles = createThemedStyles(colors => ({
  body: { alignItems: 'center', gap: 1 },
  halo: {
    position: 'absolute',
    top: -HALO_WIDTH,
    borderWidth: 3,
    borderColor: lightColors.primary,
    backgroundColor: lightColors.primaryContainer,
  },
  rim: { backgroundColor: colors.surface, boxShadow: MARKER_SHADOW },
  stack: {
    position: 'absolute',
    transform: [{ translateX: 8 }],
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.track,
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: 5,
    borderRadius: 6,
    backgroundColor: colors.surface,
    boxShadow: MARKER_SHADOW,
  },
  stackLabel: { backgroundColor: colors.header },
  highlightedLabel: { backgroundColor: lightColors.primary },
  labelText: { fontSize: 12, lineHeight: LABEL_HEIGHT },
}));
