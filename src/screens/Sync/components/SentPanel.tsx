import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ResultPanel } from '../../../components/ResultPanel';
import { useSyncSummary } from '../../../hooks/useSyncSummary';
import { formatTimestamp } from '../../../i18n/format';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOnline, selectSyncedAt } from '../../../redux/sync/selectors';

/** Shown while the queue is empty. */
export function SentPanel(): ReactElement {
  const { t } = useTranslation();
  const { icon, text, tone } = useSyncSummary();
  const isOnline = useAppSelector(selectIsOnline);
  const syncedAt = useAppSelector(selectSyncedAt);

  // Offline, the connection banner gives the time.
  const subtitle =
    isOnline && syncedAt
      ? t('components.connection.lastSynced', {
          time: formatTimestamp(syncedAt),
        })
      : undefined;

  return (
    <Card>
      <ResultPanel
        icon={icon}
        tone={tone}
        title={text}
        subtitle={subtitle}
        message={t(isOnline ? 'sync.sent.online' : 'sync.sent.offline')}
      />
    </Card>
  );
}
