import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import type { QueueEntry } from '../../../domain/queuedAction';
import { i18n } from '../../../i18n';
import {
  formatReading,
  formatTimestamp,
  joinDetails,
} from '../../../i18n/format';

const appearances = {
  lock: { icon: 'lock-closed-outline', stepType: 'lock' },
  test: { icon: 'speedometer-outline', stepType: 'test' },
  remove: { icon: 'lock-open-outline', stepType: 'remove' },
  confirm_point: { icon: 'radio-outline', stepType: 'confirm' },
} as const;

function formatRecordedValue({
  action,
  isFailure,
  unit,
}: QueueEntry): string | undefined {
  const { lockNumber, measuredValue } = action;
  if (measuredValue === undefined) {
    return lockNumber && i18n.t('common.numberedLock', { lockNumber });
  }
  // A pass/fail test has no unit.
  return unit
    ? formatReading(measuredValue, unit)
    : i18n.t(isFailure ? 'pointAction.test.failed' : 'pointAction.test.passed');
}

export function PendingRow({ entry }: { entry: QueueEntry }): ReactElement {
  const { action, isFailure, permitId, pointCode } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, stepType } = appearances[action.type];
  const tone = isFailure ? 'danger' : 'neutral';

  return (
    <ListRow
      title={t(`pointAction.steps.${stepType}`, { code: pointCode })}
      subtitle={joinDetails(
        formatRecordedValue(entry),
        formatTimestamp(action.deviceTime),
      )}
      leading={<IconCircle icon={isFailure ? 'warning' : icon} tone={tone} />}
      trailing={<Badge label={t('common.pendingSync')} tone={tone} />}
      onPress={() => navigation.navigate('PermitDetail', { permitId })}
    />
  );
}
