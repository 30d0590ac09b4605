import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Pulse } from './Pulse';
import { RowGroup } from './RowGroup';

export const FADE_KEYFRAMES = { from: { opacity: 1 }, to: { opacity: 0.45 } };

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

export function Skeleton({
  width = '100%',
  height,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pulse
      keyframes={FADE_KEYFRAMES}
      style={[styles.block, { width, height }]}
    />
  );
}

function LoadingRegion({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('components.loading')}
      style={styles.region}
    >
      {children}
    </View>
  );
}

export function RowsSkeleton({ count = 5 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <LoadingRegion>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={44} />
            <View style={styles.lines}>
              <Skeleton width="50%" height={14} />
              <Skeleton width="80%" height={12} />
            </View>
          </View>
        ))}
      </RowGroup>
    </LoadingRegion>
  );
}

export function CardsSkeleton({ count = 3 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <LoadingRegion>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.region}>
          <Skeleton width="35%" height={12} />
          <Skeleton width="75%" height={18} />
          <Skeleton width="50%" height={12} />
          <Skeleton height={8} />
          <Skeleton width="30%" height={12} />
        </Card>
      ))}
    </LoadingRegion>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: radius.panel, backgroundColor: colors.border },
  region: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
