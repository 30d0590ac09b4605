import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface NoResultsStateProps {
  onClear: () => void;
}

export function NoResultsState({ onClear }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('components.noResults.title')}
      message={t('components.noResults.message')}
      action={{
        label: t('components.noResults.clear'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  );
}
