import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { useToast } from '../../../hooks/useToast';
import {
  useConfirmFloorPlanReviewMutation,
  type FloorPlan,
} from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';
import {
  MaxFontScaleContext,
  maxFontScales,
} from '../../../theme/MaxFontScaleContext';
import { useStyles } from '../styles';

export function ReviewNotice({ plan }: { plan: FloorPlan }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'floorPlan' });
  const styles = useStyles();
  const showToast = useToast();
  const [confirmReview, { isLoading }] = useConfirmFloorPlanReviewMutation();

  async function confirmPositions(): Promise<void> {
    const { error } = await confirmReview({
      id: plan.id,
      versioned: { version: plan.version },
    });
    showToast(
      error
        ? { tone: 'danger', message: getErrorMessage(error) }
        : { message: t('review.done') },
    );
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
