import { i18n } from '../i18n';
import { useAppStore } from '../redux/hooks';
import {
  selectPendingEntries,
  selectUnacknowledgedCount,
} from '../redux/queue/selectors';
import { signOut } from '../redux/session/thunks';
import type { RootState } from '../redux/types';
import { useConfirmation } from './useConfirmation';

function listWarnings(state: RootState): string[] {
  const pendingEntries = selectPendingEntries(state);
  const unacknowledgedCount = selectUnacknowledgedCount(state);
  const warnings: string[] = [];
  if (pendingEntries.some(entry => entry.isFailure)) {
    warnings.push(i18n.t('sync.signOut.unsentFailure'));
  }
  if (pendingEntries.length > 0) {
    warnings.push(
      i18n.t('sync.signOut.pending', { count: pendingEntries.length }),
    );
  }
  if (unacknowledgedCount > 0) {
    warnings.push(
      i18n.t('sync.signOut.attention', { count: unacknowledgedCount }),
    );
  }
  return warnings;
}

/** Returns a function that signs out after a confirmation, which names what is left in the queue. */
export function useSignOut(): () => Promise<void> {
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  return async () => {
    const warnings = listWarnings(store.getState());
    const isConfirmed = await requestConfirmation({
      title: i18n.t('sync.signOut.title'),
      message: [...warnings, i18n.t('sync.signOut.message')].join('\n\n'),
      confirmLabel: i18n.t('sync.signOut.action'),
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) {
      await store.dispatch(signOut());
    }
  };
}
