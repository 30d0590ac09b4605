import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../redux/hooks';
import { selectHasDeferredEntries } from '../../../redux/queue/selectors';
import { selectIsOnline } from '../../../redux/sync/selectors';

export function PendingCaption(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasPendingEntries = useAppSelector(selectHasDeferredEntries);

  if (!hasPendingEntries) {
    return null;
  }
  return (
    <Text variant="detail" color="textSecondary" isCentered>
      {t(
        isOnline ? 'sync.pending.onlineCaption' : 'sync.pending.offlineCaption',
      )}
    </Text>
  );
}
