import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppSelector } from '../../../redux/hooks';
import { selectMyLocks } from '../../../redux/permits/lockSelectors';
import { selectSyncedAt } from '../../../redux/sync/selectors';

export function WorkSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSynced = useAppSelector(state => selectSyncedAt(state) !== undefined);
  const lockCount = useAppSelector(state => selectMyLocks(state).length);

  return (
    <>
      <SectionHeader title={t('more.work')} />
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
      </RowGroup>
    </>
  );
}
