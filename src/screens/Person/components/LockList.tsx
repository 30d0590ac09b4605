import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { TextLink } from '../../../components/TextLink';
import { formatTimestamp, joinDetails } from '../../../i18n/format';
import type { UserLock } from '../../../services/api';

const PREVIEW_LOCK_COUNT = 8;

export function LockList({ locks }: { locks: UserLock[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLocks = isExpanded ? locks : locks.slice(0, PREVIEW_LOCK_COUNT);

  return (
    <>
      <RowGroup>
        {visibleLocks.map(
          ({
            id,
            pointCode,
            lockNumber,
            permitId,
            permitNumber,
            appliedAt,
          }) => (
            <ListRow
              key={id}
              title={joinDetails(
                pointCode,
                lockNumber && t('common.numberedLock', { lockNumber }),
              )}
              subtitle={joinDetails(permitNumber, formatTimestamp(appliedAt))}
              leading={<IconCircle icon="lock-closed" tone="warning" />}
              onPress={() => navigation.navigate('PermitDetail', { permitId })}
            />
          ),
        )}
      </RowGroup>
      {visibleLocks.length < locks.length && (
        <TextLink
          label={t('people.person.showAllLocks', { lockCount: locks.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
