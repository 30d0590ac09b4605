import { useTranslation } from 'react-i18next';

import type { IconName } from '../components/Icon';
import { useAppSelector } from '../redux/hooks';
import {
  selectDeferredEntries,
  selectUnacknowledgedCount,
} from '../redux/queue/selectors';
import { selectIsOnline } from '../redux/sync/selectors';
import type { Tone } from '../theme/colors';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  text: string;
  /** The number of actions that `text` refers to. */
  count: number;
}

/** The most urgent fact about the queue, for a control that opens the Sync screen. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const unacknowledgedCount = useAppSelector(selectUnacknowledgedCount);
  const pendingCount = useAppSelector(selectDeferredEntries).length;

  if (unacknowledgedCount > 0) {
    return {
      icon: 'git-compare',
      tone: 'danger',
      text: t('sync.summary.attention', { count: unacknowledgedCount }),
      count: unacknowledgedCount,
    };
  }
  if (pendingCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      tone: 'warning',
      text: t('sync.summary.pending', { count: pendingCount }),
      count: pendingCount,
    };
  }
  return {
    icon: isOnline ? 'cloud-done-outline' : 'cloud-offline-outline',
    tone: isOnline ? 'primary' : 'neutral',
    text: t('sync.summary.sent'),
    count: 0,
  };
}
