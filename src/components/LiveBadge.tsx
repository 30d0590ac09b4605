import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../i18n/format';
import { Badge } from './Badge';

interface LiveBadgeProps {
  isLive: boolean;
  /** Displayed while not live. In milliseconds since the epoch. */
  syncedAt?: number;
}

export function LiveBadge({ isLive, syncedAt }: LiveBadgeProps): ReactElement {
  const { t } = useTranslation();

  if (isLive) {
    return (
      <Badge
        tone="primary"
        icon="pulse"
        label={t('components.connection.live')}
      />
    );
  }
  const label = syncedAt
    ? t('components.connection.asOf', { time: formatTimestamp(syncedAt) })
    : t('components.connection.notLive');
  return <Badge isOutlined icon="pause" label={label} />;
}
