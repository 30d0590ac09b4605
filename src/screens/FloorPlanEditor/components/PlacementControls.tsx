import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CrosshairControls } from '../../../components/plan/CrosshairControls';
import type { PlanViewport } from '../../../components/plan/usePlanViewport';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { FloorPlan, PlanPosition } from '../../../services/api';
import type { Placement } from '../hooks/usePlanEditor';
import { useStyles } from '../styles';

interface PlacementControlsProps {
  plan: FloorPlan;
  viewport: PlanViewport;
  placement: Placement;
  isSaving: boolean;
  /** Receives null to remove the point from the plan. */
  onSubmit: (position: PlanPosition | null) => Promise<void>;
  onCancel: () => void;
}

export function PlacementControls({
  plan,
  viewport,
  placement: { point, errorMessage },
  isSaving,
  onSubmit,
  onCancel,
}: PlacementControlsProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'floorPlan.editor' });
  const styles = useStyles();
  const isOnPlan = point.planId === plan.id;
  const title = t(isOnPlan ? 'move' : 'place', { code: point.code });
  useAnnouncement([title]);

  return (
    <>
      <View style={styles.line}>
        <Text role="heading" variant="section" style={styles.growing}>
          {isSaving ? t('saving') : title}
        </Text>
        {isOnPlan && !isSaving && (
          <TextLink
            tone="danger"
            label={t('remove')}
            onPress={() => onSubmit(null)}
          />
        )}
      </View>
      <CrosshairControls
        plan={plan}
        viewport={viewport}
        errorMessage={errorMessage}
        onConfirm={onSubmit}
        onCancel={onCancel}
      />
    </>
  );
}
