import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { useOutcomeToast } from '../../../hooks/useOutcomeToast';
import {
  useConfirmFloorPlanReviewMutation,
  type FloorPlan,
} from '../../../services/api';
import {
  MaxFontScaleContext,
  maxFontScales,
} from '../../../theme/MaxFontScaleContext';
import { useStyles } from '../styles';

export function ReviewNotice({ plan }: { plan: FloorPlan }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'floorPlan' });
  const styles = useStyles();
  const showOutcome = useOutcomeToast();
  const [confirmReview, { isLoading }] = useConfirmFloorPlanReviewMutation();

  async function confirmPositions(): Promise<void> {
    const { error } = await confirmReview({
      id: plan.id,
      versioned: { version: plan.version },
    });
    showOutcome(error, t('review.done'));
  }

  return (
    <View style={styles.notice}>
      <MaxFontScaleContext value={maxFontScales.imageControls}>
        <Notice
          tone="warning"
          title={t('review.title')}
          message={t(isLoading ? 'editor.saving' : 'review.editorMessage')}
          action={
            isLoading
              ? undefined
              : { label: t('review.confirm'), onPress: confirmPositions }
          }
        />
      </MaxFontScaleContext>
    </View>
  );
}
