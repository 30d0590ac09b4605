import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { getPlanPosition } from '../../../domain/planPosition';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useToast } from '../../../hooks/useToast';
import type { EnergyPoint } from '../../../services/api';
import type { PlanPositions } from '../hooks/usePlanPositions';
import { useStyles } from '../styles';

/** Explains the gestures until the first change, then reports each change with Undo. */
export function SaveStatus({
  positions,
}: {
  positions: PlanPositions;
}): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'floorPlan.editor' });
  const styles = useStyles();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const { isSaving, lastChange, unplacedPoints } = positions;

  function getMessage(): string {
    if (isSaving) {
      return t('saving');
    }
    if (lastChange) {
      return t(lastChange.position ? 'saved' : 'removed', {
        code: lastChange.point.code,
      });
    }
    return t(unplacedPoints.length > 0 ? 'trayHint' : 'markerHint');
  }

  async function restorePosition(point: EnergyPoint): Promise<void> {
    const errorMessage = await positions.saveChange({
      point,
      position: getPlanPosition(point),
    });
    if (errorMessage) {
      showToast({ tone: 'danger', message: errorMessage });
    } else {
      positions.clearLastChange();
    }
  }

  const message = offlineReason ?? getMessage();
  useAnnouncement([message]);

  return (
    <View style={[styles.line, styles.status]}>
      <Text variant="detail" color="textSecondary" style={styles.growing}>
        {message}
      </Text>
      {lastChange && !isSaving && !offlineReason && (
        <TextLink
          label={t('undo')}
          onPress={() => restorePosition(lastChange.point)}
        />
      )}
    </View>
  );
}
