import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { qualifications } from '../../i18n/en/qualifications';
import type { UserDetail } from '../../services/api';
import { Card } from '../Card';
import { ChecklistRow } from '../ChecklistRow';
import { EnergyTypeBadges } from '../EnergyTypeBadges';
import { Text } from '../Text';

type IneligibilityReason = keyof typeof qualifications.eligibility.reasons;

/** Explains why the server reports no lockable energy type. */
function listIneligibilityReasons({
  user,
  permissions,
  trainings,
  health,
  today,
}: UserDetail): IneligibilityReason[] {
  if (!user.active) {
    return ['disabled'];
  }
  if (!permissions.includes('lock')) {
    return ['permission'];
  }
  const reasons: IneligibilityReason[] = [];
  if (health.status !== 'valid') {
    reasons.push(health.status);
  }
  if (trainings.every(training => training.expiresAt < today)) {
    reasons.push('training');
  }
  return reasons;
}

export function EligibilityCard({
  detail,
}: {
  detail: UserDetail;
}): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'qualifications.eligibility',
  });
  const { user, lockableEnergyTypes, testableEnergyTypes } = detail;
  const canLock = user.active && lockableEnergyTypes.length > 0;
  const testOnlyTypes = testableEnergyTypes.filter(
    energyType => !lockableEnergyTypes.includes(energyType),
  );

  return (
    <Card>
      <Text role="heading" variant="section">
        {t(canLock ? 'canLock' : 'cannotLock')}
      </Text>
      {canLock ? (
        <EnergyTypeBadges energyTypes={lockableEnergyTypes} tone="success" />
      ) : (
        listIneligibilityReasons(detail).map(reason => (
          <ChecklistRow
            key={reason}
            status={reason === 'permission' ? 'warning' : 'failed'}
            label={t(`reasons.${reason}`)}
          />
        ))
      )}
      {user.active && testOnlyTypes.length > 0 && (
        <>
          <Text variant="detail" color="textSecondary">
            {t('testOnly')}
          </Text>
          <EnergyTypeBadges energyTypes={testOnlyTypes} />
        </>
      )}
    </Card>
  );
}
