import { useMemo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Crosshair } from '../../../components/plan/Crosshair';
import { MarkerLayer } from '../../../components/plan/MarkerLayer';
import { PlanCanvas } from '../../../components/plan/PlanCanvas';
import { PlanPanel } from '../../../components/plan/PlanPanel';
import { renderInactiveMarker } from '../../../components/plan/PositionMarker';
import type { EnergyPoint, FloorPlan } from '../../../services/api';
import { usePlanEditor } from '../hooks/usePlanEditor';
import { useStyles } from '../styles';
import { EditableMarkers } from './EditableMarkers';
import { PlacementControls } from './PlacementControls';
import { PointTray } from './PointTray';

interface PlanEditorProps {
  plan: FloorPlan;
  initialPoint?: EnergyPoint;
}

export function PlanEditor({
  plan,
  initialPoint,
}: PlanEditorProps): ReactElement {
  const styles = useStyles();
  const {
    viewport,
    positions,
    drag,
    placement,
    startPlacement,
    cancelPlacement,
    submitChange,
  } = usePlanEditor(plan, initialPoint);
  const markerPoints = useMemo(
    () => positions.placedPoints.filter(({ id }) => id !== placement?.point.id),
    [positions.placedPoints, placement],
  );
  const dragOffset = drag.offset;
  const dragStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    return {
      opacity: offset ? 1 : 0,
      transform: [
        { translateX: offset?.x ?? 0 },
        { translateY: offset?.y ?? 0 },
      ],
    };
  });

  return (
    <Animated.View
      ref={drag.containerRef}
      collapsable={false}
      style={styles.growing}
    >
      <PlanCanvas plan={plan} viewport={viewport}>
        {placement ? (
          <MarkerLayer
            viewport={viewport}
            points={markerPoints}
            renderMarker={renderInactiveMarker}
          />
        ) : (
          <EditableMarkers
            planId={plan.id}
            viewport={viewport}
            points={markerPoints}
            drag={drag}
            isDisabled={positions.isSaving}
            onSelect={startPlacement}
          />
        )}
      </PlanCanvas>
      <PlanPanel>
        {placement ? (
          <PlacementControls
            plan={plan}
            viewport={viewport}
            placement={placement}
            isSaving={positions.isSaving}
            onSubmit={position =>
              submitChange({ point: placement.point, position })
            }
            onCancel={cancelPlacement}
          />
        ) : (
          <PointTray
            plan={plan}
            positions={positions}
            drag={drag}
            onSelect={startPlacement}
          />
        )}
      </PlanPanel>
      <Animated.View
        testID="drag-preview"
        style={[styles.dragPreview, dragStyle]}
      >
        <Crosshair />
      </Animated.View>
    </Animated.View>
  );
}
