import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { formatTimePhrase } from '../../../i18n/format';
import { describeStartBlockers } from '../../../i18n/permitText';
import { useIsTreeOutdated } from '../hooks/useIsTreeOutdated';
import { useStartRequest } from '../hooks/useStartRequest';
import type { PermitProps } from '../types';
import { ReadyCard } from './ReadyCard';
import { UnknownStartNotice } from './UnknownStartNotice';

export function StateSummary(permitProps: PermitProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'permitDetail.status' });
  const { permit, isLive } = permitProps;
  const isTreeOutdated = useIsTreeOutdated(permit);
  const { isOutcomeUnknown } = useStartRequest(permit);
  const time = formatTimePhrase(permit.stateChangedAt);

  if (permit.stopWorkReason) {
    const isResumable = isLive && permit.startBlockers.length === 0;
    return (
      <>
        <Notice
          tone="danger"
          icon="hand-left"
          title={t('stoppedTitle')}
          message={permit.stopWorkReason}
        />
        {isResumable && (
          <Notice tone="primary" message={t('stoppedResumable')} />
        )}
      </>
    );
  }

  switch (permit.state) {
    case 'draft':
      return isTreeOutdated ? (
        <Notice
          tone="warning"
          title={t('outdatedTitle')}
          message={t('outdatedMessage')}
        />
      ) : (
        <Notice
          tone="primary"
          icon="create"
          title={t('draftTitle')}
          message={t('draftMessage')}
        />
      );
    case 'isolating':
      return permit.markerCounts.failed > 0 ? (
        <Notice
          tone="danger"
          icon="warning"
          title={t('failedTitle')}
          message={describeStartBlockers(permit)}
        />
      ) : (
        <Notice
          tone="warning"
          icon="hand-left"
          title={t('blockedTitle')}
          message={describeStartBlockers(permit)}
        />
      );
    case 'ready':
      return isOutcomeUnknown ? (
        <UnknownStartNotice />
      ) : (
        <ReadyCard {...permitProps} />
      );
    case 'in_progress':
      return isLive ? (
        <Notice
          tone="primary"
          icon="construct"
          title={t('inProgressTitle', { time })}
          message={t('inProgressMessage')}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="construct"
          title={t('inProgressTitle', { time })}
          message={t('inProgressNotLive')}
        />
      );
    case 'restoring':
      return (
        <Notice
          tone="warning"
          icon="lock-open"
          title={t('restoringTitle', { time })}
          message={t('restoringMessage')}
        />
      );
    case 'closed':
    case 'cancelled': {
      const title = t(`${permit.state}Title`, { time });
      return permit.lockCount > 0 ? (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={title}
          message={t('remainingLocks', { count: permit.lockCount })}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="archive"
          title={title}
          message={t('finishedMessage')}
        />
      );
    }
  }
}
