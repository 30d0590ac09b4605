import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../services/errorMessages';
import { AsyncContent } from './AsyncContent';
import { Notice } from './Notice';

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** AsyncContent for an RTK Query result. Data that failed to refresh stays, below a warning. */
export function QueryContent<Data>({
  query: { currentData, error, isFetching, refetch },
  skeleton,
  children,
}: QueryContentProps<Data>): ReactElement {
  const { t } = useTranslation();
  const errorMessage = error ? getErrorMessage(error) : undefined;

  return (
    <AsyncContent
      hasData={currentData !== undefined}
      isLoading={isFetching}
      errorMessage={errorMessage}
      onRetry={refetch}
      skeleton={skeleton}
    >
      {errorMessage && !isFetching ? (
        <Notice
          tone="warning"
          title={t('forms.outdated')}
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      ) : null}
      {currentData !== undefined && children(currentData)}
    </AsyncContent>
  );
}
