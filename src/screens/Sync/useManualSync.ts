import { useTranslation } from 'react-i18next';

import { useToast } from '../../hooks/useToast';
import { useAppStore } from '../../redux/hooks';
import { selectPendingEntries } from '../../redux/queue/selectors';
import { syncNow } from '../../redux/sync/thunks';
import { getErrorMessage } from '../../services/errorMessages';

/** Returns a function that syncs and reports the result in a toast. */
export function useManualSync(): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();

  return async () => {
    const error = await store.dispatch(syncNow());
    const count = selectPendingEntries(store.getState()).length;
    if (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    } else if (count > 0) {
      showToast({
        tone: 'neutral',
        message: t('sync.summary.pending', { count }),
      });
    } else {
      showToast({ message: t('sync.upToDate') });
    }
  };
}
