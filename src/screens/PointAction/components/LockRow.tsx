import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { LockView } from '../../../domain/permitView';
import { formatTimestamp, joinDetails } from '../../../i18n/format';

interface LockRowProps {
  lock: LockView;
  onRemove?: () => void;
}

export function LockRow({ lock, onRemove }: LockRowProps): ReactElement {
  const { t } = useTranslation();
  const { lockNumber, ownerName } = lock;
  return (
    <ListRow
      title={
        lockNumber
          ? t('common.numberedLock', { lockNumber })
          : t('common.unnumberedLock')
      }
      subtitle={joinDetails(
        ownerName,
        lock.isPendingSync
          ? t('common.pendingSync')
          : formatTimestamp(lock.appliedAt),
      )}
      leading={
        <IconCircle
          icon="lock-closed"
          tone={lock.isRejected ? 'danger' : 'warning'}
        />
      }
      trailing={
        onRemove && (
          <Text variant="label" color="primary">
            {t('common.remove')}
          </Text>
        )
      }
      label={joinDetails(
        t('pointAction.overview.removeLock', { name: ownerName }),
        lockNumber,
      )}
      onPress={onRemove}
    >
      {lock.isRejected && (
        <Text variant="label" color="danger">
          {t('pointAction.overview.rejected')}
        </Text>
      )}
    </ListRow>
  );
}
