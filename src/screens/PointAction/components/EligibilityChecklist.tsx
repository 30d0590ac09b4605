import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ChecklistRow } from '../../../components/ChecklistRow';
import { useEligibility } from '../../../hooks/useEligibility';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { formatDate } from '../../../i18n/format';
import { usePointAction } from '../PointActionContext';

export function EligibilityChecklist({
  type,
}: {
  type: 'lock' | 'test';
}): ReactElement | null {
  const { t } = useTranslation();
  const { permit, lockStep } = usePointAction();
  const hasPermission = useHasPermission(type);
  const eligibility = useEligibility(permit.siteId, lockStep.energyType);
  // An eligible cache is older than the server's refusal, and would contradict it.
  if (!eligibility || eligibility[type].isEligible) {
    return null;
  }
  const { training, healthCertificate } = eligibility;
  const trainingStatus =
    training.status === 'unfit' ? 'missing' : training.status;

  return (
    <Card>
      <ChecklistRow
        status={hasPermission ? 'done' : 'failed'}
        label={t(
          `pointAction.refusal.permission.${type}.${hasPermission ? 'granted' : 'denied'}`,
        )}
      />
      <ChecklistRow
        status={trainingStatus === 'valid' ? 'done' : 'failed'}
        label={t(`pointAction.refusal.training.${trainingStatus}`, {
          energyType: t(`common.energyTypes.${lockStep.energyType}`),
          date: training.validTo ? formatDate(training.validTo) : '',
        })}
      />
      {type === 'lock' && (
        <ChecklistRow
          status={healthCertificate.status === 'valid' ? 'done' : 'failed'}
          label={t(`pointAction.refusal.health.${healthCertificate.status}`, {
            date: healthCertificate.validTo
              ? formatDate(healthCertificate.validTo)
              : '',
          })}
        />
      )}
    </Card>
  );
}
