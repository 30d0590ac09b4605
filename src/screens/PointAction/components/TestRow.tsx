import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import type { PointView } from '../../../domain/permitView';
import { joinDetails } from '../../../i18n/format';
import { formatTestReading } from '../../../i18n/formatPoint';
import type { Tone } from '../../../theme/colors';
import { usePointAction } from '../PointActionContext';

interface TestRowProps {
  step: PointView;
  onPress?: () => void;
}

export function TestRow({ step, onPress }: TestRowProps): ReactElement {
  const { t } = useTranslation();
  const { lockStep, isLive } = usePointAction();
  const value = step.pendingValue ?? step.measuredValue;
  const reading = formatTestReading(step.test, value);
  const subtitle =
    joinDetails(reading, step.isPendingSync ? undefined : step.actorName) ||
    step.test?.instrument;

  function getStatus(): { label: string; tone: Tone } {
    if (step.state === 'failed') {
      return {
        label: t('pointAction.overview.testStates.failed'),
        tone: 'danger',
      };
    }
    if (step.hasPendingPass) {
      return { label: t('common.pendingSync'), tone: 'neutral' };
    }
    if (step.state === 'tested') {
      // A pass is green only while its whole energy point is.
      return {
        label: t('pointAction.overview.testStates.tested'),
        tone: lockStep.markerState === 'tested' ? 'success' : 'neutral',
      };
    }
    return {
      label: t('pointAction.overview.testStates.pending'),
      tone: 'neutral',
    };
  }
  const status = getStatus();

  return (
    <ListRow
      title={step.code}
      subtitle={subtitle}
      leading={<IconCircle icon="speedometer-outline" tone="neutral" />}
      trailing={<Badge {...status} isOutlined={!isLive} />}
      label={joinDetails(
        t('pointAction.steps.test', { code: step.code }),
        status.label,
        subtitle,
      )}
      onPress={onPress}
    />
  );
}
