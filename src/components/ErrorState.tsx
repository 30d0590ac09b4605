import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const title = t('components.loadFailed');
  useAnnouncement([title, message]);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={title}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
