import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toPlanPosition } from '../../domain/planPosition';
import { useCachedImage } from '../../hooks/useCachedImage';
import type { FloorPlan, PlanPosition } from '../../services/api';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { CrosshairButtons } from './CrosshairButtons';
import type { PlanViewport } from './usePlanViewport';

interface CrosshairControlsProps {
  plan: FloorPlan;
  viewport: PlanViewport;
  errorMessage?: string;
  /** Receives the position under the crosshair. */
  onConfirm: (position: PlanPosition) => unknown;
  onCancel: () => void;
}

export function CrosshairControls({
  plan,
  viewport,
  errorMessage,
  onConfirm,
  onCancel,
}: CrosshairControlsProps): ReactElement {
  const { t } = useTranslation();
  const { status } = useCachedImage(plan.imageUrl, 'display');

  return (
    <View style={styles.controls}>
      {errorMessage ? (
        <Notice tone="danger" message={errorMessage} />
      ) : (
        <Text variant="detail" color="textSecondary">
          {t('floorPlan.crosshair.hint')}
        </Text>
      )}
      <CrosshairButtons viewport={viewport} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button
          label={t('floorPlan.crosshair.confirm')}
          isDisabled={status !== 'ready'}
          onPress={() =>
            onConfirm(toPlanPosition(plan.id, viewport.getCamera()))
          }
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.sm },
});
