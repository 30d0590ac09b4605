import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../redux/hooks';
import { selectConflicts } from '../../../redux/queue/selectors';

export function ConflictNotice({
  permitId,
}: {
  permitId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conflicts = useAppSelector(selectConflicts);
  const count = conflicts.filter(entry => entry.permitId === permitId).length;

  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="git-compare"
      title={t('sync.summary.attention', { count })}
      action={{
        label: t('sync.seeInstructions'),
        onPress: () => navigation.navigate('Sync'),
      }}
    />
  );
}
