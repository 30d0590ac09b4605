import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../redux/hooks';
import { selectIsOnline } from '../redux/sync/selectors';

/** Returns the `disabledReason` of an online-only action, or undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useAppSelector(selectIsOnline)
    ? undefined
    : t('common.needsConnection');
}
