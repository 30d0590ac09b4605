import { isAfter } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { OfflineReadinessLabel } from '../../../components/OfflineReadinessLabel';
import { OmittedPointsNotice } from '../../../components/OmittedPointsNotice';
import { isPermitActive } from '../../../domain/permitView';
import { useIssuerCall } from '../../../hooks/useIssuerCall';
import { useNow } from '../../../hooks/useNow';
import { formatAge, formatList } from '../../../i18n/format';
import { useOverlappingPermits } from '../hooks/useOverlappingPermits';
import type { PermitProps } from '../types';
import { QueueNotices } from './QueueNotices';
import { StateSummary } from './StateSummary';

/** What the permit's state means for the crew, followed by any warnings. */
export function PermitNotices(permitProps: PermitProps): ReactElement {
  const { t } = useTranslation();
  const { permit, points } = permitProps;
  const now = useNow();
  const issuerCall = useIssuerCall(permit);
  const overlappingNumbers = useOverlappingPermits(permit).map(
    ({ number }) => number,
  );

  return (
    <>
      {permit.hasPendingFailure ? (
        <Notice
          tone="danger"
          icon="warning"
          title={t('permitDetail.status.queuedFailureTitle')}
          message={t('pointAction.result.queuedFailureMessage')}
          action={issuerCall}
        />
      ) : (
        <StateSummary {...permitProps} />
      )}
      {(isPermitActive(permit) || permit.state === 'draft') && (
        <OmittedPointsNotice
          equipmentId={permit.equipmentId}
          steps={points}
          stepSource="permit"
        />
      )}
      <QueueNotices permitId={permit.id} />
      {isPermitActive(permit) && isAfter(now, permit.plannedEnd) && (
        <Notice
          tone="warning"
          icon="time"
          message={t('permitDetail.status.overdue', {
            age: formatAge(permit.plannedEnd, now),
          })}
        />
      )}
      {overlappingNumbers.length > 0 && (
        <Notice
          tone={
            isPermitActive(permit) || permit.state === 'draft'
              ? 'primary'
              : 'warning'
          }
          icon="layers"
          title={t('permitDetail.status.otherPermitsTitle', {
            numbers: formatList(overlappingNumbers),
          })}
          message={t('permitDetail.status.otherPermitsMessage')}
        />
      )}
      <OfflineReadinessLabel permitId={permit.id} />
    </>
  );
}
