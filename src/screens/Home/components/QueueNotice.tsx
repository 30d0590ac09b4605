import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useSyncSummary } from '../../../hooks/useSyncSummary';

/** Leads to the Sync screen while there are conflicts or unsent actions. */
export function QueueNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count, icon, text, tone } = useSyncSummary();
  const isUrgent = tone === 'danger';

  if (count === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title={text}
        titleColor={isUrgent ? 'danger' : undefined}
        subtitle={t(isUrgent ? 'sync.seeInstructions' : 'sync.savedOnPhone')}
        leading={<IconCircle icon={icon} tone={tone} />}
        onPress={() => navigation.navigate('Sync')}
      />
    </RowGroup>
  );
}
