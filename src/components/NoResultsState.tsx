import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface NoResultsStateProps {
  onClear: () => void;
}

export function NoResultsState({ onClear }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  const title = t('components.noResults.title');
  useAnnouncement([title]);
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={title}
      message={t('components.noResults.message')}
      action={{
        label: t('components.noResults.clear'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  );
}
