import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { PointView } from '../../../domain/permitView';
import { joinDetails } from '../../../i18n/format';
import { usePointAction } from '../PointActionContext';
import { useStyles } from '../styles';

export function StepInstruction({ step }: { step: PointView }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permit, points } = usePointAction();
  const position = t('pointAction.stepPosition', {
    stepNumber: points.findIndex(point => point.pointId === step.pointId) + 1,
    stepCount: points.length,
  });

  return (
    <View style={styles.instruction}>
      <Text variant="caption" color="textSecondary">
        {joinDetails(position, permit.number, step.test?.instrument)}
      </Text>
      {step.instruction ? (
        <Text variant="bodyStrong">{step.instruction}</Text>
      ) : null}
      <Text variant="bodyStrong">{step.method}</Text>
      {step.isolatedState ? (
        <Text variant="detail" color="textSecondary">
          {t('pointAction.lock.isolatedState', { state: step.isolatedState })}
        </Text>
      ) : null}
    </View>
  );
}
