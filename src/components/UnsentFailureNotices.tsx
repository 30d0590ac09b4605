import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../redux/hooks';
import { selectPendingEntries } from '../redux/queue/selectors';
import { Notice } from './Notice';

export function UnsentFailureNotices(): ReactElement[] {
  const { t } = useTranslation();
  return useAppSelector(selectPendingEntries)
    .filter(entry => entry.isFailure)
    .map(({ action, pointCode }) => (
      <Notice
        key={action.actionId}
        tone="danger"
        title={t('sync.unsentFailure', { pointCode })}
        message={t('pointAction.result.queuedFailureMessage')}
      />
    ));
}
