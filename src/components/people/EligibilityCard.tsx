import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { qualifications } from '../../i18n/en/qualifications';
import type { UserDetail } from '../../services/api';
import { Card } from '../Card';
import { ChecklistRow } from '../ChecklistRow';
import { EnergyTypeBadges } from '../EnergyTypeBadges';
import { Text } from '../Text';

type Obstacle = keyof typeof qualifications.eligibility.obstacles;

/** Explains why the server reports no lockable energy type. */
function listObstacles({
  user,
  permissions,
  trainings,
  health,
  today,
}: UserDetail): Obstacle[] {
  if (!user.active) {
    return ['disabled'];
  }
  if (!permissions.includes('lock')) {
    return ['permission'];
  }
  const obstacles: Obstacle[] = [];
  if (health.status !== 'valid') {
    obstacles.push(health.status);
  }
  if (trainings.every(training => training.expiresAt < today)) {
    obstacles.push('training');
  }
  return obstacles;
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
        listObstacles(detail).map(obstacle => (
          <ChecklistRow
            key={obstacle}
            status={obstacle === 'permission' ? 'warning' : 'failed'}
            label={t(`obstacles.${obstacle}`)}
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
