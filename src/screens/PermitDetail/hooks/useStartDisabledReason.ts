import { useTranslation } from 'react-i18next';

import type { PermitView } from '../../../domain/permitView';
import { describeStartBlockers } from '../../../i18n/permitText';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOnline } from '../../../redux/sync/selectors';

/**
 * Returns why work cannot start or resume, or undefined if the request may be sent.
 * The server checks the start rule again.
 */
export function useStartDisabledReason(
  permit: PermitView,
  isLive: boolean,
): string | undefined {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);

  if (!isOnline) {
    return t('permitLifecycle.start.offline');
  }
  if (permit.startBlockers.length > 0) {
    return describeStartBlockers(permit);
  }
  if (permit.pendingActionCount) {
    return t('permitLifecycle.start.pendingSync');
  }
  return isLive ? undefined : t('permitLifecycle.start.notLive');
}
