import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectSyncedAt, selectSyncError } from '../redux/sync/selectors';
import { syncNow } from '../redux/sync/thunks';
import { getErrorMessage } from '../services/errorMessages';

interface FirstSync {
  isLoading: boolean;
  errorMessage?: string;
  onRetry(): Promise<unknown>;
}

/** The state of the first download, as props for AsyncContent. */
export function useFirstSync(): FirstSync {
  const dispatch = useAppDispatch();
  const hasSynced = useAppSelector(
    state => selectSyncedAt(state) !== undefined,
  );
  const error = useAppSelector(selectSyncError);
  return {
    isLoading: !hasSynced && !error,
    errorMessage: !hasSynced && error ? getErrorMessage(error) : undefined,
    onRetry: () => dispatch(syncNow()),
  };
}
