import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useCachedImage } from '../../hooks/useCachedImage';
import type { FloorPlan } from '../../services/api';
import { spacing } from '../../theme/tokens';
import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';
import { Crosshair } from './Crosshair';
import { createPanAndPinchGesture, createTapGesture } from './planGestures';
import { PlanImage } from './PlanImage';
import type { PlanViewport } from './usePlanViewport';
import { ZoomButtons } from './ZoomButtons';

interface PlanCanvasProps {
  plan: FloorPlan;
  viewport: PlanViewport;
  /** Markers. They mount once the image is displayed. */
  children?: ReactNode;
}

/** A plan image that fills its parent, with pan and zoom on the UI thread. */
export function PlanCanvas({
  plan,
  viewport,
  children,
}: PlanCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { status, uri, retry } = useCachedImage(plan.imageUrl, 'display');
  const panAndPinch = useMemo(
    () => createPanAndPinchGesture(viewport),
    [viewport],
  );
  const tap = useMemo(() => createTapGesture(viewport), [viewport]);

  function renderContent(): ReactNode {
    if (status === 'offline' || status === 'failed') {
      return (
        <View style={styles.notice}>
          <Notice
            tone="neutral"
            icon="map-outline"
            title={t(`floorPlan.image.${status}.title`)}
            message={t(`floorPlan.image.${status}.message`)}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </View>
      );
    }
    if (!uri) {
      return (
        <View style={styles.skeleton}>
          <Skeleton {...viewport.layout.image} />
        </View>
      );
    }
    return (
      <>
        <GestureDetector gesture={panAndPinch}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <GestureDetector gesture={tap}>
              <View collapsable={false} style={StyleSheet.absoluteFill}>
                <PlanImage
                  plan={plan}
                  label={t('floorPlan.imageLabel', { name: plan.name })}
                  uri={uri}
                  viewport={viewport}
                />
              </View>
            </GestureDetector>
            {children}
          </View>
        </GestureDetector>
        {viewport.hasCrosshair && <Crosshair />}
        <ZoomButtons viewport={viewport} />
      </>
    );
  }

  return (
    <View
      testID="plan-canvas"
      onLayout={viewport.onLayout}
      style={styles.canvas}
    >
      {viewport.isMeasured && renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  notice: { padding: spacing.gutter },
  skeleton: { alignItems: 'center' },
});
