import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useSyncSummary } from '../../../hooks/useSyncSummary';
import { useAppSelector } from '../../../redux/hooks';
import { selectMyLocks } from '../../../redux/permits/lockSelectors';
import { selectSyncedAt } from '../../../redux/sync/selectors';

export function PersonalSection({ email }: { email?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSynced = useAppSelector(state => selectSyncedAt(state) !== undefined);
  const lockCount = useAppSelector(state => selectMyLocks(state).length);
  const syncSummary = useSyncSummary();

  return (
    <RowGroup>
      <ListRow
        title={t('more.myLocks')}
        subtitle={
          isSynced ? t('more.lockCount', { count: lockCount }) : undefined
        }
        leading={
          <IconCircle
            icon="lock-closed-outline"
            tone={lockCount > 0 ? 'warning' : 'primary'}
          />
        }
        onPress={() => navigation.navigate('MyLocks')}
      />
      <ListRow
        title={t('sync.title')}
        subtitle={syncSummary.text}
        leading={<IconCircle icon={syncSummary.icon} tone={syncSummary.tone} />}
        onPress={() => navigation.navigate('Sync')}
      />
      <ListRow
        title={t('account.title')}
        subtitle={email}
        leading={<IconCircle icon="person-outline" />}
        onPress={() => navigation.navigate('Account')}
      />
    </RowGroup>
  );
}
