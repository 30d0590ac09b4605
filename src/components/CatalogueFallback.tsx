import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsCatalogueLoaded } from '../redux/catalogue/selectors';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  selectConnectionStatus,
  selectSyncError,
} from '../redux/sync/selectors';
import { syncNow } from '../redux/sync/thunks';
import { getErrorMessage } from '../services/errorMessages';
import { AsyncContent } from './AsyncContent';

interface CatalogueFallbackProps {
  /** Displayed once the catalogue is downloaded, when the data is known not to exist. */
  empty: ReactNode;
}

/** Replaces catalogue data that is not in the cache. */
export function CatalogueFallback({
  empty,
}: CatalogueFallbackProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectIsCatalogueLoaded);
  const isOffline = useAppSelector(selectConnectionStatus) === 'offline';
  const syncError = useAppSelector(selectSyncError);

  return (
    <AsyncContent
      hasData={isLoaded}
      isLoading={!isOffline && !syncError}
      errorMessage={
        syncError && !isOffline
          ? getErrorMessage(syncError)
          : t('catalogue.notDownloaded')
      }
      onRetry={() => dispatch(syncNow())}
    >
      {empty}
    </AsyncContent>
  );
}
