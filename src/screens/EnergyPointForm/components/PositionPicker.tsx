import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { CrosshairControls } from '../../../components/plan/CrosshairControls';
import { DropdownChip } from '../../../components/plan/DropdownChip';
import { MarkerLayer } from '../../../components/plan/MarkerLayer';
import { PlanCanvas } from '../../../components/plan/PlanCanvas';
import { renderInactiveMarker } from '../../../components/plan/PositionMarker';
import { usePlanViewport } from '../../../components/plan/usePlanViewport';
import { TextLink } from '../../../components/TextLink';
import { OVERVIEW_CAMERA } from '../../../domain/planGeometry';
import { toVector } from '../../../domain/planPosition';
import { selectPlanPoints } from '../../../redux/floorPlans/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { FloorPlan, PlanPosition } from '../../../services/api';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import {
  MaxFontScaleContext,
  maxFontScales,
} from '../../../theme/MaxFontScaleContext';
import { spacing } from '../../../theme/tokens';

interface PositionPickerProps {
  plan: FloorPlan;
  /** The current value, which may be on another plan. */
  position: PlanPosition | null;
  pointId?: string;
  onChoosePlan: () => void;
  onChange: (position: PlanPosition | null) => void;
  onCancel: () => void;
}

export function PositionPicker({
  plan,
  position,
  pointId,
  onChoosePlan,
  onChange,
  onCancel,
}: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewport = usePlanViewport(plan, {
    hasCrosshair: true,
    initialCamera:
      position?.planId === plan.id
        ? { ...OVERVIEW_CAMERA, ...toVector(position) }
        : undefined,
  });
  const otherPoints = useAppSelector(
    state =>
      selectPlanPoints(state, plan.id).filter(({ id }) => id !== pointId),
    shallowEqual,
  );

  return (
    <MaxFontScaleContext value={maxFontScales.imageControls}>
      <View style={styles.toolbar}>
        <DropdownChip
          label={t('floorPlan.field.choosePlan', { name: plan.name })}
          valueText={plan.name}
          onPress={onChoosePlan}
        />
        {position && (
          <TextLink
            tone="danger"
            label={t('common.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <View style={styles.canvas}>
        <PlanCanvas plan={plan} viewport={viewport}>
          <MarkerLayer
            viewport={viewport}
            points={otherPoints}
            renderMarker={renderInactiveMarker}
          />
        </PlanCanvas>
      </View>
      <View style={styles.controls}>
        <CrosshairControls
          plan={plan}
          viewport={viewport}
          onConfirm={onChange}
          onCancel={onCancel}
        />
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  canvas: { flex: 1, backgroundColor: colors.background },
  controls: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
