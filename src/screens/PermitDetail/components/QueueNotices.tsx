import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { QueueEntry } from '../../../domain/queuedAction';
import { useAppSelector } from '../../../redux/hooks';
import {
  selectConflicts,
  selectDeferredEntries,
} from '../../../redux/queue/selectors';

function countEntries(entries: QueueEntry[], permitId: string): number {
  return entries.filter(entry => entry.permitId === permitId).length;
}

export function QueueNotices({ permitId }: { permitId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conflictCount = countEntries(useAppSelector(selectConflicts), permitId);
  const pendingCount = countEntries(
    useAppSelector(selectDeferredEntries),
    permitId,
  );

  return (
    <>
      {conflictCount > 0 && (
        <Notice
          tone="danger"
          icon="git-compare"
          title={t('sync.summary.attention', { count: conflictCount })}
          action={{
            label: t('sync.seeInstructions'),
            onPress: () => navigation.navigate('Sync'),
          }}
        />
      )}
      {pendingCount > 0 && (
        <Notice
          tone="neutral"
          icon="cloud-upload-outline"
          message={t('sync.pending.onPermit', { count: pendingCount })}
        />
      )}
    </>
  );
}
