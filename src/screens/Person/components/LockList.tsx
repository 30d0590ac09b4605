import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { formatTimestamp, joinDetails } from '../../../i18n/format';
import type { UserLock } from '../../../services/api';

export function LockList({ locks }: { locks: UserLock[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      {locks.map(
        ({ id, pointCode, lockNumber, permitId, permitNumber, appliedAt }) => (
          <ListRow
            key={id}
            title={joinDetails(
              pointCode,
              lockNumber && t('people.person.lockNumber', { lockNumber }),
            )}
            subtitle={joinDetails(permitNumber, formatTimestamp(appliedAt))}
            leading={<IconCircle icon="lock-closed" tone="warning" />}
            onPress={() => navigation.navigate('PermitDetail', { permitId })}
          />
        ),
      )}
    </RowGroup>
  );
}
